import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { UserRow } from './user-json';

/** Returns the account of `email`. A new one takes over the suspension of a deleted one. */
export async function findOrCreateUser(
  transaction: Database,
  config: Config,
  email: string,
): Promise<UserRow> {
  // The upsert waits for a deletion in flight, so the next statement sees what that retains.
  const user = await transaction
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const suspension = await transaction
    .deleteFrom('retainedSuspensions')
    .where('emailHash', '=', hashEmail(config, email))
    .returning(['suspendedUntil', 'suspensionReason'])
    .executeTakeFirst();
  if (suspension) {
    await transaction.updateTable('users').set(suspension).where('id', '=', user.id).execute();
  }
  return { ...user, ...suspension };
}
