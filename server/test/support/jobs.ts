import { sql } from 'kysely';
import { expect } from 'vitest';

import { waitUntil } from './polling';

/** Lists the jobs that are due, running or awaiting a retry, except the recurring ones. */
export async function listPendingJobs({ database }) {
  const { rows } = await sql`
    select name, state, retry_count from pgboss.job
    where singleton_key is distinct from 'recurring'
      and (state in ('retry', 'active') or state = 'created' and start_after <= now())`.execute(
    database,
  );
  return rows;
}

export function waitForJobs(testServer, timeoutMs = undefined) {
  return waitUntil(async () => expect(await listPendingJobs(testServer)).toEqual([]), timeoutMs);
}

/** Polls until exactly `jobCount` jobs are pending, and each has failed and awaits a retry. */
export function waitForJobRetry(testServer, jobCount = 1) {
  return waitUntil(async () => {
    const expectedJobs = Array(jobCount).fill({ state: 'retry' });
    expect(await listPendingJobs(testServer)).toMatchObject(expectedJobs);
  });
}

/** Makes the jobs named `name` due now, whatever their start time. */
export async function skipStartDelays({ database }, name) {
  await sql`update pgboss.job set start_after = now() where name = ${name}`.execute(database);
}

/** Makes every job that awaits a retry due now. */
export async function skipRetryDelays({ database }) {
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(database);
}
