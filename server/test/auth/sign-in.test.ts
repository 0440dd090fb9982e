import { randomInt } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createMember } from '../support/factories';
import { ageRateLimits } from '../support/rate-limits';
import { createEmail, receiveCode, requestCode, signIn, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

let testServer;
beforeAll(async () => {
  testServer = await startTestServer({
    environment: {
      ALLOWED_EMAIL_DOMAINS: 'example.edu, *.campus.example.org',
      COMMUNITY_NAME: 'Arts & <Sciences>',
    },
  });
});
afterAll(() => testServer.close());

async function receiveCodes(email, codeCount) {
  const codes = [];
  for (let index = 0; index < codeCount; index++) {
    randomInt.mockReturnValueOnce(111_111 * (index + 1));
    codes.push(await receiveCode(testServer, email));
    await ageRateLimits(testServer, 31);
  }
  return codes;
}

test('a first sign-in creates an account without a profile', async () => {
  const email = createEmail();
  const { token, ...user } = await signIn(testServer, email);
  expect(user).toEqual({
    id: expect.any(String),
    email,
    displayName: null,
    faculty: null,
    isModerator: false,
    notifyEvents: false,
    createdAt: expect.any(String),
    suspension: null,
  });
  expect((await testServer.sendRequest({ token }, 'GET', '/me')).body).toEqual(user);
});

test('every spelling of an address is one account and one mailbox', async () => {
  const userIds = new Set();
  for (const spelling of [' Student@Example.EDU ', 'student+news@example.edu']) {
    await ageRateLimits(testServer, 31);
    await requestCode(testServer, spelling);
    const { recipients, signInCode } = testServer.mailServer.messages.at(-1);
    expect(recipients).toEqual(['student@example.edu']);
    userIds.add((await verifyCode(testServer, 'student@example.edu', signInCode)).body.user.id);
  }
  expect(userIds.size).toBe(1);
});

test.each([
  [123_456, ' 123 456\n'],
  [42, '000042'],
])('the code %i is accepted as %j', async (randomValue, typedCode) => {
  const email = createEmail();
  randomInt.mockReturnValueOnce(randomValue);
  expect(await receiveCode(testServer, email)).toBe(typedCode.replace(/\s/g, ''));
  expect((await verifyCode(testServer, email, typedCode)).status).toBe(200);
});

test.each([0, 1])('code %i of two is accepted, and voids the other', async (index) => {
  const email = createEmail();
  const codes = await receiveCodes(email, 2);
  expect((await verifyCode(testServer, email, codes[index])).status).toBe(200);
  expect((await verifyCode(testServer, email, codes[1 - index])).body.reason).toBe('invalid_code');
});

test('a third code supersedes the first', async () => {
  const email = createEmail();
  const [firstCode] = await receiveCodes(email, 3);
  expect((await verifyCode(testServer, email, firstCode)).body.reason).toBe('expired_code');
});

test.each([
  [9, { status: 200 }],
  [10, { status: 401, body: { reason: 'expired_code' } }],
])('a code entered after %i minutes gives %j', async (ageMinutes, expectedResponse) => {
  const email = createEmail();
  const code = await receiveCode(testServer, email);
  await testServer.database
    .updateTable('signInCodes')
    .set({ expiresAt: sql`expires_at - make_interval(mins => ${ageMinutes})` })
    .execute();
  expect(await verifyCode(testServer, email, code)).toMatchObject(expectedResponse);
});

test("another address's code is invalid", async () => {
  const code = await receiveCode(testServer, createEmail());
  expect((await verifyCode(testServer, createEmail(), code)).body.reason).toBe('invalid_code');
});

test('one code verified twice at once gives one session', async () => {
  const email = createEmail();
  const code = await receiveCode(testServer, email);
  const responses = await Promise.all([1, 2].map(() => verifyCode(testServer, email, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  const sessions = await testServer.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select('sessions.id')
    .where('email', '=', email)
    .execute();
  expect(sessions).toHaveLength(1);
});

test('200 members from one IP address all sign in', async () => {
  const userIds = new Set();
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    const emails = Array.from({ length: 20 }, createEmail);
    const members = await Promise.all(emails.map((email) => signIn(testServer, email)));
    expect(members.map(({ email }) => email)).toEqual(emails);
    members.forEach(({ id }) => userIds.add(id));
  }
  expect(userIds.size).toBe(200);
});

test.each([
  ['a@law.campus.example.org', 204],
  ['a@campus.example.org', 403],
  ['a@law.example.edu', 403],
  ['a@notexample.edu', 403],
  ['a@example.edu.example.com', 403],
  ['a@example.com,b@example.edu', 400],
  ['a@example.edu\r\nBcc: b@example.com', 400],
])('a code request for %j responds with %i', async (email, expectedStatus) => {
  expect((await requestCode(testServer, email)).status).toBe(expectedStatus);
});

test('responses are the same for an existing and an unknown account', async () => {
  const outcomes = [];
  for (const email of [(await createMember(testServer)).email, createEmail()]) {
    const responses = [
      await verifyCode(testServer, email, '000000'),
      await requestCode(testServer, email),
    ];
    outcomes.push(responses.map(({ status, body }) => ({ status, body })));
  }
  expect(outcomes[0]).toEqual(outcomes[1]);
});

test('the database holds neither the code nor the address of a pending sign-in', async () => {
  const email = createEmail();
  const code = await receiveCode(testServer, email);
  const { rows } = await sql`
    select email_hash || code_hash from sign_in_codes
    union all select key from rate_limits`.execute(testServer.database);
  for (const secret of [code, email, '127.0.0.1']) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

test('the mail carries the code in every part and escapes the community name', async () => {
  const code = await receiveCode(testServer, createEmail());
  const { subject, text, html } = testServer.mailServer.messages.at(-1);
  for (const part of [subject, text, html]) expect(part).toContain(code);
  expect(text).toContain('Arts & <Sciences>');
  expect(html).toContain('Arts &#38; &#60;Sciences&#62;');
});
