import type { EventRangeQuery, EventState } from '@quadwire/contract';

import { IS_LISTED_SQL } from '../posts/post-sql';
import { buildNewestFirstSql } from './chronological-lists';
import { AFTER_ID_SQL, MAX_ROW_LIMIT, NOW_SQL, preparePostList, type PostList } from './post-page';

const IS_LISTED_EVENT_SQL = `category = 'event' and ${IS_LISTED_SQL}`;
const IS_UPCOMING_SQL = `event_start > ${NOW_SQL}`;
/** Must equal the duration in the predicate of the index `posts_by_early_announcement`. */
const MAX_USUAL_LEAD_TIME_SQL = `interval '30 days'`;
const RECENT_START_SQL = `(select ${NOW_SQL} - ${MAX_USUAL_LEAD_TIME_SQL})`;

/**
 * A scan of all events in list order would pass every past one. It covers recent posts only: an
 * older post of an upcoming event was announced early, and those have their own index.
 */
const UPCOMING_POSITIONS_SQL = `
  (${buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and ${IS_UPCOMING_SQL}
    and created_at >= ${RECENT_START_SQL}`)} limit ${MAX_ROW_LIMIT})
  union all
  (${buildNewestFirstSql(`${IS_LISTED_SQL} and ${IS_UPCOMING_SQL}
    and created_at < ${RECENT_START_SQL}
    and event_start - created_at > ${MAX_USUAL_LEAD_TIME_SQL}`)} limit ${MAX_ROW_LIMIT})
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
    buildNewestFirstSql('true', buildEventsDuringSql(NOW_SQL, NOW_SQL)),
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
