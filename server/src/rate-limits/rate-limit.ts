import { CompiledQuery } from 'kysely';
import pg from 'pg';

import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';

/** At most `maxCount` hits per subject in any `windowSeconds`, exact across processes. */
export interface RateLimit {
  /** Unique among limits. The row's key is `<name>:<subject>`. */
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** A full sentence for the member. The refusal appends when to retry. */
  message: string;
  /** If set, the refusal also says whom to contact. */
  contactEmail?: string;
}

/** Rounds up, so that a retry at the stated time succeeds. */
function formatDelay(seconds: number): string {
  const [count, unit] =
    seconds <= 90
      ? [seconds, 'second']
      : seconds <= 90 * 60
        ? [Math.ceil(seconds / 60), 'minute']
        : [Math.ceil(seconds / 3600), 'hour'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export function createRateLimitError(limit: RateLimit, retryAfterSeconds: number): ApiError {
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
 * Records one hit or throws `rate_limited`. In a transaction, a rollback returns the hit, and other
 * hits of the same `subject` wait until it ends.
 */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { rows } = await database.executeQuery<{ seconds: number }>(
    CompiledQuery.raw(`select ${buildRateLimitSql(limit, '$1')} as seconds`, [subject]),
  );
  const retryAfterSeconds = rows[0]?.seconds;
  if (retryAfterSeconds) throw createRateLimitError(limit, retryAfterSeconds);
}
