import { object, type InferType } from 'yup';

import { EVENT_STATES } from '../event-state';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, TEXT_LIMITS } from '../limits';
import { FEED_NAMES, IMAGE_SIZES, POST_CATEGORIES } from '../types/post';
import {
  createDateTimeField,
  createEnumField,
  createIntegerField,
  createStringField,
  createTextField,
} from './fields';

/** An empty `cursor` selects the first page. */
export const pageQuerySchema = object({
  cursor: createStringField().default(''),
  limit: createIntegerField(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = InferType<typeof pageQuerySchema>;

export const feedQuerySchema = pageQuerySchema.shape({
  feed: createEnumField(FEED_NAMES).default('home'),
  eventState: createEnumField(EVENT_STATES).test(
    'event-feed',
    '${path} requires feed=event',
    (eventState, { parent }) => eventState === undefined || parent.feed === 'event',
  ),
});

export const recentPostsQuerySchema = object({
  since: createDateTimeField(),
  position: createStringField().default(''),
});

const MAX_EVENT_RANGE_DAYS = 366;

/**
 * `GET /events`: listed events that start before `to` and end after `from`, by start. Without a
 * range, those that have not ended.
 */
export const eventRangeQuerySchema = pageQuerySchema.shape({
  from: createDateTimeField(),
  to: createDateTimeField()
    .test(
      'range-bounds',
      '${path} and from must both be present or both be absent',
      (to, { parent }) => (to === undefined) === (parent.from === undefined),
    )
    .test(
      'event-range',
      `\${path} must be after from by at most ${MAX_EVENT_RANGE_DAYS} days`,
      (to = '', { parent }) => {
        // An absent or malformed time gives NaN and is reported by its own test.
        const rangeDays = (Date.parse(to) - Date.parse(parent.from)) / 86_400_000;
        return !(rangeDays <= 0 || rangeDays > MAX_EVENT_RANGE_DAYS);
      },
    ),
  isAttending: createEnumField(['true', 'false']),
});
export type EventRangeQuery = InferType<typeof eventRangeQuerySchema>;

export const searchQuerySchema = pageQuerySchema.shape({
  q: createTextField(TEXT_LIMITS.searchQuery).defined(),
  category: createEnumField(POST_CATEGORIES),
});
export type SearchQuery = InferType<typeof searchQuerySchema>;

export const imageQuerySchema = object({ size: createEnumField(IMAGE_SIZES).default('full') });
