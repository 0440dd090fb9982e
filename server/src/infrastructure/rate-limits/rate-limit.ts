import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from '../database/connection';
import { bindParameters } from '../database/named-sql';
import { ApiError } from '../http/api-error';

/** At most `maxCount` hits per subject in any `windowSeconds`, exact across processes. */
export interface RateLimit {
  /** Unique among limits. The row's key is `<name>:<subject>`. */
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** A full sentence for the member. The rejection appends when to retry. */
  message: string;
}

/** Rounds up, so that a retry at the stated time succeeds. */
function formatDelay(seconds: number): string {
  const unit = seconds <= 90 ? 'second' : seconds <= 90 * 60 ? 'minute' : 'hour';
  return formatDistanceStrict(seconds * 1000, 0, { unit, roundingMethod: 'ceil' });
}

export function createRateLimitError(
  limit: Pick<RateLimit, 'message'> & { contactEmail?: string },
  retryAfterSeconds: number,
): ApiError {
  const contactText = limit.contactEmail ? `, or write to ${limit.contactEmail}` : '';
  const message = `${limit.message} Try again in ${formatDelay(retryAfterSeconds)}${contactText}.`;
  return new ApiError('rate_limited', message, { retryAfterSeconds });
}

/**
 * Returns an SQL expression that records one hit for the SQL expression `subjectSql` and yields 0,
 * or records nothing and yields the `retryAfterSeconds` for `createRateLimitError`.
 */
export function buildRateLimitSql(limit: RateLimit, subjectSql: string): string {
  const keySql = `${pg.escapeLiteral(`${limit.name}:`)} || (${subjectSql})::text`;
  return `consume_rate_limit(${keySql}, ${limit.maxCount}, interval '${limit.windowSeconds} seconds')`;
}

/** Records one hit of `subject` and returns its time, or throws `rate_limited`. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<string> {
  const { rows } = await bindParameters<{ retryAfterSeconds: number; hitTime: string }>(
    `select ${buildRateLimitSql(limit, '$subject')} as retry_after_seconds, now()::text as hit_time`,
    { subject },
  ).execute(database);
  const { retryAfterSeconds, hitTime } = rows[0]!;
  if (retryAfterSeconds > 0) throw createRateLimitError(limit, retryAfterSeconds);
  return hitTime;
}

/** Removes the hit that `consumeRateLimit` recorded at `hitTime`. */
export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  hitTime: string,
): Promise<void> {
  const index = sql`array_position(hit_times, ${hitTime}::timestamptz)`;
  await sql`
    update rate_limits set hit_times = hit_times[:${index} - 1] || hit_times[${index} + 1:]
    where key = ${`${limit.name}:${subject}`} and ${index} is not null`.execute(database);
}
