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
/** A prefix is frequent if it matches this many posts of a sample of the newest. */
const FREQUENT_PREFIX = { minMatchCount: 8, sampleSize: 64 };

const QUERY_SQL = '(select query from search)';
const IS_AFTER_CURSOR_SQL = `(created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;

/**
 * The index reads every posting of an expanded prefix, however rare the other terms are, whereas
 * it skips through those of a stored one. So a frequent prefix is looked up in its stored form.
 */
function buildIndexQuerySql(vectorColumn: string): string {
  return `(select
      case when (
        select count(*) >= ${FREQUENT_PREFIX.minMatchCount}
        from (select * from post_search order by created_at desc limit ${FREQUENT_PREFIX.sampleSize}) sample
        where ${vectorColumn} @@ prefix_query
      ) then coarse_query else query end
    from search)`;
}

/**
 * Lists matches newest first. The inverted index returns all matches unordered, which is slow for
 * a frequent term, and a scan in list order is slow for a rare one. Planner statistics cannot tell
 * them apart, so a bounded scan runs first, and the index only if the page is not full.
 */
function prepareMatchList(
  rank: number,
  vectorColumn: string,
  isExcludedSql = 'false',
): PostList<SearchFilter> {
  // "is true" keeps the planner from using a condition as an index condition.
  const isMatchSql = `(${vectorColumn} @@ ${QUERY_SQL}) is true and not ${isExcludedSql}
    and ${IS_LISTED_SQL} and (category = (select $category::text)) is not false`;
  return preparePostList(
    `search-${vectorColumn}`,
    `with search as materialized (select * from create_search_queries($q)),
    scanned as (
      select created_at as time, id from (
        select * from post_search where ${IS_AFTER_CURSOR_SQL}
        order by created_at desc, id desc limit ${SCAN_ROW_LIMIT}
      ) posts
      where ${isMatchSql}
      order by created_at desc, id desc
      limit ${ROW_LIMIT_SQL}
    ),
    indexed as materialized (
      select created_at as time, id from post_search posts
      where ${vectorColumn} @@ ${buildIndexQuerySql(vectorColumn)}
        and ${isMatchSql} and (${IS_AFTER_CURSOR_SQL}) is true
    )
    select ${rank} as rank, * from (
      select * from scanned where (select count(*) from scanned) = ${ROW_LIMIT_SQL}
      union all
      select * from indexed where (select count(*) from scanned) < ${ROW_LIMIT_SQL}
    ) matches
    order by time desc, id desc`,
  );
}

const listTitleMatches = prepareMatchList(TITLE_RANK, 'title_vector');
const listTextMatches = prepareMatchList(TEXT_RANK, 'full_vector', `title_vector @@ ${QUERY_SQL}`);

/** Lists the posts whose title holds every term, then the other posts that hold every term. */
export const searchPosts: PostList<SearchFilter> = async (pool, request) => {
  if (request.after?.rank === TEXT_RANK) return listTextMatches(pool, request);
  return fillPage(await listTitleMatches(pool, request), request.limit, (limit) =>
    listTextMatches(pool, { ...request, limit, after: null }),
  );
};
