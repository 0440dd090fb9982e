import { hash, randomBytes } from 'node:crypto';

import { SESSION_IDLE_DAYS, SESSION_LIFETIME_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';
import type pg from 'pg';

import type { Database } from '../database/connection';

/** The authenticated member of a request. */
export interface Viewer {
  id: string;
  sessionId: string;
  email: string;
  isModerator: boolean;
  isProfileComplete: boolean;
  isSuspended: boolean;
}

export const IS_SESSION_UNEXPIRED_SQL = `
  sessions.last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'
  and sessions.created_at > now() - interval '${SESSION_LIFETIME_DAYS} days'`;

const FIND_VIEWER_SQL = `
  select users.id, sessions.id as "sessionId", email, is_moderator as "isModerator",
    display_name is not null as "isProfileComplete",
    coalesce(suspended_until > now(), false) as "isSuspended",
    last_used_at < now() - interval '1 hour' as "isLastUseStale"
  from sessions join users on users.id = sessions.user_id
  where token_hash = $1 and ${IS_SESSION_UNEXPIRED_SQL}`;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token) })
    .execute();
  return token;
}

/** Returns the member of an unexpired session, and records the use at most once an hour. */
export async function findViewer(pool: pg.Pool, token: string): Promise<Viewer | undefined> {
  const { rows } = await pool.query<Viewer & { isLastUseStale: boolean }>({
    name: 'find-viewer',
    text: FIND_VIEWER_SQL,
    values: [hashToken(token)],
  });
  const viewer = rows[0];
  if (viewer?.isLastUseStale) {
    await pool.query('update sessions set last_used_at = now() where id = $1', [viewer.sessionId]);
  }
  return viewer;
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await sql.raw(`delete from sessions where not (${IS_SESSION_UNEXPIRED_SQL})`).execute(database);
}
