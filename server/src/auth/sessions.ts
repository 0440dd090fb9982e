import { hash, randomBytes } from 'node:crypto';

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

export async function findViewer(pool: pg.Pool, token: string): Promise<Viewer | undefined> {
  const { rows } = await pool.query<Viewer>({
    name: 'find-viewer',
    text: `
      select users.id, sessions.id as "sessionId", email, is_moderator as "isModerator",
        display_name is not null as "isProfileComplete",
        coalesce(suspended_until > now(), false) as "isSuspended"
      from sessions join users on users.id = sessions.user_id
      where token_hash = $1`,
    values: [hashToken(token)],
  });
  return rows[0];
}
