import type { PushPlatform } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { IS_SESSION_UNEXPIRED_SQL } from '../auth/sessions';
import { buildIsListedSql } from '../posts/post-sql';

/** Lists the devices to notify of the event `postId`, among `sessionIds` if it is given. */
export function listRecipients(
  database: Database,
  postId: string,
  platform: PushPlatform,
  sessionIds?: string[],
): Promise<{ sessionId: string; token: string; title: string }[]> {
  return database
    .selectFrom('pushTokens')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('posts', (join) => join.on('posts.id', '=', postId))
    .select(['sessionId', 'token', 'title'])
    .where(sql.raw<boolean>(IS_SESSION_UNEXPIRED_SQL))
    .where(sql.raw<boolean>(buildIsListedSql('users.id')))
    .where('category', '=', 'event')
    .where('platform', '=', platform)
    .where('notifyEvents', '=', true)
    .whereRef('users.id', '<>', 'authorId')
    .$if(sessionIds !== undefined, (query) =>
      query.where(sql<boolean>`session_id = any(${sessionIds})`),
    )
    .execute();
}
