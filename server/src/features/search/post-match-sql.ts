import type { PostCategory } from '@quadwire/contract';

import { AFTER_ID_SQL } from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';

/** The groups from the cursor's on. `previous_query` matches the titles of the earlier groups. */
const GROUPS_SQL = `
  select *,
    case rank when $afterRank::integer then $afterTime::timestamptz else 'infinity' end as after_time
  from (values
    (0, $exactQuery::tsquery, $exactQuery::tsquery, null::tsquery),
    (1, $looseQuery::tsquery, $indexQuery::tsquery, $exactQuery),
    (2, $looseQuery, $indexQuery, $looseQuery)
  ) groups (rank, query, index_query, previous_query)
  where rank >= (select coalesce($afterRank, 0))`;

/**
 * Selects the matches in `table` of the groups that satisfy `isGroupSql`, in list order. The
 * inverted index returns matches unordered, so they are read and sorted one period at a time, until
 * the page is full. "is true" and `offset 0` keep the planner from choosing any other index scan.
 */
function buildMatchesSql(table: string, isGroupSql: string, isInCategorySql: string): string {
  return `select rank, time, id from groups, lateral (
    select matches.* from periods, lateral (
      select created_at as time, id from (
        select created_at, id from ${table} posts
        where vector @@ index_query and vector @@ period and ${isInCategorySql}
          and (vector @@ previous_period) is not true and (vector @@ query) is true
          and ${IS_LISTED_SQL}
        offset 0
      ) unsorted
      where (created_at, id) < (after_time, ${AFTER_ID_SQL})
      order by time desc, id desc
    ) matches offset 0
  ) matches
  where ${isGroupSql} and (previous_query is null
    or (select not vector @@ previous_query from title_search where id = matches.id))`;
}

/**
 * Selects the positions of exact title matches, then other title matches, then the rest. A final
 * sort would read every match. The loops keep their order, since a scan of a CTE is never parallel.
 */
export function buildMatchPositionsSql(category: PostCategory | undefined): string {
  const isInCategorySql = category ? `vector @@ '@${category}'` : 'true';
  // With "is true", the condition is the predicate of the category's own index of titles.
  return `with groups as (${GROUPS_SQL}), periods as (table recent_search_periods)
    ${buildMatchesSql('title_search', 'rank < 2', `(${isInCategorySql}) is true`)}
    union all
    ${buildMatchesSql('post_search', 'rank = 2', isInCategorySql)}`;
}
