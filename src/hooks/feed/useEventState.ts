import { getEventState, type EventState, type Post } from '@quadwire/contract';

import { useClock } from '../common/useClock';

/** Returns the current state of an event, or null for a post of another category. */
export function useEventState({
  eventStart,
  eventEnd,
}: Pick<Post, 'eventStart' | 'eventEnd'>): EventState | null {
  return useClock((nowMs) =>
    eventStart === null ? null : getEventState({ eventStart, eventEnd }, nowMs),
  );
}
