import type { EventRangeQuery, EventState } from '@quadwire/contract';

import { IS_LISTED_SQL } from '../posts/post-sql';
import { buildNewestFirstSql } from './chronological-lists';
import {
  AFTER_ID_SQL,
  AFTER_TIME_SQL,
  MAX_ROW_LIMIT,
  NOW_SQL,
  preparePostList,
  ROW_LIMIT_SQL,
  type PostList,
} from './post-page';

const IS_LISTED_EVENT_SQL = `category = 'event' and ${IS_LISTED_SQL}`;
const IS_UPCOMING_SQL = `event_start > ${NOW_SQL}`;
const WEEK_START_SQL = `(select least(${AFTER_TIME_SQL}, now()) - interval '7 days')`;

/**
 * Upcoming events are frequent among recent posts and rare among old ones, where a scan in list
 * order would pass every past event. So that scan covers one week, and if the page is still not
 * full, the older posts come from the index on the event's period.
 */
const UPCOMING_POSITIONS_SQL = `
  with week as (
    select * from (
      ${buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and ${IS_UPCOMING_SQL} and created_at >= ${WEEK_START_SQL}`)}
      limit ${MAX_ROW_LIMIT}
    ) positions
    limit ${ROW_LIMIT_SQL}
  ),
  older as materialized (
    select created_at as time, id from posts
    where ${IS_LISTED_SQL} and ${IS_UPCOMING_SQL} and created_at < ${WEEK_START_SQL}
      -- Implied. It gives the index a closed range, which the planner expects to be short.
      and event_effective_end between ${NOW_SQL} and (select timestamptz 'infinity')
  )
  select * from week
  union all
  select * from older where (select count(*) from week) < ${ROW_LIMIT_SQL}
  order by time desc, id desc`;

/** Must equal the duration in the predicate of the index `posts_by_long_event_period`. */
const MAX_SHORT_DURATION_SQL = `interval '24 hours'`;

/**
 * The listed events that are on at some time from `fromSql` through `toSql`. One that ends much
 * later must be a long event, and those have their own index, so no scan passes all upcoming ones.
 */
function buildEventsDuringSql(fromSql: string, toSql: string): string {
  const selectSql = `select id, created_at, event_start, event_effective_end from posts
    where ${IS_LISTED_SQL} and event_start <= ${toSql}`;
  const maxShortEndSql = `(select ${toSql} + ${MAX_SHORT_DURATION_SQL})`;
  return `(
    ${selectSql} and event_effective_end between ${fromSql} and ${maxShortEndSql}
    union all
    ${selectSql} and event_effective_end > ${maxShortEndSql}
      and event_effective_end - event_start > ${MAX_SHORT_DURATION_SQL}
    offset 0 -- Keeps the planner from scanning an index that is in list order instead.
  ) events`;
}

export const eventStateLists: Record<EventState, PostList> = {
  upcoming: preparePostList('list-upcoming-events', UPCOMING_POSITIONS_SQL),
  ongoing: preparePostList(
    'list-ongoing-events',
    `select created_at as time, id from ${buildEventsDuringSql(NOW_SQL, NOW_SQL)}
    where (created_at, id) < (${AFTER_TIME_SQL}, ${AFTER_ID_SQL})
    order by created_at desc, id desc`,
  ),
  past: preparePostList(
    'list-past-events',
    buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and event_effective_end < ${NOW_SQL}`),
  ),
};

const FROM_SQL = '(select $from::timestamptz)';
const TO_SQL = '(select $to::timestamptz)';

/** An event that only touches the range, such as one that ends at `from`, does not overlap it. */
export const listEventsInRange = preparePostList<Pick<EventRangeQuery, 'from' | 'to'>>(
  'list-events-in-range',
  `select event_start as time, id
  from ${buildEventsDuringSql(FROM_SQL, TO_SQL)}
  where event_effective_end > ${FROM_SQL} and event_start < ${TO_SQL}
    and (event_start, id) > ((select coalesce($afterTime::timestamptz, '-infinity')), ${AFTER_ID_SQL})
  order by event_start, id`,
);
