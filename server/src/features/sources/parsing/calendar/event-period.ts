import ICAL from 'ical.js';

import { assertMaxCount, DAY_MS, MAX_EVENT_DURATION_DAYS } from '../../limits';
import { convertToDate, getEpochMs, parseCalendarTime, type CalendarTime } from './calendar-time';
import { getValue, listProperties, type CalendarProperty, type EventComponent } from './components';
import type { CalendarZones } from './time-zones';

/** As in RFC 5545, days follow the wall clock and the rest is elapsed time. */
interface EventDuration {
  days: number;
  milliseconds: number;
}

export interface EventPeriod {
  start: CalendarTime;
  duration: EventDuration;
}

function parseDuration(text: string): EventDuration {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text);
  if (isNegative) throw new Error(`DURATION must not be negative, got "${text}"`);
  return { days: weeks * 7 + days, milliseconds: ((hours * 60 + minutes) * 60 + seconds) * 1000 };
}

function measureDuration(
  start: CalendarTime,
  endProperty: CalendarProperty,
  zones: CalendarZones,
): EventDuration {
  const end = parseCalendarTime(endProperty, zones, start.zone);
  const rounding = { smallestUnit: 'day', roundingMode: 'halfExpand' } as const;
  const duration = start.isDate
    ? { days: start.wallClock.until(end.wallClock, rounding).days, milliseconds: 0 }
    : { days: 0, milliseconds: getEpochMs(end) - getEpochMs(start) };
  if (duration.days < 0 || duration.milliseconds < 0) {
    throw new Error(`${endProperty.name} must not be before the start, got "${endProperty.value}"`);
  }
  return duration;
}

/** `endProperty` holds an end or a duration. An all-day event lasts whole days, at least one. */
export function createPeriod(
  start: CalendarTime,
  endProperty: CalendarProperty | undefined,
  zones: CalendarZones,
): EventPeriod {
  const duration =
    endProperty && !/^[+-]?P/i.test(endProperty.value)
      ? measureDuration(start, endProperty, zones)
      : parseDuration(endProperty?.value.toUpperCase() ?? 'PT0S');
  const days = duration.days + Math.round(duration.milliseconds / DAY_MS);
  assertMaxCount('duration in days', days, MAX_EVENT_DURATION_DAYS);
  return {
    start,
    duration: start.isDate ? { days: Math.max(1, days), milliseconds: 0 } : duration,
  };
}

export function parseEventPeriod(component: EventComponent, zones: CalendarZones): EventPeriod {
  const findProperty = (...names: string[]): CalendarProperty | undefined =>
    names.flatMap((name) => listProperties(component, name))[0];
  const startProperty = findProperty('DTSTART', 'RECURRENCE-ID');
  if (!startProperty) throw new Error('VEVENT has no DTSTART');
  const start = parseCalendarTime(startProperty, zones);
  // Systems write the year 0, 1 or 9999 for an event whose date is not set.
  if (start.wallClock.year < 1000 || start.wallClock.year > 3000) {
    throw new Error(`DTSTART must be in the years 1000 to 3000, got "${startProperty.value}"`);
  }
  const isOutlookAllDay = /^true$/i.test(getValue(component, 'X-MICROSOFT-CDO-ALLDAYEVENT') ?? '');
  const endProperty = findProperty('DTEND', 'DURATION');
  return createPeriod(isOutlookAllDay ? convertToDate(start, zones) : start, endProperty, zones);
}

export function getEndMs({ start, duration: { days, milliseconds } }: EventPeriod): number {
  return start.zone(start.wallClock.add({ days })) + milliseconds;
}
