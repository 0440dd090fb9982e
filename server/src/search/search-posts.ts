import type { SearchQuery } from '@quadwire/contract';

import {
  AFTER_ID_SQL,
  AFTER_TIME_SQL,
  fillPage,
  preparePostList,
  ROW_LIMIT_SQL,
  type PostList,
} from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';

type SearchFilter = Pick<SearchQuery, 'q' | 'category'>;

const TITLE_RANK = 2;
const TEXT_RANK = 1;
/** Posts that are tested in list order before the inverted index is used. */
const SCAN_ROW_LIMIT = 1500;

const QUERY_SQL = '(select query from search)';

/**
 * Lists matches newest first. The inverted index returns all matches unordered, which is slow for
 * a frequent term, and a scan in list order is slow for a rare one. Planner statistics cannot tell
 * them apart, so a bounded scan runs first, and the index only if the page is not full.
 */
function prepareMatchList(name: string, rank: number, matchSql: string): PostList<SearchFilter> {
  const isAfterCursorSql = `(created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;
  const conditionSql = `${matchSql} and ${IS_LISTED_SQL}
    and (category = (select $category::text)) is not false`;
  return preparePostList(
    name,
    `with search as materialized (select create_search_query($q) as query),
    scanned as (
      select created_at as time, id from (
        select * from post_search where ${isAfterCursorSql}
        order by created_at desc, id desc limit ${SCAN_ROW_LIMIT}
      ) posts
      where ${conditionSql}
      limit ${ROW_LIMIT_SQL}
    ),
    indexed as materialized (
      -- "is true" keeps the planner from choosing the index on created_at.
      select created_at as time, id from post_search posts
      where ${conditionSql} and (${isAfterCursorSql}) is true
    )
    select ${rank} as rank, * from (
      select * from scanned where (select count(*) from scanned) = ${ROW_LIMIT_SQL}
      union all
      select * from indexed where (select count(*) from scanned) < ${ROW_LIMIT_SQL}
    ) matches
    order by time desc, id desc`,
  );
}

const listTitleMatches = prepareMatchList(
  'list-title-matches',
  TITLE_RANK,
  `title_vector @@ ${QUERY_SQL}`,
);

const listTextMatches = prepareMatchList(
  'list-text-matches',
  TEXT_RANK,
  `full_vector @@ ${QUERY_SQL} and not title_vector @@ ${QUERY_SQL}`,
);

/** Lists the posts whose title holds every term, then the other posts that hold every term. */
export const searchPosts: PostList<SearchFilter> = async (pool, request) => {
  if (request.after?.rank === TEXT_RANK) return listTextMatches(pool, request);
  return fillPage(await listTitleMatches(pool, request), request.limit, (limit) =>
    listTextMatches(pool, { ...request, limit, after: null }),
  );
};
