import type { Author, ModerationAction, Page, PageQuery } from '@quadwire/contract';
import { sql, type Insertable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database, Tables } from '../../infrastructure/database/connection';
import { createCursorCodec, createPage } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import { buildAuthorJsonSql, formatTimeSql } from '../posts/post-sql';

const DELETED_POST_JSON_SQL = `(select json_build_object(
    'title', deleted_post_title, 'createdAt', ${formatTimeSql('posts.created_at')})
  from posts where posts.id = post_id and status = 'deleted')`;

/** Appends to the moderation log. Omit `moderatorId` for automatic and operator actions. */
export async function recordModerationAction(
  transaction: Database,
  action: Insertable<Tables['moderationActions']>,
): Promise<void> {
  await transaction.insertInto('moderationActions').values(action).execute();
}

interface ActionFilter {
  memberId?: string;
  beforeId?: string | null;
  limit: number;
}

/** Returns the newest actions first. */
export async function findModerationActions(
  database: Database,
  { memberId, beforeId, limit }: ActionFilter,
): Promise<ModerationAction[]> {
  let query = database
    .selectFrom('moderationActions')
    .select(['id', 'type', 'detail', 'suspendedUntil', 'createdAt'])
    .select(({ selectFrom }) => [
      sql.raw<Author | null>(buildAuthorJsonSql('moderator_id')).as('moderator'),
      sql.raw<Author | null>(buildAuthorJsonSql('member_id')).as('member'),
      jsonObjectFrom(
        selectFrom('posts')
          .select(['posts.id', 'title'])
          .whereRef('posts.id', '=', 'postId')
          .where('status', '<>', 'deleted'),
      ).as('post'),
      sql.raw<ModerationAction['deletedPost']>(DELETED_POST_JSON_SQL).as('deletedPost'),
    ])
    .orderBy('id', 'desc')
    .limit(limit);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (beforeId) query = query.where('id', '<', beforeId);
  return (await query.execute()).map((row) => ({
    ...row,
    suspendedUntil: row.suspendedUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function listModerationLog(
  { config, database }: Services,
  moderatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationAction>> {
  const codec = createCursorCodec<string>(config.authSecret, ['moderation', 'log', moderatorId]);
  const beforeId = codec.decodeCursor(cursor);
  const actions = await findModerationActions(database, { beforeId, limit: limit + 1 });
  return createPage(actions, limit, codec, ({ id }) => id);
}
