import { IS_LISTED_SQL } from '../posts/post-sql';
import { AFTER_ID_SQL, AFTER_TIME_SQL, ROW_LIMIT_SQL } from './post-page';

// docs/ranking.md explains this query. `$asOf` and `$snapshot` are null on a first page.

export const RANKING_WINDOW_SQL = `interval '30 days'`;
const AGE_OFFSET_HOURS = 2;
const AGE_EXPONENT = 1.5;
/** Widens each index range, so that rounding in the inverse of the score excludes no post. */
const ROUNDING_MARGIN_SQL = `interval '1 millisecond'`;

const AS_OF_SQL = '(select coalesce($asOf::timestamptz, now()::timestamptz(3)))';
const WINDOW_START_SQL = `(select ${AS_OF_SQL} - ${RANKING_WINDOW_SQL})`;
const AFTER_SCORE_SQL = `(select coalesce($afterRank::float8, 'infinity'))`;

/** Columns of a post's position when it has `likeCountSql` likes. */
function buildPositionSql(likeCountSql: string): string {
  const ageHoursSql = `date_part('epoch', ${AS_OF_SQL} - created_at) / 3600`;
  return `(${likeCountSql} + 1) / power(${ageHoursSql} + ${AGE_OFFSET_HOURS}, ${AGE_EXPONENT}) as rank,
    created_at as time, id`;
}

/** Inverse of the score: when a post was created if `numeratorSql` gives it `scoreSql`. */
function buildCreationTimeSql(numeratorSql: string, scoreSql: string): string {
  const ageHoursSql = `power(${numeratorSql} / ${scoreSql}, 1 / ${AGE_EXPONENT}::float8) - ${AGE_OFFSET_HOURS}`;
  // The cap, far outside the window, keeps the result within the range of timestamptz.
  return `${AS_OF_SQL} - least(${ageHoursSql}, 1e6) * interval '1 hour'`;
}

const IS_AFTER_CURSOR_SQL = `(rank, time, id) < (${AFTER_SCORE_SQL}, ${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;

/**
 * One index range: the unchanged posts of `buckets.bucket` that follow the cursor and were created
 * at `minTimeSql` or later, newest first. It starts where even the bucket's fewest likes no longer
 * outscore the cursor.
 */
function buildBucketScanSql(minTimeSql: string): string {
  const maxTimeSql = buildCreationTimeSql('2 ^ bucket', AFTER_SCORE_SQL);
  return `select * from (
      select ${buildPositionSql('like_count')} from posts
      where like_bucket = bucket
        and created_at between ${minTimeSql}
          and least(${AS_OF_SQL}, ${maxTimeSql} + ${ROUNDING_MARGIN_SQL})
        and ${IS_LISTED_SQL}
        and id not in (select id from changed)
      order by created_at desc
      offset 0 -- Computes the score once per row.
    ) scored
    where ${IS_AFTER_CURSOR_SQL}`;
}

const MIN_QUALIFYING_TIME_SQL = `greatest(${WINDOW_START_SQL},
  ${buildCreationTimeSql('(2 ^ (bucket + 1) - 1)', '(select rank from lower_bound)')} - ${ROUNDING_MARGIN_SQL})`;

/** Selects the positions that follow the cursor within the ranking window, by score. */
export const RANKED_POSITIONS_SQL = `
  with buckets as (
    select generate_series(0, max(like_bucket)) as bucket from posts where status = 'visible'
  ),
  -- Posts liked or unliked since the snapshot, scored by the count that they had in it.
  changed as materialized (
    select ${buildPositionSql('previous_like_count')}
    from (
      select distinct on (post_id) post_id as id, post_created_at as created_at, previous_like_count
      from like_deltas
      where transaction_id between (select pg_snapshot_xmin($snapshot::pg_snapshot))
          and (select pg_snapshot_xmax(pg_current_snapshot()))
        and not pg_visible_in_snapshot(transaction_id, (select $snapshot::pg_snapshot))
      order by post_id, like_deltas.id
    ) first_deltas
  ),
  -- Any full page of candidates bounds the page's lowest score. With fewer, all of them qualify.
  lower_bound as (
    select rank from buckets,
      lateral (${buildBucketScanSql(WINDOW_START_SQL)} limit ${ROW_LIMIT_SQL}) newest
    order by rank desc offset (select $limit::integer) limit 1
  )
  select candidates.* from buckets, lateral (${buildBucketScanSql(MIN_QUALIFYING_TIME_SQL)}) candidates
  union all
  (
    select * from (
      select * from changed
      where time between ${WINDOW_START_SQL} and ${AS_OF_SQL} and ${IS_AFTER_CURSOR_SQL}
      order by rank desc, time desc, id desc
      offset 0 -- Looks up only as many posts as the page needs.
    ) sorted
    where (select ${IS_LISTED_SQL} from posts where posts.id = sorted.id)
    limit ${ROW_LIMIT_SQL}
  )
  order by rank desc, time desc, id desc`;
