import { randomInt, randomUUID } from 'node:crypto';

import { BACKUP_CODE_ALPHABET, BACKUP_CODE_LENGTH } from '@quadwire/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createMember } from '../support/factories';
import {
  ageSignInAttempts,
  createEmail,
  getVerificationResult,
  receiveCode,
  receiveMail,
  requestCode,
  signIn,
  verifyCode,
} from '../support/sign-in';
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
    await ageSignInAttempts(testServer, 31);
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
    isVerified: false,
    notifyEvents: false,
    createdAt: expect.any(String),
    suspension: null,
  });
  expect((await testServer.sendRequest({ token }, 'GET', '/me')).body).toEqual(user);
});

test('every spelling of an address is one account and one mailbox', async () => {
  const userIds = new Set();
  for (const spelling of [
    ' Student@Example.EDU ',
    'student+news@example.edu',
    'Sam Student <student@example.edu>',
    'mailto:student@example.edu',
    'student@example.edu.',
  ]) {
    await requestCode(testServer, spelling);
    const { recipients, signInCode } = testServer.mailServer.messages.at(-1);
    expect(recipients).toEqual(['student@example.edu']);
    userIds.add((await verifyCode(testServer, 'student@example.edu', signInCode)).body.user.id);
  }
  expect(userIds.size).toBe(1);
});

test.each([
  [123_456, ' 123 456\n'],
  [123_456, '١٢٣٤٥٦'],
  [789_012, '۷۸۹۰۱۲'],
  [42, '000042'],
])('the code %i is accepted as %j', async (randomValue, typedCode) => {
  const email = createEmail();
  randomInt.mockReturnValueOnce(randomValue);
  expect(await receiveCode(testServer, email)).toBe(String(randomValue).padStart(6, '0'));
  expect((await verifyCode(testServer, email, typedCode)).status).toBe(200);
});

test.each([0, 1])('code %i of two is accepted, and voids the other', async (index) => {
  const email = createEmail();
  const codes = await receiveCodes(email, 2);
  expect((await verifyCode(testServer, email, codes[index])).status).toBe(200);
  expect((await verifyCode(testServer, email, codes[1 - index])).body.reason).toBe('expired_code');
});

test('an address with a curly apostrophe is the account with a straight one', async () => {
  await requestCode(testServer, 'o’brien@example.edu');
  const code = testServer.mailServer.getSignInCode("o'brien@example.edu");
  const { body } = await verifyCode(testServer, 'o’brien@example.edu', code);
  expect(body.user.email).toBe("o'brien@example.edu");
});

describe.each(['signInCode', 'backupCode'])('the %s', (codeName) => {
  test.each([
    [9, 'signed_in'],
    [10, 'expired_code'],
  ])('entered after %i minutes gives %s', async (ageMinutes, expectedResult) => {
    const email = createEmail();
    const mail = await receiveMail(testServer, email);
    await ageSignInAttempts(testServer, ageMinutes * 60);
    expect(await getVerificationResult(testServer, email, mail[codeName])).toBe(expectedResult);
  });

  test('stays valid when someone else requests codes up to the limit', async () => {
    const email = createEmail();
    const mail = await receiveMail(testServer, email);
    const statuses = [];
    for (let index = 0; index < 5; index++) {
      await ageSignInAttempts(testServer, 31);
      const response = await requestCode(testServer, email, { 'x-forwarded-for': '192.0.2.1' });
      statuses.push(response.status);
    }
    expect(statuses).toEqual([204, 204, 204, 204, 429]);
    expect(await getVerificationResult(testServer, email, mail[codeName])).toBe('signed_in');
  });

  test('repeated with its Idempotency-Key returns the same session', async () => {
    const email = createEmail();
    const code = (await receiveMail(testServer, email))[codeName];
    const headers = { 'idempotency-key': randomUUID() };
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyCode(testServer, email, code, headers)),
    );
    expect(responses.map(({ body }) => body)).toEqual(Array(12).fill(responses[0].body));
    expect((await testServer.sendRequest(responses[0].body, 'GET', '/me')).body.email).toBe(email);
  });

  test('is reported as used to any other request, and a new code is sent at once', async () => {
    const email = createEmail();
    const mail = await receiveMail(testServer, email);
    await verifyCode(testServer, email, mail[codeName], { 'idempotency-key': randomUUID() });
    for (const headers of [{}, { 'idempotency-key': randomUUID() }]) {
      for (const code of [mail.signInCode, mail.backupCode]) {
        expect(await getVerificationResult(testServer, email, code, headers)).toBe('used_code');
      }
    }
    expect((await signIn(testServer, email)).email).toBe(email);
  });
});

test.each([
  [
    'its session was revoked',
    (session) => testServer.sendRequest(session, 'DELETE', '/auth/session'),
  ],
  ['ten minutes', () => ageSignInAttempts(testServer, 600)],
])('a sign-in cannot be repeated after %s', async (_name, invalidateSignIn) => {
  const email = createEmail();
  const code = await receiveCode(testServer, email);
  const headers = { 'idempotency-key': randomUUID() };
  await invalidateSignIn((await verifyCode(testServer, email, code, headers)).body);
  expect(await getVerificationResult(testServer, email, code, headers)).toBe('used_code');
});

test('one Idempotency-Key with two codes gives two sessions', async () => {
  const email = createEmail();
  const tokens = new Set();
  for (let index = 0; index < 2; index++) {
    const code = await receiveCode(testServer, email);
    tokens.add((await verifyCode(testServer, email, code, { 'idempotency-key': 'k' })).body.token);
  }
  expect([...tokens]).toEqual([expect.any(String), expect.any(String)]);
});

test('the backup code has 60 bits or more, and is accepted in lowercase with spaces', async () => {
  expect(BACKUP_CODE_LENGTH * Math.log2(new Set(BACKUP_CODE_ALPHABET).size)).toBeGreaterThan(60);
  const email = createEmail();
  const { backupCode } = await receiveMail(testServer, email);
  const typedCode = backupCode.toLowerCase().replaceAll('-', ' ');
  expect(await getVerificationResult(testServer, email, typedCode)).toBe('signed_in');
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
  randomInt.mockReturnValueOnce(481_516);
  const { backupCode } = await receiveMail(testServer, email);
  await verifyCode(testServer, email, '481517', { 'idempotency-key': 'device-secret' });
  const { rows } = await sql`
    select to_jsonb(codes) - 'created_at' - 'expires_at' from sign_in_codes codes
    union all select to_jsonb(guesses) - 'created_at' from sign_in_guesses guesses
  `.execute(testServer.database);
  const codes = ['481516', '481517', backupCode, backupCode.replaceAll('-', '')];
  for (const secret of [...codes, email, '127.0.0.1', 'device-secret']) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

test('the mail carries the code in every part and escapes the community name', async () => {
  const code = await receiveCode(testServer, createEmail());
  const { subject, text, html, backupCode } = testServer.mailServer.messages.at(-1);
  for (const part of [subject, text, html]) expect(part).toContain(code);
  for (const part of [text, html]) expect(part).toContain(backupCode);
  expect(text).toContain('Arts & <Sciences>');
  expect(html).toContain('Arts &#38; &#60;Sciences&#62;');
});
