import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError, createSessionError } from '../../infrastructure/http/api-error';
import { hashToken } from './sessions';

/**
 * Revokes the sessions of an account that is being deleted. Their token hashes remain, linked to
 * no member, so that each device can tell the deletion from an expiry and erase its draft.
 */
export async function revokeDeletedAccountSessions(
  transaction: Database,
  userId: string,
): Promise<void> {
  await sql`
    with revoked as (delete from sessions where user_id = ${userId} returning token_hash)
    insert into deleted_account_sessions (token_hash) select token_hash from revoked`.execute(
    transaction,
  );
}

/** Returns the error for a bearer token that has no unexpired session. */
export async function findSessionError(database: Database, token: string): Promise<ApiError> {
  const deletedSession = await database
    .selectFrom('deletedAccountSessions')
    .select('deletedAt')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (deletedSession === undefined) return createSessionError();
  return new ApiError('invalid_session', "the bearer token's account has been deleted", {
    isAccountDeleted: true,
  });
}
