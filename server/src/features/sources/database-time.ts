import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';

/** Imports use the clock that dates members' posts, and that all processes share. */
export async function getDatabaseTime(database: Database): Promise<Date> {
  const { rows } = await sql<{ now: Date }>`select now()`.execute(database);
  return rows[0]!.now;
}
