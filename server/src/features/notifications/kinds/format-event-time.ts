import type { EventTime } from '@quadwire/contract';

import type { PushContext } from './kind-definition';

const DAY_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** Names the zone unless it is the phone's own. */
function getClockOptions(context: PushContext): Intl.DateTimeFormatOptions {
  return {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: context.deviceTimeZone ?? context.communityTimeZone ?? 'UTC',
    timeZoneName: context.deviceTimeZone ? undefined : 'short',
  };
}

/** "19:30" */
export function formatClockTime(time: string, context: PushContext): string {
  return new Intl.DateTimeFormat('en-GB', getClockOptions(context)).format(Date.parse(time));
}

/** "Sat 9 Jan, 19:30–23:00", or the days of an all-day event. */
export function formatEventTime(event: EventTime, context: PushContext): string {
  const { eventStart, eventEnd, isAllDay } = event;
  const formatter = new Intl.DateTimeFormat('en-GB', {
    ...DAY_OPTIONS,
    ...(isAllDay ? { timeZone: context.communityTimeZone ?? 'UTC' } : getClockOptions(context)),
  });
  if (eventEnd === null) return formatter.format(Date.parse(eventStart));
  // An all-day event ends at the midnight after its last day.
  return formatter.formatRange(Date.parse(eventStart), Date.parse(eventEnd) - (isAllDay ? 1 : 0));
}
