import { sql } from 'kysely';

import type { Database } from './connection';

/** Waits until no other transaction holds `lockName`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
