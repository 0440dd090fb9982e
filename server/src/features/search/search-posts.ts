import type { PostCategory } from '@quadwire/contract';

import {
  AFTER_ID_SQL,
  AFTER_TIME_SQL,
  fillPage,
  preparePostList,
  ROW_LIMIT_SQL,
  type PostList,
} from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';
import type { ParsedQuery } from './parse-query';

type MatchList = PostList<ParsedQuery & { category: PostCategory | null }>;

/** Posts that are tested in list order before the inverted index is used. */
const SCAN_ROW_LIMIT = 1500;
/** A scan without a match in this many posts is unlikely to fill a page, and stops. */
const FIRST_MATCH_ROW_LIMIT = 150;

const EXACT_QUERY_SQL = '(select $exactQuery::tsquery)';
const LOOSE_QUERY_SQL = '(select $looseQuery::tsquery)';
const IS_AFTER_CURSOR_SQL = `(created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;

/** The groups of results, best first. Each excludes the matches of the one before it. */
const MATCH_GROUPS = [
  { table: 'title_search', querySql: EXACT_QUERY_SQL, isExcludedSql: 'false' },
  {
    table: 'title_search',
    querySql: LOOSE_QUERY_SQL,
    isExcludedSql: `vector @@ ${EXACT_QUERY_SQL}`,
  },
  {
    table: 'post_search',
    querySql: LOOSE_QUERY_SQL,
    isExcludedSql: `id in (select id from title_search where vector @@ ${LOOSE_QUERY_SQL})`,
  },
];

/**
 * Each lists a group's matches newest first. The inverted index returns all matches unordered,
 * which is slow for a frequent term, and a scan in list order is slow for a rare one. So a bounded
 * scan runs first, and the index only if the page is not full. "is true" keeps the planner from
 * using a condition as an index condition.
 */
const matchLists = MATCH_GROUPS.map(({ table, querySql, isExcludedSql }, rank): MatchList => {
  const isMatchSql = `vector @@
    (select coalesce(${querySql} && ('@' || $category::text)::tsquery, ${querySql}))`;
  const isIncludedSql = `${IS_LISTED_SQL} and not ${isExcludedSql}`;
  const buildScanSql = (rowLimit: number): string => `
    select created_at as time, id from (
      select * from ${table} where ${IS_AFTER_CURSOR_SQL}
      order by created_at desc, id desc limit ${rowLimit}
    ) posts
    where (${isMatchSql}) is true`;
  return preparePostList(
    `search-posts-${rank}`,
    `with scanned as (
      ${buildScanSql(SCAN_ROW_LIMIT)} and ${isIncludedSql}
        and exists (${buildScanSql(FIRST_MATCH_ROW_LIMIT)})
      order by created_at desc, id desc
      limit ${ROW_LIMIT_SQL}
    ),
    indexed as materialized (
      select created_at as time, id from ${table} posts
      where ${isMatchSql} and ${isIncludedSql} and (${IS_AFTER_CURSOR_SQL}) is true
    )
    select ${rank} as rank, * from (
      select * from scanned where (select count(*) from scanned) = ${ROW_LIMIT_SQL}
      union all
      select * from indexed where (select count(*) from scanned) < ${ROW_LIMIT_SQL}
    ) matches
    order by time desc, id desc`,
  );
});

/** Lists exact title matches, then other title matches, then the remaining matches. */
export const searchPosts: MatchList = async (pool, request) => {
  const [listFirstGroup, ...laterLists] = matchLists.slice(request.after?.rank);
  let page = await listFirstGroup!(pool, request);
  for (const listGroup of laterLists) {
    page = await fillPage(page, request.limit, (limit) =>
      listGroup(pool, { ...request, limit, after: null }),
    );
  }
  return page;
};
