import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { resetSignInLimits } from '../../src/features/auth/sign-in-limits';
import { createMember } from '../support/factories';
import { ageRateLimits } from '../support/rate-limits';
import { createEmail, receiveCode, requestCode, signIn, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer({
    environment: {
      MAX_CODE_REQUESTS_PER_IP: '8',
      MAX_CODE_REQUESTS_TOTAL: '12',
      MAX_WRONG_GUESSES_PER_IP: '14',
      MAX_WRONG_GUESSES_TOTAL: '16',
    },
  });
});
beforeEach(() => resetSignInLimits(testServer.database));
afterAll(() => testServer.close());

function guessCode(server, email, headers = {}) {
  return verifyCode(server, email, '000000', headers);
}

/** Sends 20 requests at once, and returns how many were not refused with 429. */
async function countAdmitted(sendRequest) {
  const responses = await Promise.all(Array.from({ length: 20 }, (_, index) => sendRequest(index)));
  expect(responses.filter(({ status }) => ![204, 401, 429].includes(status))).toEqual([]);
  return responses.filter(({ status }) => status !== 429).length;
}

test('an address gets one code in 30 s and five in an hour', async () => {
  const email = createEmail();
  const admittedCounts = [];
  for (const delaySeconds of [0, 30, 30, 30, 30, 30, 3600]) {
    await ageRateLimits(testServer, delaySeconds);
    admittedCounts.push(await countAdmitted(() => requestCode(testServer, email)));
  }
  expect(admittedCounts).toEqual([1, 1, 1, 1, 1, 0, 1]);
  const { messages } = testServer.mailServer;
  expect(messages.filter(({ recipients }) => recipients.includes(email))).toHaveLength(6);
});

test('an address gets 5 wrong guesses in 15 minutes and 10 in 24 hours', async () => {
  const email = createEmail();
  const admittedCounts = [];
  for (const delayMinutes of [0, 13, 2, 15, 23 * 60, 60]) {
    await ageRateLimits(testServer, delayMinutes * 60);
    admittedCounts.push(await countAdmitted(() => guessCode(testServer, email)));
  }
  expect(admittedCounts).toEqual([5, 0, 5, 0, 0, 5]);
});

test('new codes do not reset the guess limit, and the refusal says what to do', async () => {
  const email = createEmail();
  let code;
  for (let index = 0; index < 5; index++) {
    await ageRateLimits(testServer, 30);
    code = await receiveCode(testServer, email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    expect((await verifyCode(testServer, email, wrongCode)).body.reason).toBe('invalid_code');
  }
  const { status, headers, body } = await verifyCode(testServer, email, code);
  const delayMinutes = Math.ceil(headers['retry-after'] / 60);
  expect(status).toBe(429);
  expect(delayMinutes).toBeLessThanOrEqual(13);
  expect(body.message).toBe(
    `Too many wrong codes for this address. Try again in ${delayMinutes} minutes, or write to help@example.edu.`,
  );
});

test('a right code counts as no guess and forgives none', async () => {
  const email = createEmail();
  await guessCode(testServer, email);
  await signIn(testServer, email);
  expect(await countAdmitted(() => guessCode(testServer, email))).toBe(4);
});

test.each([
  ['codes from one IPv4 address', requestCode, () => '192.0.2.1', 8],
  ['codes from one IPv6 /64', requestCode, (index) => `2001:db8::${index}`, 8],
  ['codes with a forged first hop', requestCode, (index) => `203.0.113.${index}, 192.0.2.1`, 8],
  ['codes in total', requestCode, (index) => `::ffff:192.0.2.${index}`, 12],
  ['guesses from one IPv4 address', guessCode, () => '192.0.2.1', 14],
  ['guesses in total', guessCode, (index) => `2001:db8:0:${index}::1`, 16],
])('%s are limited, and sessions are not', async (_name, sendRequest, getHops, expectedCount) => {
  const member = await createMember(testServer);
  const getHeaders = (index) => ({ 'x-forwarded-for': getHops(index) });
  const admittedCount = await countAdmitted((index) =>
    sendRequest(testServer, createEmail(), getHeaders(index)),
  );
  expect(admittedCount).toBe(expectedCount);
  const { status } = await testServer.sendRequest(member, 'GET', '/me', undefined, getHeaders(0));
  expect(status).toBe(200);
});

test('X-Forwarded-For is ignored unless a trusted proxy sends it', async () => {
  const admittedCount = await countAdmitted(async (index) => {
    const { statusCode } = await testServer.server.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { email: createEmail() },
      remoteAddress: '192.0.2.1',
      headers: { 'x-forwarded-for': `203.0.113.${index}` },
    });
    return { status: statusCode };
  });
  expect(admittedCount).toBe(8);
});
