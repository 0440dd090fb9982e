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
/** True for every event. It closes a range on the end, which the planner then expects to be short. */
const HAS_END_SQL = `event_effective_end < (select timestamptz 'infinity')`;

/**
 * Unfinished events are frequent among recent posts and rare among old ones, where a scan in list
 * order would pass every past event. So that scan covers one week, and if the page is still not
 * full, the older events come from the index on the event's period.
 */
function prepareUnfinishedEventList(eventState: EventState, startConditionSql: string): PostList {
  const stateSql = `${startConditionSql} and event_effective_end >= ${NOW_SQL}`;
  const weekStartSql = `(select least(${AFTER_TIME_SQL}, now()) - interval '7 days')`;
  return preparePostList(
    `list-${eventState}-events`,
    `with week as (
      select * from (
        ${buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and ${stateSql} and created_at >= ${weekStartSql}`)}
        limit ${MAX_ROW_LIMIT}
      ) positions
      limit ${ROW_LIMIT_SQL}
    ),
    unfinished as materialized (
      select created_at as time, id from posts
      where ${IS_LISTED_SQL} and ${stateSql} and ${HAS_END_SQL}
        and created_at < ${weekStartSql}
    )
    select * from week
    union all
    select * from unfinished where (select count(*) from week) < ${ROW_LIMIT_SQL}
    order by time desc, id desc`,
  );
}

export const eventStateLists: Record<EventState, PostList> = {
  upcoming: prepareUnfinishedEventList('upcoming', `event_start > ${NOW_SQL}`),
  ongoing: prepareUnfinishedEventList('ongoing', `event_start <= ${NOW_SQL}`),
  past: preparePostList(
    'list-past-events',
    buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and event_effective_end < ${NOW_SQL}`),
  ),
};

/** An event that only touches the range, such as one that ends at `from`, does not overlap it. */
export const listEventsInRange = preparePostList<Pick<EventRangeQuery, 'from' | 'to'>>(
  'list-events-in-range',
  `select event_start as time, id from posts
  where ${IS_LISTED_SQL}
    and event_effective_end > (select $from::timestamptz)
    and ${HAS_END_SQL}
    and event_start < (select $to::timestamptz)
    and (event_start, id) > ((select coalesce($afterTime::timestamptz, '-infinity')), ${AFTER_ID_SQL})
  order by event_start, id`,
);
