import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';

/**
 * Runs `statement` without the triggers that count and log each row, which would take most of
 * a bulk deletion's time. The caller sets the counts.
 */
export async function executeWithoutCounting(
  transaction: Database,
  statement: RawBuilder<unknown>,
): Promise<void> {
  await sql`set local quadwire.skip_like_count = on`.execute(transaction);
  await statement.execute(transaction);
  await sql`set local quadwire.skip_like_count = off`.execute(transaction);
}
