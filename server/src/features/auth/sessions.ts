import { hash, randomBytes } from 'node:crypto';

import { SESSION_IDLE_DAYS, SESSION_LIFETIME_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';
import type pg from 'pg';

import type { Database } from '../../infrastructure/database/connection';
import { prepareStatement } from '../../infrastructure/database/named-sql';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { UserRow } from '../users/user-json';
import { IS_ACTIVE_MODERATOR_SQL, IS_SUSPENDED_SQL } from '../users/user-sql';

export const IS_SESSION_UNEXPIRED_SQL = `
  sessions.last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'
  and sessions.created_at > now() - interval '${SESSION_LIFETIME_DAYS} days'`;

// The subquery in unnest() hides the array's length, so that one cached plan serves every call,
// and `limit 1` keeps that plan an index look-up per token.
const selectViewers = prepareStatement<
  { tokenHashes: Buffer[] },
  Viewer & { tokenIndex: number; isLastUseStale: boolean }
>(
  'select-viewers',
  `select viewer.*, ordinality::integer - 1 as "tokenIndex"
  from unnest((select $tokenHashes::bytea[])) with ordinality tokens (hash), lateral (
    select users.id, sessions.id as "sessionId", email,
      ${IS_ACTIVE_MODERATOR_SQL} as "isModerator",
      display_name is not null as "isProfileComplete",
      ${IS_SUSPENDED_SQL} as "isSuspended",
      last_used_at < now() - interval '1 hour' as "isLastUseStale"
    from sessions join users on users.id = sessions.user_id
    where token_hash = tokens.hash and ${IS_SESSION_UNEXPIRED_SQL}
    limit 1
  ) viewer`,
);

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  token = randomBytes(32).toString('base64url'),
): Promise<string> {
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token) })
    .execute();
  return token;
}

export function findSessionUser(database: Database, token: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}

/** Returns the members of unexpired sessions by token, and records a use at most once an hour. */
export async function findViewers(pool: pg.Pool, tokens: string[]): Promise<Map<string, Viewer>> {
  const rows = await selectViewers(pool, { tokenHashes: tokens.map(hashToken) });
  const staleIds = rows.filter((row) => row.isLastUseStale).map((row) => row.sessionId);
  if (staleIds.length > 0) {
    // A locked session is being updated or deleted, and must not delay the other requests.
    await pool.query(
      `update sessions set last_used_at = now()
      where id in (select id from sessions where id = any($1) for no key update skip locked)`,
      [staleIds],
    );
  }
  return new Map(rows.map((row) => [tokens[row.tokenIndex]!, row]));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await sql.raw(`delete from sessions where not (${IS_SESSION_UNEXPIRED_SQL})`).execute(database);
  await sql`delete from deleted_account_sessions
    where deleted_at < now() - make_interval(days => ${SESSION_IDLE_DAYS})`.execute(database);
}
