import type { PushPlatform } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { IS_SESSION_UNEXPIRED_SQL } from '../auth/sessions';

export function findVisibleEvent(
  database: Database,
  postId: string,
): Promise<{ authorId: string; title: string } | undefined> {
  return database
    .selectFrom('posts')
    .select(['authorId', 'title'])
    .where((expression) => expression.and({ id: postId, status: 'visible', category: 'event' }))
    .executeTakeFirst();
}

/** Lists the devices to notify of an event by `authorId`, among `sessionIds` if it is given. */
export function listRecipients(
  database: Database,
  authorId: string,
  platform: PushPlatform,
  sessionIds?: string[],
): Promise<{ sessionId: string; token: string }[]> {
  return database
    .selectFrom('pushTokens')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['sessionId', 'token'])
    .where(sql.raw<boolean>(IS_SESSION_UNEXPIRED_SQL))
    .where('platform', '=', platform)
    .where('notifyEvents', '=', true)
    .where('users.id', '<>', authorId)
    .where(
      sql<boolean>`not exists (
        select from blocks where blocker_id = users.id and blocked_id = ${authorId})`,
    )
    .$if(sessionIds !== undefined, (query) =>
      query.where(sql<boolean>`session_id = any(${sessionIds})`),
    )
    .execute();
}
