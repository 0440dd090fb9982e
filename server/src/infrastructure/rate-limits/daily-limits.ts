import { MAX_EXPORTS_PER_DAY, MAX_POSTS_PER_DAY } from '@quadwire/contract';

import type { Config } from '../config';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { hashEmail } from '../identity/keyed-hash';
import type { Viewer } from '../identity/viewer';
import { consumeRateLimit, refundRateLimit, type RateLimit } from './rate-limit';

const DAILY_LIMITS = {
  posts: { maxCount: MAX_POSTS_PER_DAY, verb: 'publish', noun: 'posts' },
  uploads: { maxCount: 40, verb: 'upload', noun: 'photos' },
  reports: { maxCount: 30, verb: 'send', noun: 'reports' },
  exports: { maxCount: MAX_EXPORTS_PER_DAY, verb: 'export your data', noun: 'times' },
};

type DailyLimitName = keyof typeof DAILY_LIMITS;

export function getDailyLimit(name: DailyLimitName): RateLimit {
  const { maxCount, verb, noun } = DAILY_LIMITS[name];
  const message = `You can ${verb} ${maxCount} ${noun} in 24 hours.`;
  return { name, maxCount, windowSeconds: 24 * 3600, message };
}

/**
 * Records one hit, and returns a function that refunds it. The subject is the address, so deleting
 * the account and rejoining resets no daily limit.
 */
export async function consumeDailyLimit(
  database: Database,
  config: Config,
  viewer: Viewer,
  name: DailyLimitName,
): Promise<() => Promise<void>> {
  const limit = getDailyLimit(name);
  const subject = hashEmail(config, viewer.email);
  const hitTime = await consumeRateLimit(database, limit, subject);
  return () => refundRateLimit(database, limit, subject, hitTime);
}

/** Counts `operation` against a daily limit, unless it rejects with a server error. */
export async function runWithinDailyLimit<Result>(
  { config, database }: { config: Config; database: Database },
  viewer: Viewer,
  name: DailyLimitName,
  operation: () => Promise<Result>,
): Promise<Result> {
  const refundHit = await consumeDailyLimit(database, config, viewer, name);
  try {
    return await operation();
  } catch (error) {
    const isClientError = error instanceof ApiError && error.statusCode < 500;
    if (!isClientError) await refundHit();
    throw error;
  }
}
