import type { Post } from '@quadwire/contract';

import { useCampusTimeZone } from '../../store/communityConfig';
import { isEventPost } from '../../utils/eventDays';
import type { formatEventStart } from '../../utils/eventTimeFormat';
import { useClock } from '../common/useClock';

/** Formats an event's time, and again when the day changes. Null for a post that is no event. */
export function useEventTimeText(post: Post, formatEvent: typeof formatEventStart): string | null {
  const campusTimeZone = useCampusTimeZone();
  return useClock((nowMs) => (isEventPost(post) ? formatEvent(post, nowMs, campusTimeZone) : null));
}
