import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';

import type { Database } from '../database/connection';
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

export interface RateLimitHit {
  limit: RateLimit;
  subject: string;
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

/**
 * Records all `hits` or throws the rejection with the longest delay, after which `transaction` must
 * roll back. Rows are locked in the order of `hits` until it ends. Returns the time of the hits.
 */
export async function consumeRateLimits(
  transaction: Database,
  hits: RateLimitHit[],
): Promise<string> {
  const calls = hits.map(({ limit }, index) => buildRateLimitSql(limit, `$${index + 1}`));
  const { rows } = await transaction.executeQuery<{ delays: number[]; time: string }>(
    CompiledQuery.raw(
      `select array[${calls.join(', ')}] as delays, now()::text as time`,
      hits.map(({ subject }) => subject),
    ),
  );
  const { delays, time } = rows[0]!;
  const maxDelay = Math.max(...delays);
  if (maxDelay > 0) throw createRateLimitError(hits[delays.indexOf(maxDelay)]!.limit, maxDelay);
  return time;
}

/** Removes the `hits` that `consumeRateLimits` recorded at `hitTime`. */
export async function refundRateLimits(
  database: Database,
  hits: RateLimitHit[],
  hitTime: string,
): Promise<void> {
  const index = sql`array_position(hit_times, ${hitTime}::timestamptz)`;
  for (const { limit, subject } of hits) {
    await sql`
      update rate_limits set hit_times = hit_times[:${index} - 1] || hit_times[${index} + 1:]
      where key = ${`${limit.name}:${subject}`} and ${index} is not null`.execute(database);
  }
}
