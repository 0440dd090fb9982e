import { sql } from 'kysely';

import type { Database } from './connection';

/** Serializes the transactions that pass the same `lockName`, where no row exists to lock. */
export async function acquireTransactionLock(
  transaction: Database,
  lockName: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
