import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { SignInClient } from './sign-in-client';

// Each code request and each wrong guess is a row of its own, and a limit counts them. One shared
// row per limit would be rewritten by every request.

export type Scope = 'address' | 'network' | 'total';

/** Returns the condition for the rows that count against the limit of `client` in `scope`. */
export function buildScopeSql(client: SignInClient, scope: Scope): RawBuilder<unknown> {
  return {
    address: sql`email_hash = ${client.emailHash}`,
    network: sql`network_hash = ${client.networkHash}`,
    total: sql`true`,
  }[scope];
}

/** Stops counting the attempts of `emailHash`, or all of them without it. Returns their number. */
export async function resetSignInLimits(database: Database, emailHash?: string): Promise<number> {
  const isInScope = emailHash ? sql<boolean>`email_hash = ${emailHash}` : sql.lit(true);
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set({ isCounted: false })
    .where('isCounted', '=', true)
    .where(isInScope)
    .executeTakeFirstOrThrow();
  const { numDeletedRows } = await database
    .deleteFrom('signInGuesses')
    .where(isInScope)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows + numDeletedRows);
}
