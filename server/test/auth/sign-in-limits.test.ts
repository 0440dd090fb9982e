import { randomUUID } from 'node:crypto';

import { GUESS_WINDOW_DAYS } from '@quadwire/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { identifyClient } from '../../src/features/auth/sign-in-client';
import { resetSignInLimits } from '../../src/features/auth/sign-in-limits';
import { createMember } from '../support/factories';
import {
  ageSignInAttempts,
  createEmail,
  getVerificationResult,
  mistypeCode,
  receiveCode,
  receiveMail,
  requestCode,
} from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const DAY_SECONDS = 86_400;
const CAMPUS_IP = '192.0.2.1';

let testServer;
let config;
beforeAll(async () => {
  testServer = await startTestServer();
  config = testServer.services.config;
});
beforeEach(() => resetSignInLimits(testServer.database));
afterAll(() => testServer.close());

const forwardFrom = (ipAddress) => ({ 'x-forwarded-for': ipAddress });
const submitCode = (...request) => getVerificationResult(testServer, ...request);

/** Runs `getResult` `runCount` times at once, and returns how often each result occurred. */
async function countResults(runCount, getResult) {
  const results = await Promise.all(
    Array.from({ length: runCount }, (_, index) => getResult(index)),
  );
  const counts = {};
  for (const result of results) counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}

/** Records `requestCount` code requests from `ipAddress` that did not end in a sign-in. */
async function insertRequests(ipAddress, requestCount) {
  const { emailHash, networkHash } = identifyClient(config, createEmail(), ipAddress);
  await testServer.services.pool.query(
    `insert into sign_in_codes (email_hash, network_hash, code_hash, expires_at)
    select $1, $2, '', now() from generate_series(1, $3)`,
    [emailHash, networkHash, requestCount],
  );
}

async function insertGuesses(ipAddress, codeCount) {
  const { emailHash, networkHash, clientHash } = identifyClient(config, createEmail(), ipAddress);
  const row = { emailHash, networkHash, clientHash, codeCount };
  await testServer.database.insertInto('signInGuesses').values(row).execute();
}

describe('wrong codes', () => {
  test('a year of guesses at the total limit has under a 10% chance at any account', () => {
    const guessCount = Math.ceil(366 / GUESS_WINDOW_DAYS) * config.maxWrongGuessesTotal;
    expect(guessCount / 10 ** 6).toBeLessThan(0.1);
  });

  test('for an address without a valid code have no effect', async () => {
    const email = createEmail();
    expect(await countResults(12, () => submitCode(email, '000000'))).toEqual({ invalid_code: 12 });
    expect(await submitCode(email, await receiveCode(testServer, email))).toBe('signed_in');
  });

  test('stop the digits of an address after ten in 24 hours, but never its backup code', async () => {
    const email = createEmail();
    const { signInCode, backupCode } = await receiveMail(testServer, email);
    const guessCode = (code) => submitCode(email, code, forwardFrom('203.0.113.9'));
    expect(await countResults(20, () => guessCode(mistypeCode(signInCode)))).toEqual({
      invalid_code: 10,
      backup_code_required: 10,
    });
    expect(await countResults(20, () => guessCode('A'.repeat(16)))).toEqual({ invalid_code: 20 });
    expect(await submitCode(email, signInCode)).toBe('backup_code_required');
    expect(await submitCode(email, backupCode)).toBe('signed_in');

    await ageSignInAttempts(testServer, DAY_SECONDS - 600);
    expect(await submitCode(email, await receiveCode(testServer, email))).toBe(
      'backup_code_required',
    );
    await ageSignInAttempts(testServer, 600);
    expect(await submitCode(email, await receiveCode(testServer, email))).toBe('signed_in');
  });

  test('count once for each valid code', async () => {
    const email = createEmail();
    let code;
    for (let index = 0; index < 3; index++) {
      await ageSignInAttempts(testServer, 30);
      code = await receiveCode(testServer, email);
    }
    expect(await countResults(5, () => submitCode(email, mistypeCode(code)))).toEqual({
      invalid_code: 3,
      backup_code_required: 2,
    });
  });

  test("are refunded by the same device's sign-in, and not by another's on its network", async () => {
    const email = createEmail();
    const code = await receiveCode(testServer, email);
    const ownHeaders = { 'idempotency-key': randomUUID() };
    for (const headers of [
      ownHeaders,
      ownHeaders,
      ownHeaders,
      {},
      { 'idempotency-key': 'other' },
    ]) {
      await submitCode(email, mistypeCode(code), headers);
    }
    expect(await submitCode(email, code, { ...ownHeaders, ...forwardFrom(CAMPUS_IP) })).toBe(
      'signed_in',
    );
    expect(
      await testServer.database.selectFrom('signInGuesses').selectAll().execute(),
    ).toHaveLength(2);
  });

  test.each([
    ['of a network', 'maxWrongGuessesPerIp', CAMPUS_IP, 'signed_in'],
    ['in total', 'maxWrongGuessesTotal', '203.0.113.9', 'backup_code_required'],
  ])('%s are limited for a week', async (_name, limitName, attackerIp, expectedResultElsewhere) => {
    await insertGuesses(attackerIp, config[limitName] - 3);
    const submitNewCode = async (selectCode, ipAddress = CAMPUS_IP) => {
      const email = createEmail();
      const code = selectCode(await receiveMail(testServer, email));
      return submitCode(email, code, forwardFrom(ipAddress));
    };
    const selectDigits = ({ signInCode }) => signInCode;

    expect(
      await countResults(8, () => submitNewCode((mail) => mistypeCode(mail.signInCode))),
    ).toEqual({
      invalid_code: 3,
      backup_code_required: 5,
    });
    await ageSignInAttempts(testServer, 6 * DAY_SECONDS);
    expect(await submitNewCode(selectDigits)).toBe('backup_code_required');
    expect(await submitNewCode(({ backupCode }) => backupCode)).toBe('signed_in');
    expect(await submitNewCode(selectDigits, '198.51.100.1')).toBe(expectedResultElsewhere);
    await ageSignInAttempts(testServer, DAY_SECONDS);
    expect(await submitNewCode(selectDigits)).toBe('signed_in');
  });
});

describe('code requests', () => {
  const getStatus = async (...request) => (await requestCode(testServer, ...request)).status;

  test('for an address: one in 30 s and five in an hour, then one when the last has expired', async () => {
    const email = createEmail();
    const sentCounts = [];
    for (const delaySeconds of [0, 30, 30, 30, 30, 30, 570, 30, 3600, 30]) {
      await ageSignInAttempts(testServer, delaySeconds);
      sentCounts.push((await countResults(5, () => getStatus(email)))[204] ?? 0);
    }
    expect(sentCounts).toEqual([1, 1, 1, 1, 1, 0, 1, 0, 1, 1]);
    const { messages } = testServer.mailServer;
    expect(messages.filter(({ recipients }) => recipients.includes(email))).toHaveLength(8);
  });

  test('that are rejected say what to do', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) {
      await requestCode(testServer, email);
      await ageSignInAttempts(testServer, 60);
    }
    const { headers, body } = await requestCode(testServer, email);
    const delayMinutes = Math.ceil(headers['retry-after'] / 60);
    expect(delayMinutes).toBeLessThanOrEqual(9);
    expect(body.message).toBe(
      `We sent several codes to this address. The newest still works. Try again in ${delayMinutes} minutes, or write to help@example.edu.`,
    );
  });

  test('after any sequence of requests, guesses and delays, the owner signs in at once', async () => {
    const stepArbitrary = fc.record({
      delaySeconds: fc.constantFrom(0, 40, 40, 40, 280, 640),
      guessCount: fc.constantFrom(0, 0, 4),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 9 }), async (steps) => {
        const email = createEmail();
        for (const { delaySeconds, guessCount } of steps) {
          await requestCode(testServer, email);
          await countResults(guessCount, () => submitCode(email, '000000'));
          await ageSignInAttempts(testServer, delaySeconds);
        }
        await requestCode(testServer, email);
        const { backupCode } = testServer.mailServer.messages.at(-1);
        expect(await submitCode(email, backupCode)).toBe('signed_in');
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test.each([
    ['from one IPv4 address', 'maxCodeRequestsPerIp', CAMPUS_IP, () => `::ffff:${CAMPUS_IP}`],
    ['from one IPv6 /64', 'maxCodeRequestsPerIp', '2001:db8::ff', (index) => `2001:db8::${index}`],
    [
      'with a forged first hop',
      'maxCodeRequestsPerIp',
      CAMPUS_IP,
      (index) => `203.0.113.${index}, ${CAMPUS_IP}`,
    ],
    ['in total', 'maxCodeRequestsTotal', CAMPUS_IP, (index) => `203.0.113.${index}`],
  ])('%s are limited, and sessions are not', async (_name, limitName, ipAddress, getHops) => {
    await insertRequests(ipAddress, config[limitName] - 3);
    const getHeaders = (index) => forwardFrom(getHops(index));
    expect(await countResults(8, (index) => getStatus(createEmail(), getHeaders(index)))).toEqual({
      204: 3,
      429: 5,
    });
    const member = await createMember(testServer);
    const { status } = await testServer.sendRequest(member, 'GET', '/me', undefined, getHeaders(0));
    expect(status).toBe(200);
  });

  test('that end in a sign-in are not counted', async () => {
    await insertRequests('127.0.0.1', config.maxCodeRequestsPerIp - 1);
    for (const email of [createEmail(), createEmail()]) {
      expect(await submitCode(email, await receiveCode(testServer, email))).toBe('signed_in');
    }
  });

  test('X-Forwarded-For is ignored unless a trusted proxy sends it', async () => {
    await insertRequests(CAMPUS_IP, config.maxCodeRequestsPerIp);
    const { statusCode } = await testServer.server.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { email: createEmail() },
      remoteAddress: CAMPUS_IP,
      headers: forwardFrom('203.0.113.1'),
    });
    expect(statusCode).toBe(429);
  });
});
