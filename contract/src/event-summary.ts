import { millisecondsInHour } from 'date-fns/constants';

import type { EventPeriod } from './event-state';

export const REMINDER_LEAD_HOURS = 1;
/** An all-day event starts at midnight, and its reminder follows in the morning. */
export const ALL_DAY_REMINDER_DELAY_HOURS = 8;

export interface EventTime extends EventPeriod {
  isAllDay: boolean;
}

/** When and where an event is. */
export interface EventSummary extends EventTime {
  eventLocation: string | null;
}

export function compareEvents(
  previous: EventSummary,
  current: EventSummary,
): { isTimeChanged: boolean; isLocationChanged: boolean } {
  return {
    isTimeChanged:
      previous.eventStart !== current.eventStart || previous.eventEnd !== current.eventEnd,
    isLocationChanged:
      normalizeLocation(previous.eventLocation) !== normalizeLocation(current.eventLocation),
  };
}

/** Case and a closing full stop are wording, and name the same place. */
function normalizeLocation(location: string | null): string | undefined {
  return location?.toLowerCase().replace(/\.$/, '');
}

export function getReminderTimeMs({ eventStart, isAllDay }: Omit<EventTime, 'eventEnd'>): number {
  const offsetHours = isAllDay ? ALL_DAY_REMINDER_DELAY_HOURS : -REMINDER_LEAD_HOURS;
  return Date.parse(eventStart) + offsetHours * millisecondsInHour;
}
