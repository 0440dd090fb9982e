import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';

// Every function formats in the device's time zone.

export type DateInput = string | number | Date;

const maxRelativeAgeMs = 30 * millisecondsInDay;
const relativeUnits = [
  { name: 'days', durationMs: millisecondsInDay },
  { name: 'hours', durationMs: millisecondsInHour },
  { name: 'minutes', durationMs: millisecondsInMinute },
] as const;

/** Cached, because `getCalendars` is a synchronous native call. */
let is24HourClock: boolean | undefined;

/** Has the device's 12- or 24-hour setting read again. */
export function resetTimePattern(): void {
  is24HourClock = undefined;
}

export function uses24HourClock(): boolean {
  is24HourClock ??= getCalendars()[0].uses24hourClock !== false;
  return is24HourClock;
}

/** "19:30" or "7:30 PM" */
export function formatTime(date: DateInput): string {
  return format(date, uses24HourClock() ? 'HH:mm' : 'h:mm\u00A0a');
}

/** "15 Jan", with the year unless it is the current one. */
export function formatDate(date: DateInput, nowMs: number): string {
  return format(date, isSameYear(date, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "Fri 15 Jan" */
export function formatWeekdayDate(date: DateInput, nowMs: number): string {
  return `${format(date, 'EEE')} ${formatDate(date, nowMs)}`;
}

/** "Fri 15 Jan, 19:30" */
export function formatDateTime(date: DateInput, nowMs = Date.now()): string {
  return `${formatWeekdayDate(date, nowMs)}, ${formatTime(date)}`;
}

/** "3h", or "3 hours ago" in the long style; the date after 30 days. A future time reads "now". */
export function formatRelativeTime(
  date: DateInput,
  nowMs: number,
  style: 'short' | 'long' = 'short',
): string {
  const ageMs = nowMs - new Date(date).getTime();
  if (ageMs >= maxRelativeAgeMs) return formatDate(date, nowMs);
  const unit = relativeUnits.find(({ durationMs }) => ageMs >= durationMs);
  return unit
    ? i18n.t(`feed.age.${style}.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) })
    : i18n.t(`feed.age.${style}.now`);
}
