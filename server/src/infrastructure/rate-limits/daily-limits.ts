import { MAX_EXPORTS_PER_DAY, MAX_POSTS_PER_DAY } from '@quadwire/contract';

import type { Config } from '../config';
import { hashEmail } from '../identity/keyed-hash';
import type { Viewer } from '../identity/viewer';
import type { RateLimit, RateLimitHit } from './rate-limit';

const DAILY_LIMITS = {
  posts: { maxCount: MAX_POSTS_PER_DAY, verb: 'publish', noun: 'posts' },
  uploads: { maxCount: 40, verb: 'upload', noun: 'photos' },
  reports: { maxCount: 30, verb: 'send', noun: 'reports' },
  exports: { maxCount: MAX_EXPORTS_PER_DAY, verb: 'export your data', noun: 'times' },
};

export function getDailyLimit(name: keyof typeof DAILY_LIMITS): RateLimit {
  const { maxCount, verb, noun } = DAILY_LIMITS[name];
  const message = `You can ${verb} ${maxCount} ${noun} in 24 hours.`;
  return { name, maxCount, windowSeconds: 24 * 3600, message };
}

/** The subject is the address, so deleting the account and rejoining resets no daily limit. */
export function listDailyLimitHits(
  config: Config,
  viewer: Viewer,
  name: keyof typeof DAILY_LIMITS,
): RateLimitHit[] {
  return [{ limit: getDailyLimit(name), subject: hashEmail(config, viewer.email) }];
}
