import { sql } from 'kysely';
import { expect } from 'vitest';

import { waitUntil } from './polling';

/** Polls until `expectedCount` connections to the server's database wait for a lock. */
export function waitForBlockedQueryCount({ database }, expectedCount) {
  return waitUntil(async () => {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
    expect(rows).toHaveLength(expectedCount);
  });
}

/** Polls until another connection waits for a lock that `transaction` holds. */
export function waitForBlockedQuery(transaction) {
  return waitUntil(async () => {
    const { rows } = await sql`
      select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
    `.execute(transaction);
    expect(rows).not.toEqual([]);
  });
}
