import { TZDateMini, tzOffset } from '@date-fns/tz';
import type { EventTime } from '@quadwire/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import { formatDateTime, formatTime, formatWeekdayDate, type DateInput } from './dateFormat';
import { getEventDays } from './eventDays';

const relativeDayNames = ['today', 'tomorrow'] as const;

/** "Today" or "Tomorrow"; undefined for any other day. */
function getRelativeDayName(date: DateInput, nowMs: number): string | undefined {
  const name = relativeDayNames[differenceInCalendarDays(date, nowMs)];
  return name && i18n.t(`events.days.${name}`);
}

function formatEventDay(date: DateInput, nowMs: number): string {
  return getRelativeDayName(date, nowMs) ?? formatWeekdayDate(date, nowMs);
}

/** "Today · Fri 8 Jan" or "Mon 11 Jan" */
export function formatDayHeading(date: DateInput, nowMs: number): string {
  return [getRelativeDayName(date, nowMs), formatWeekdayDate(date, nowMs)]
    .filter(Boolean)
    .join(' · ');
}

/** "Today, 19:30" or "Fri 15 Jan, 19:30" */
export function formatEventDateTime(date: DateInput, nowMs: number): string {
  return `${formatEventDay(date, nowMs)}, ${formatTime(date)}`;
}

function formatRange(
  start: Date,
  end: Date | null,
  formatFullTime: (date: Date) => string,
): string {
  if (end === null) return formatFullTime(start);
  // An `end` at midnight belongs to the day of `start`, unless that would give "00:00 – 00:00".
  const isOneDay = isSameDay(start, end.getTime() - 1) && formatTime(start) !== formatTime(end);
  return `${formatFullTime(start)} – ${isOneDay ? formatTime(end) : formatFullTime(end)}`;
}

/** "Today, 19:30 – 23:00", "Tomorrow, all day" or "Mon 11 Jan – Wed 13 Jan" */
export function formatEventRange(
  event: EventTime,
  nowMs: number,
  campusTimeZone: string | null,
): string {
  const { eventStart, eventEnd, isAllDay } = event;
  if (!isAllDay) {
    const end = eventEnd === null ? null : new Date(eventEnd);
    return formatRange(new Date(eventStart), end, (date) => formatEventDateTime(date, nowMs));
  }
  const { firstDayMs, lastDayMs } = getEventDays(event, campusTimeZone);
  const day = formatEventDay(firstDayMs, nowMs);
  return lastDayMs > firstDayMs
    ? `${day} – ${formatEventDay(lastDayMs, nowMs)}`
    : i18n.t('events.allDayOn', { day });
}

/** The start of an event, or the dates of an all-day one. */
export function formatEventStart(
  event: EventTime,
  nowMs: number,
  campusTimeZone: string | null,
): string {
  return event.isAllDay
    ? formatEventRange(event, nowMs, campusTimeZone)
    : formatEventDateTime(event.eventStart, nowMs);
}

/** "Sat 9 Jan, 00:00 – 02:00 on campus"; null if the device's clock shows the same times. */
export function formatCampusRange(
  { eventStart, eventEnd, isAllDay }: EventTime,
  campusTimeZone: string | null,
): string | null {
  if (isAllDay || campusTimeZone === null) return null;
  // The offset of a zone that the engine does not know is NaN, which gives false.
  const hasOtherOffset = [new Date(eventStart), new Date(eventEnd ?? eventStart)].some(
    (date) => Math.abs(tzOffset(campusTimeZone, date) + date.getTimezoneOffset()) > 0,
  );
  if (!hasOtherOffset) return null;
  const end = eventEnd === null ? null : new TZDateMini(eventEnd, campusTimeZone);
  const range = formatRange(new TZDateMini(eventStart, campusTimeZone), end, formatDateTime);
  return i18n.t('events.campusTime', { range });
}

/** "America/New York (GMT-5)", with the offset at `date`. */
export function formatDeviceTimeZone(date: DateInput): string {
  const name = getCalendars()[0].timeZone?.replaceAll('_', ' ');
  const offset = format(date, 'O');
  return name ? `${name} (${offset})` : offset;
}
