import type { EventState } from '@quadwire/contract';

import { IS_LISTED_SQL } from '../posts/post-sql';
import { buildNewestFirstSql } from './chronological-lists';
import { MAX_ROW_LIMIT, NOW_SQL, preparePostList, type PostList } from './post-page';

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
export const MAX_SHORT_DURATION_SQL = `interval '24 hours'`;

const MAX_SHORT_END_SQL = `(select ${NOW_SQL} + ${MAX_SHORT_DURATION_SQL})`;
const STARTED_EVENTS_SQL = `select id, created_at from posts
  where ${IS_LISTED_SQL} and event_start <= ${NOW_SQL}`;

/**
 * An ongoing event that ends much later must be a long event, and those have their own index, so
 * no scan passes all upcoming ones.
 */
const ONGOING_EVENTS_SQL = `(
  ${STARTED_EVENTS_SQL} and event_effective_end between ${NOW_SQL} and ${MAX_SHORT_END_SQL}
  union all
  ${STARTED_EVENTS_SQL} and event_effective_end > ${MAX_SHORT_END_SQL}
    and event_effective_end - event_start > ${MAX_SHORT_DURATION_SQL}
  offset 0 -- Keeps the planner from scanning an index that is in list order instead.
) events`;

export const eventStateLists: Record<EventState, PostList> = {
  upcoming: preparePostList('list-upcoming-events', UPCOMING_POSITIONS_SQL),
  ongoing: preparePostList('list-ongoing-events', buildNewestFirstSql('true', ONGOING_EVENTS_SQL)),
  past: preparePostList(
    'list-past-events',
    buildNewestFirstSql(`${IS_LISTED_EVENT_SQL} and event_effective_end < ${NOW_SQL}`),
  ),
};
