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

const EXACT_QUERY_SQL = '(select $exactQuery::tsquery)';
const LOOSE_QUERY_SQL = '(select $looseQuery::tsquery)';
const IS_AFTER_CURSOR_SQL = `(created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;

/** The groups of results, best first, and the rows of each that are worth testing in list order. */
const MATCH_GROUPS = [
  { table: 'title_search', querySql: EXACT_QUERY_SQL, scanRowLimit: 1500 },
  { table: 'title_search', querySql: LOOSE_QUERY_SQL, scanRowLimit: 1500 },
  { table: 'post_search', querySql: LOOSE_QUERY_SQL, scanRowLimit: 4000 },
];

/** Returns SQL that is true unless the row of `matches` belongs to the group before `rank`. */
function buildIsUnrepeatedSql(rank: number): string {
  const previousGroup = MATCH_GROUPS[rank - 1];
  if (previousGroup === undefined) return 'true';
  return `not (select vector @@ ${previousGroup.querySql}
    from ${previousGroup.table} where id = matches.id)`;
}

/**
 * Each lists a group's matches newest first. The inverted index returns all matches unordered,
 * which is slow for a frequent term, and a scan in list order is slow for a rare one. So a bounded
 * scan runs first, unless its first tenth has no match, and the index only if the page is not full.
 * "is true" keeps the planner from using a condition as an index condition.
 */
const matchLists = MATCH_GROUPS.map(({ table, querySql, scanRowLimit }, rank): MatchList => {
  const isMatchSql = `vector @@
    (select coalesce(${querySql} && ('@' || $category::text)::tsquery, ${querySql}))`;
  const buildScanSql = (rowLimit: number): string => `
    select created_at as time, id from (
      select * from ${table} where ${IS_AFTER_CURSOR_SQL}
      order by created_at desc, id desc limit ${rowLimit}
    ) posts
    where (${isMatchSql}) is true and ${IS_LISTED_SQL}`;
  // `offset 0` sorts first, so that only as many titles as the page needs are looked up.
  const buildPageSql = (matchesSql: string): string => `
    select * from (${matchesSql} order by time desc, id desc offset 0) matches
    where ${buildIsUnrepeatedSql(rank)} limit ${ROW_LIMIT_SQL}`;
  return preparePostList(
    `search-posts-${rank}`,
    `with scanned as (
      ${buildPageSql(`${buildScanSql(scanRowLimit)} and exists (${buildScanSql(scanRowLimit / 10)})`)}
    ),
    indexed as materialized (
      select created_at as time, id from ${table} posts
      where ${isMatchSql} and ${IS_LISTED_SQL} and (${IS_AFTER_CURSOR_SQL}) is true
    )
    select ${rank} as rank, * from (
      select * from scanned where (select count(*) from scanned) = ${ROW_LIMIT_SQL}
      union all
      select * from (${buildPageSql('table indexed')}) page
      where (select count(*) from scanned) < ${ROW_LIMIT_SQL}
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
