import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  consumeRateLimit,
  createRateLimitError,
} from '../../src/infrastructure/rate-limits/rate-limit';
import { ageRateLimits } from '../support/rate-limits';
import { startTestServer } from '../support/test-server';

const HOUR_SECONDS = 3600;
const limit = { name: 'test', maxCount: 3, windowSeconds: 10 * HOUR_SECONDS, message: 'Too many.' };

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

/** Returns the rejection, or null if the hit was recorded. */
function attemptHit(subject) {
  return consumeRateLimit(testServer.database, limit, subject).then(
    () => null,
    (error) => error,
  );
}

test('admits exactly maxCount of many concurrent hits', async () => {
  const subject = randomUUID();
  const rejections = await Promise.all(Array.from({ length: 30 }, () => attemptHit(subject)));
  expect(rejections.filter((rejection) => rejection === null)).toHaveLength(3);
  expect(rejections.filter((rejection) => rejection?.reason === 'rate_limited')).toHaveLength(27);
});

test('a rolled-back transaction counts against no rate limit', async () => {
  const subject = randomUUID();
  const transactionResult = testServer.database.transaction().execute(async (transaction) => {
    for (let index = 0; index < 4; index++) await consumeRateLimit(transaction, limit, subject);
  });
  await expect(transactionResult).rejects.toThrow('Too many. Try again in 10 hours.');
  expect(await attemptHit(subject)).toBeNull();
});

test('agrees with a list of timestamps on every decision and retry time', async () => {
  const gapsArbitrary = fc.array(fc.integer({ min: 0, max: 6 }), { minLength: 8, maxLength: 16 });
  await fc.assert(
    fc.asyncProperty(gapsArbitrary, async (gapsInHours) => {
      const subject = randomUUID();
      let hitAges = [];
      for (const gap of gapsInHours) {
        await ageRateLimits(testServer, gap * HOUR_SECONDS);
        hitAges = hitAges.map((age) => age + gap).filter((age) => age < 10);
        const rejection = await attemptHit(subject);
        const retryHours =
          rejection && Math.ceil(rejection.details.retryAfterSeconds / HOUR_SECONDS);
        expect(retryHours).toBe(hitAges.length < 3 ? null : 10 - hitAges[0]);
        if (rejection === null) hitAges.push(0);
      }
    }),
    { seed: 20270107, numRuns: 15 },
  );
});

test.each([
  [1, '1 second'],
  [60, '60 seconds'],
  [121, '3 minutes'],
  [86_399, '24 hours'],
])('states a delay of %i s as %s', (seconds, expectedText) => {
  expect(createRateLimitError({ ...limit, contactEmail: 'it@example.edu' }, seconds).message).toBe(
    `Too many. Try again in ${expectedText}, or write to it@example.edu.`,
  );
});
