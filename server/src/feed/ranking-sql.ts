import { IS_LISTED_SQL } from '../posts/post-sql';
import { AFTER_ID_SQL, AFTER_TIME_SQL, ROW_LIMIT_SQL } from './post-page';

// docs/ranking.md explains this query. `$asOf` and `$snapshot` are null on a first page.

export const RANKING_WINDOW_SQL = `interval '30 days'`;
const AGE_OFFSET_HOURS = 2;
const AGE_EXPONENT = 1.5;
/** Widens each index range, so that rounding in the inverse of the score excludes no post. */
const ROUNDING_MARGIN_SQL = `interval '1 millisecond'`;

const IS_AFTER_CURSOR_SQL = '(rank, time, scored.id) < (after_rank, after_time, after_id)';

/** Columns of a post's position when it has `likeCountSql` likes. The rank is the score. */
function buildPositionSql(likeCountSql: string): string {
  const hoursSql = `date_part('epoch', as_of - created_at) / 3600 + ${AGE_OFFSET_HOURS}`;
  return `(${likeCountSql} + 1) / (${hoursSql}) ^ ${AGE_EXPONENT} as rank, created_at as time, id`;
}

/** Inverse of the score: when a post was created if `likeCountSql` likes give it `scoreSql`. */
function buildCreationTimeSql(likeCountSql: string, scoreSql: string): string {
  const hoursSql = `((${likeCountSql} + 1) / ${scoreSql}) ^ ${1 / AGE_EXPONENT}`;
  return `as_of - (${hoursSql} - ${AGE_OFFSET_HOURS}) * interval '1 hour'`;
}

/** One index range: a bucket's unchanged posts that follow the cursor, back to `minTimeSql`. */
function buildBucketScanSql(minTimeSql: string): string {
  return `select * from (
      select ${buildPositionSql('like_count')} from posts
      where like_bucket = bucket and created_at between ${minTimeSql} and max_time
        and ${IS_LISTED_SQL} and id not in (select id from changed)
      order by created_at desc
    ) scored
    where ${IS_AFTER_CURSOR_SQL}`;
}

/** A newer post outscores the cursor even with the bucket's fewest likes. */
const MAX_TIME_SQL = `least(as_of,
  ${buildCreationTimeSql('2 ^ bucket - 1', 'after_rank')} + ${ROUNDING_MARGIN_SQL})`;

/** An older post stays below the lower bound even with the bucket's most likes. */
const MIN_TIME_SQL = `greatest(window_start,
  ${buildCreationTimeSql('2 ^ (bucket + 1) - 2', '(table lower_bound)')} - ${ROUNDING_MARGIN_SQL})`;

/** Selects the positions that follow the cursor within the ranking window, by score. */
export const RANKED_POSITIONS_SQL = `
  with scroll as materialized (
    select as_of, as_of - ${RANKING_WINDOW_SQL} as window_start,
      coalesce($afterRank::float8, 'infinity') as after_rank,
      ${AFTER_TIME_SQL} as after_time, ${AFTER_ID_SQL} as after_id
    from (select coalesce($asOf::timestamptz, now()::timestamptz(3)) as as_of) origin
  ),
  buckets as materialized (
    select scroll.*, bucket, ${MAX_TIME_SQL} as max_time
    from scroll,
      generate_series(0, (select max(like_bucket) from posts where status = 'visible')) bucket
  ),
  -- Posts liked or unliked since the snapshot, with the count that they had in it.
  changed as materialized (
    select distinct on (post_id) post_id as id, post_created_at as created_at, previous_like_count
    from like_deltas
    where (select $snapshot::pg_snapshot is not null)
      -- The upper limit excludes nothing, but makes the planner expect a short index range.
      and transaction_id between (select pg_snapshot_xmin($snapshot))
        and (select pg_snapshot_xmax(pg_current_snapshot()))
      and not pg_visible_in_snapshot(transaction_id, (select $snapshot))
    order by post_id, like_deltas.id
  ),
  -- Any full page of candidates bounds the page's lowest score. Without one, all posts qualify.
  lower_bound as materialized (
    select rank
    from buckets, lateral (${buildBucketScanSql('window_start')} limit ${ROW_LIMIT_SQL}) newest
    order by rank desc offset (select $limit::integer) limit 1
  )
  select candidates.* from buckets, lateral (${buildBucketScanSql(MIN_TIME_SQL)}) candidates
  union all
  (
    select * from (
      select scored.*
      from scroll, changed, lateral (select ${buildPositionSql('previous_like_count')}) scored
      where time between window_start and as_of and ${IS_AFTER_CURSOR_SQL}
      order by rank desc, time desc, id desc
      offset 0 -- Sorts first, so that only as many posts as the page needs are looked up.
    ) sorted
    where (select ${IS_LISTED_SQL} from posts where posts.id = sorted.id)
    limit ${ROW_LIMIT_SQL}
  )
  order by rank desc, time desc, id desc`;
