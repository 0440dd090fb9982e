import {
  MAX_COMMIT_DELAY_SECONDS,
  MAX_RECENT_POST_COUNT,
  POST_CATEGORIES,
  type PostStub,
  type RecentPosts,
} from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { formatTimeSql, IS_LISTED_SQL, VIEWER_ID_SQL } from '../posts/post-sql';

const IS_AFTER_SINCE_SQL = `created_at >
  (select coalesce($since::timestamptz, now() - interval '${MAX_COMMIT_DELAY_SECONDS} seconds'))`;

/** Selects other members' listed posts that satisfy `conditionSql`, newest first. */
function buildStubsSql(conditionSql: string, limit: number): string {
  return `(select id, version, category, author_id as "authorId",
    ${formatTimeSql('created_at')} as "createdAt",
    ${formatTimeSql('event_start')} as "eventStart",
    ${formatTimeSql('event_end')} as "eventEnd"
  from posts
  where ${IS_LISTED_SQL} and author_id <> ${VIEWER_ID_SQL} and ${conditionSql}
  order by created_at desc, id desc
  limit ${limit})`;
}

/** An import dates what is not news, such as a feed's archive, further back than this. */
const MAX_NEW_POST_AGE_SQL = `interval '1 day'`;

const selectStubsById = prepareStatement<object, PostStub>(
  'select-stubs-by-id',
  buildStubsSql(
    `id = any((select $ids::uuid[])::uuid[])
      and (created_at > now() - ${MAX_NEW_POST_AGE_SQL}) is true`,
    MAX_RECENT_POST_COUNT,
  ),
);

const selectStubsSince = prepareStatement<object, PostStub>(
  'select-stubs-since',
  buildStubsSql(IS_AFTER_SINCE_SQL, MAX_RECENT_POST_COUNT),
);

const selectOverflowStubs = prepareStatement<object, PostStub>(
  'select-overflow-stubs',
  POST_CATEGORIES.map((category) =>
    buildStubsSql(
      `category = '${category}' and ${IS_AFTER_SINCE_SQL}
        and (created_at, id) < ($createdAt::timestamptz, $id::uuid)`,
      1,
    ),
  ).join(' union all '),
);

export async function listNewPostsById(
  pool: pg.Pool,
  viewerId: string,
  ids: string[],
): Promise<PostStub[]> {
  return ids.length === 0 ? [] : selectStubsById(pool, { viewerId, ids });
}

export async function listNewPostsSince(
  pool: pg.Pool,
  viewerId: string,
  since: string | null,
): Promise<Pick<RecentPosts, 'items' | 'overflow'>> {
  const items = await selectStubsSince(pool, { viewerId, since });
  const lastItem = items[MAX_RECENT_POST_COUNT - 1];
  return {
    items,
    overflow: lastItem ? await selectOverflowStubs(pool, { viewerId, since, ...lastItem }) : [],
  };
}
