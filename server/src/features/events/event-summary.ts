import { getEventState, type EventSummary } from '@quadwire/contract';

import type { PostRow } from '../posts/lock-post';

export const EVENT_COLUMNS = ['eventStart', 'eventEnd', 'eventLocation', 'isAllDay'] as const;
export type EventColumns = Pick<PostRow, (typeof EVENT_COLUMNS)[number]>;

/** Returns null unless the post is an event. */
export function summarizeEvent(post: EventColumns): EventSummary | null {
  if (post.eventStart === null) return null;
  return {
    eventStart: post.eventStart.toISOString(),
    eventEnd: post.eventEnd?.toISOString() ?? null,
    eventLocation: post.eventLocation,
    isAllDay: post.isAllDay,
  };
}

/** True for an upcoming or ongoing event. */
export function isCurrentEvent(post: EventColumns): boolean {
  const event = summarizeEvent(post);
  return event !== null && getEventState(event, Date.now()) !== 'past';
}
