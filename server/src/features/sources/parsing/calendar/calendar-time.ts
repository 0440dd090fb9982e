import { Temporal } from 'temporal-polyfill';

import type { CalendarProperty } from './components';
import { createNamedZone, type CalendarZones, type TimeZone } from './time-zones';

/** A DATE or DATE-TIME value. A date is its midnight in the community's zone. */
export interface CalendarTime {
  wallClock: Temporal.PlainDateTime;
  zone: TimeZone;
  isDate: boolean;
}

/** The form of RFC 5545, and the separators and offsets of ISO 8601 that some exporters add. */
const TIME_PATTERN = /^(\d{4}-?\d\d-?\d\d)(T\d\d:?\d\d(?::?\d\d(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** A floating time is in `floatingZone`, by default the community's. */
export function parseCalendarTime(
  { name, parameters, value }: CalendarProperty,
  zones: CalendarZones,
  floatingZone?: TimeZone,
): CalendarTime {
  const [, date = '', time = '', offset] = TIME_PATTERN.exec(value.toUpperCase()) ?? [];
  let wallClock: Temporal.PlainDateTime;
  try {
    wallClock = Temporal.PlainDateTime.from(date + time);
  } catch {
    throw new Error(`${name} must be an existing date or time, got "${value}"`);
  }
  if (time === '') return createDate(wallClock, zones);
  const zone = offset
    ? createNamedZone(offset.replace('Z', 'UTC'))
    : parameters.tzid
      ? zones.resolveZone(parameters.tzid)
      : (floatingZone ?? createNamedZone(zones.communityZoneName));
  return { wallClock, zone, isDate: false };
}

export function createDate(wallClock: Temporal.PlainDateTime, zones: CalendarZones): CalendarTime {
  const zone = createNamedZone(zones.communityZoneName);
  return { wallClock: wallClock.withPlainTime(), zone, isDate: true };
}

export function getEpochMs({ wallClock, zone }: CalendarTime): number {
  return zone(wallClock);
}

/**
 * Returns the date that `time` stands for in an all-day event. Exporters write it as the start or
 * end of that date in any zone, or as the local midnight converted to UTC.
 */
export function convertToDate(time: CalendarTime, zones: CalendarZones): CalendarTime {
  if (/T(00:00:00|23:59:\d\d)$/.test(time.wallClock.toString())) {
    return createDate(time.wallClock, zones);
  }
  const instant = Temporal.Instant.fromEpochMilliseconds(getEpochMs(time));
  return createDate(instant.toZonedDateTimeISO(zones.communityZoneName).toPlainDateTime(), zones);
}

/** Reads a time that refers to an occurrence of the series that begins at `seriesStart`. */
export function parseSeriesTime(
  property: CalendarProperty,
  seriesStart: CalendarTime,
  zones: CalendarZones,
): CalendarTime {
  const time = parseCalendarTime(property, zones, seriesStart.zone);
  return seriesStart.isDate ? convertToDate(time, zones) : time;
}
