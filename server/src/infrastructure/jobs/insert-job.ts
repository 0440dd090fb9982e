import { randomUUID } from 'node:crypto';

import { CompiledQuery, sql } from 'kysely';
import type PgBoss from 'pg-boss';

import type { Database } from '../database/connection';
import type { JobDefinition, JobOptions } from './job-definition';

const DEFAULT_TIMEOUT_SECONDS = 30;
const RECURRING_TIMEOUT_SECONDS = 600;
/** The delay doubles from 2 seconds, with jitter, so the retries span 2 to 5 hours. */
const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 2, retryBackoff: true };

/** Workers skip a locked job. Returns false if no job with `key` is waiting. */
async function lockWaitingJob(transaction: Database, name: string, key: string): Promise<boolean> {
  const { rows } = await sql`
    select from pgboss.job where name = ${name} and state = 'created' and policy = 'short'
      and coalesce(singleton_key, '') = ${key}
    for key share`.execute(transaction);
  return rows.length > 0;
}

/** The queue `name` must exist, with the policy `short`. */
export async function insertJob<Services>(
  boss: PgBoss,
  transaction: Database,
  { name, intervalMinutes, timeoutSeconds }: JobDefinition<Services>,
  payload: object,
  { startTime, deduplicationKey = randomUUID() }: JobOptions = {},
): Promise<void> {
  const options: PgBoss.SendOptions = {
    ...RETRY_OPTIONS,
    expireInSeconds:
      timeoutSeconds ?? (intervalMinutes ? RECURRING_TIMEOUT_SECONDS : DEFAULT_TIMEOUT_SECONDS),
    startAfter: startTime,
    singletonKey: deduplicationKey,
    db: { executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)) },
  };
  // The duplicate can start between the two statements, without seeing this transaction's writes.
  while ((await boss.send(name, payload, options)) === null) {
    if (await lockWaitingJob(transaction, name, deduplicationKey)) return;
  }
}
