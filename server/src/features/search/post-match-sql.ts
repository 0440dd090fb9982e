import { AFTER_ID_SQL, ROW_LIMIT_SQL } from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';

interface MatchGroup {
  table: string;
  querySql: string;
  indexQuerySql: string;
  /** Rows that are worth testing in list order before the inverted index is used. */
  scanRowLimit: number;
  shouldScanSql: string;
}

const EXACT_QUERIES = { querySql: '$exactQuery::tsquery', indexQuerySql: '$exactQuery::tsquery' };
const LOOSE_QUERIES = { querySql: '$looseQuery::tsquery', indexQuerySql: '$indexQuery::tsquery' };

const IS_FREQUENT_SQL = '(select $isFrequent::boolean)';
/** Words in fewer titles than this are in few texts, too. */
const MIN_TITLE_COUNT = 50;

const TITLES = { table: 'title_search', scanRowLimit: 1500, shouldScanSql: IS_FREQUENT_SQL };
const TEXTS = {
  table: 'post_search',
  scanRowLimit: 4000,
  shouldScanSql: `(${IS_FREQUENT_SQL} or ${MIN_TITLE_COUNT} = cardinality(array(
    select 1 from title_search where ${buildIsMatchSql(LOOSE_QUERIES.indexQuerySql)}
    limit (select ${MIN_TITLE_COUNT}))))`,
};

/** Best first. Each group's query also matches the posts of the groups before it. */
const MATCH_GROUPS: MatchGroup[] = [
  { ...TITLES, ...EXACT_QUERIES },
  { ...TITLES, ...LOOSE_QUERIES },
  { ...TEXTS, ...LOOSE_QUERIES },
];

function buildIsMatchSql(querySql: string): string {
  return `vector @@ (select coalesce(${querySql} && ('@' || $category::text)::tsquery, ${querySql}))`;
}

/** Returns SQL that is true if a row of `matches` belongs to a group before `rank`. */
function buildIsRepeatedSql(rank: number): string {
  const group = MATCH_GROUPS[rank - 1];
  if (group === undefined) return 'false';
  return `(select ${buildIsMatchSql(group.querySql)} from ${group.table} where id = matches.id)`;
}

/** Selects the number of rows that the page still needs at `rank`. */
function buildRowLimitSql(rank: number): string {
  const countsSql = Array.from(
    { length: rank },
    (_, index) => `(select count(*) from group_${index})`,
  );
  return `select case when $afterRank::integer > ${rank} then 0
    else ${[ROW_LIMIT_SQL, ...countsSql].join(' - ')} end`;
}

/**
 * Selects a page of a group's matches, newest first. The inverted index returns all matches
 * unordered, which is slow for a frequent term, and a scan in list order is slow for a rare one. So
 * a bounded scan may run first, unless its first tenth has no match, and the index only if the page
 * is not full. "is true" keeps the planner from using a condition as an index condition.
 */
function buildGroupSql(
  { table, querySql, indexQuerySql, scanRowLimit, shouldScanSql }: MatchGroup,
  rank: number,
): string {
  const isAfterCursorSql = `(created_at, id) < ((select case $afterRank::integer
    when ${rank} then $afterTime::timestamptz else 'infinity' end), ${AFTER_ID_SQL})`;
  const isIncludedSql = `(${buildIsMatchSql(querySql)}) is true and ${IS_LISTED_SQL}`;
  const buildScanSql = (rowLimit: number): string => `
    select created_at as time, id from (
      select * from ${table} where ${isAfterCursorSql}
      order by created_at desc, id desc limit ${rowLimit}
    ) posts
    where ${isIncludedSql}`;
  const scanSql = `${buildScanSql(scanRowLimit)}
    and ${shouldScanSql} and exists (${buildScanSql(scanRowLimit / 10)})`;
  // `offset 0` sorts first, so that only as many titles as the page needs are looked up.
  const buildPageSql = (matchesSql: string): string => `
    select ${rank} as rank, * from (${matchesSql} order by time desc, id desc offset 0) matches
    where not ${buildIsRepeatedSql(rank)} limit (table row_limit)`;

  return `
    with row_limit as (${buildRowLimitSql(rank)}),
    scanned as (${buildPageSql(scanSql)}),
    indexed as materialized (
      select created_at as time, id from ${table} posts
      where ${buildIsMatchSql(indexQuerySql)} and ${isIncludedSql} and (${isAfterCursorSql}) is true
    )
    select * from scanned where (select count(*) from scanned) = (table row_limit)
    union all
    select * from (${buildPageSql('table indexed')}) page
    where (select count(*) from scanned) < (table row_limit)`;
}

/** Selects the positions of exact title matches, then other title matches, then the rest. */
export const MATCH_POSITIONS_SQL = `
  with ${MATCH_GROUPS.map((group, rank) => `group_${rank} as (${buildGroupSql(group, rank)})`).join()}
  ${MATCH_GROUPS.map((_group, rank) => `table group_${rank}`).join(' union all ')}
  order by rank, time desc, id desc`;
