import type { EventRangeQuery } from '@quadwire/contract';

import { IS_LISTED_SQL, VIEWER_ID_SQL } from '../posts/post-sql';
import { MAX_SHORT_DURATION_SQL } from './event-lists';
import { AFTER_ID_SQL, MAX_ROW_LIMIT, preparePostList, type PostList } from './post-page';

interface EventRange {
  /** Null stands for the current time. */
  from: string | null;
  /** Null leaves the range open. */
  to: string | null;
}

const FROM_SQL = '(select coalesce($from::timestamptz, now()))';
const AFTER_START_SQL = `coalesce($afterTime::timestamptz, '-infinity')`;
const MIN_SHORT_START_SQL = `(select ${FROM_SQL} - ${MAX_SHORT_DURATION_SQL})`;

/** An event that only touches the range, such as one that ends at `from`, does not overlap it. */
function buildPositionsSql(conditionSql: string, afterStartSql = AFTER_START_SQL): string {
  return `select event_start as time, id from posts
    where ${IS_LISTED_SQL} and ${conditionSql}
      and event_effective_end > ${FROM_SQL}
      and event_start < (select coalesce($to::timestamptz, 'infinity'))
      and (event_start, id) > ((select ${afterStartSql}), ${AFTER_ID_SQL})`;
}

/**
 * The scan in list order starts a day before the range. An event that began earlier and is still
 * on must be a long one, and those have their own index.
 */
const listAllEvents = preparePostList<EventRange>(
  'list-events-in-range',
  `(${buildPositionsSql(`event_start + ${MAX_SHORT_DURATION_SQL} <= ${FROM_SQL}
      and event_effective_end - event_start > ${MAX_SHORT_DURATION_SQL}`)}
    offset 0) -- Keeps the planner from scanning every past event in list order instead.
  union all
  (${buildPositionsSql(
    `event_start + ${MAX_SHORT_DURATION_SQL} > ${FROM_SQL}`,
    `greatest(${AFTER_START_SQL}, ${MIN_SHORT_START_SQL})`,
  )}
    order by time, id limit ${MAX_ROW_LIMIT})
  order by time, id`,
);

const listAttendedEvents = preparePostList<EventRange>(
  'list-attended-events',
  `${buildPositionsSql(
    `id = any(array(select post_id from attendances where user_id = ${VIEWER_ID_SQL}))`,
  )}
  order by time, id`,
);

/** The listed events that overlap a range, by start. */
export const listAgendaEvents: PostList<Pick<EventRangeQuery, 'from' | 'to' | 'isAttending'>> = (
  pool,
  { from = null, to = null, isAttending, ...request },
) => (isAttending === 'true' ? listAttendedEvents : listAllEvents)(pool, { ...request, from, to });
