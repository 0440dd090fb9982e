import { sql } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { UserRow } from './user-json';

/** Returns the account of `email`. The tombstone of a deleted one becomes the new account. */
export async function findOrCreateUser(
  transaction: Database,
  config: Config,
  email: string,
): Promise<UserRow> {
  // The lock waits for a deletion in flight, so the next statement sees its tombstone.
  const user = await transaction
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .forKeyShare()
    .executeTakeFirst();
  if (user) return user;
  await transaction
    .updateTable('users')
    .set({ email, deletedAt: null, createdAt: sql`now()` })
    .where('email', '=', hashEmail(config, email))
    .execute();
  return transaction
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
