import { IS_AFTER_SNAPSHOT_SQL } from '../../infrastructure/database/snapshot-sql';
import { IS_LISTED_SQL } from '../posts/post-sql';
import { AFTER_ID_SQL, AFTER_TIME_SQL, NOW_SQL, ROW_LIMIT_SQL } from './post-page';

// docs/ranking.md explains these queries.

export const RANKING_WINDOW_SQL = `interval '30 days'`;
const AGE_OFFSET_HOURS = 2;
const AGE_EXPONENT = 1.5;
const MAX_LIKE_BUCKET = 31;
/** Widens each index range, so that rounding in the inverse of the score excludes no post. */
const ROUNDING_MARGIN_SQL = `interval '1 millisecond'`;

const WINDOW_START_SQL = `as_of - ${RANKING_WINDOW_SQL}`;
const ORDER_SQL = 'order by rank desc, time desc, id desc';
const IS_WITHIN_BOUND_SQL = 'rank >= coalesce((table lower_bound), 0)';
/** A page draws on many buckets, but posts without likes may have to fill it alone. */
const SAMPLE_SIZE_SQL = `case bucket when 0 then ${ROW_LIMIT_SQL} else ${ROW_LIMIT_SQL} / 4 + 1 end`;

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

/**
 * Ends a `with` list and selects an unordered superset of the page from the like buckets.
 * `maxTimeSql` is the newer end of a bucket's index range. `conditionSql` filters `scored`.
 */
function buildCandidatesSql(asOfSql: string, maxTimeSql: string, conditionSql: string): string {
  // `offset 0` keeps the condition out of the scan, where it would compute each score again.
  const buildBucketScanSql = (minTimeSql: string): string => `
    select * from (
      select ${buildPositionSql('like_count')} from posts
      where like_bucket = bucket and created_at between ${minTimeSql} and max_time
        and ${IS_LISTED_SQL}
      order by created_at desc offset 0
    ) scored
    where ${conditionSql}`;
  // An older post stays below the lower bound even with the bucket's most likes.
  const minTimeSql = `greatest(${WINDOW_START_SQL},
    ${buildCreationTimeSql('2 ^ (bucket + 1) - 2', '(table lower_bound)')} - ${ROUNDING_MARGIN_SQL})`;

  return `
    -- Constant bounds keep the estimated cost low. A high one that rises makes PostgreSQL replan.
    buckets as materialized (
      select as_of, bucket, ${maxTimeSql} as max_time
      from (select ${asOfSql} as as_of) origin, generate_series(0, ${MAX_LIKE_BUCKET}) bucket
      where bucket <= (select max(like_bucket) from posts where status = 'visible')
    ),
    -- Any full page of candidates bounds the page's lowest score. Without one, all posts qualify.
    lower_bound as materialized (
      select rank
      from buckets, lateral (${buildBucketScanSql(WINDOW_START_SQL)} limit ${SAMPLE_SIZE_SQL}) newest
      order by rank desc offset (select $limit::integer) limit 1
    )
    select candidates.* from buckets, lateral (${buildBucketScanSql(minTimeSql)}) candidates
    where ${IS_WITHIN_BOUND_SQL}`;
}

/** Selects the first positions of the ranking window, by score. */
export const FIRST_RANKED_POSITIONS_SQL = `with ${buildCandidatesSql(NOW_SQL, 'as_of', 'true')} ${ORDER_SQL}`;

const AS_OF_SQL = '(select $asOf::timestamptz)';
const AFTER_RANK_SQL = '(select $afterRank::float8)';
const IS_AFTER_CURSOR_SQL = `(rank, time, scored.id) < (${AFTER_RANK_SQL}, ${AFTER_TIME_SQL}, ${AFTER_ID_SQL})`;

/** Selects the post's first change since the snapshot, which holds the count that it had in it. */
const FIRST_DELTA_ID_SQL = `(select min(id) from like_deltas
  where post_id = scored.id and ${IS_AFTER_SNAPSHOT_SQL})`;

const UNCHANGED_CANDIDATES_SQL = buildCandidatesSql(
  AS_OF_SQL,
  // A newer post outscores the cursor even with the bucket's fewest likes.
  `least(as_of, ${buildCreationTimeSql('2 ^ bucket - 1', AFTER_RANK_SQL)} + ${ROUNDING_MARGIN_SQL})`,
  `${IS_AFTER_CURSOR_SQL} and ${FIRST_DELTA_ID_SQL} is null`,
);

/** Selects the positions that follow the cursor, by their score at `$asOf` in `$snapshot`. */
export const LATER_RANKED_POSITIONS_SQL = `
  with ${UNCHANGED_CANDIDATES_SQL}
  union all
  -- Posts liked or unliked since the snapshot, with the count that they had in it.
  (
    select rank, time, id from (
      select * from (
        select ${buildPositionSql('previous_like_count')}, delta_id
        from (select ${AS_OF_SQL} as as_of) origin, (
          select id as delta_id, post_id as id, post_created_at as created_at, previous_like_count
          from like_deltas where ${IS_AFTER_SNAPSHOT_SQL}
        ) deltas
        where created_at between (select $asOf - ${RANKING_WINDOW_SQL}) and as_of
        offset 0
      ) scored
      where ${IS_WITHIN_BOUND_SQL} and ${IS_AFTER_CURSOR_SQL}
      ${ORDER_SQL}
      offset 0 -- Sorts first, so that only as many posts as the page needs are looked up.
    ) scored
    where delta_id = ${FIRST_DELTA_ID_SQL}
      and (select ${IS_LISTED_SQL} from posts where posts.id = scored.id)
    limit ${ROW_LIMIT_SQL}
  )
  ${ORDER_SQL}`;
