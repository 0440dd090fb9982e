import { getEventState } from '@quadwire/contract';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { getEventDays, type EventPost } from './eventDays';

export interface AgendaDay {
  /** The start of the day in the device's time zone. */
  dayMs: number;
  /** The events that begin on this day: all-day ones first, then by start. */
  events: EventPost[];
  /** The events that began on an earlier day and are still on. */
  continuingEvents: EventPost[];
}

export interface Agenda {
  nowMs: number;
  todayMs: number;
  /** The days on which something is on, from today. */
  days: AgendaDay[];
  /** The first day that may have events on a page that is not loaded; otherwise Infinity. */
  incompleteDayMs: number;
}

interface AgendaOptions {
  nowMs: number;
  campusTimeZone: string | null;
  hasNextPage: boolean;
}

/** `startOfDay` is needed because a day on which the clocks change may begin at 01:00. */
export function shiftDay(dayMs: number, dayCount: number): number {
  return startOfDay(addDays(dayMs, dayCount)).getTime();
}

export function listConsecutiveDays(firstDayMs: number, lastDayMs: number): number[] {
  const days = [];
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs = shiftDay(dayMs, 1)) days.push(dayMs);
  return days;
}

function compareWithinDay(event: EventPost, otherEvent: EventPost): number {
  return (
    Number(otherEvent.isAllDay) - Number(event.isAllDay) ||
    Date.parse(event.eventStart) - Date.parse(otherEvent.eventStart)
  );
}

/** Groups the events that have not ended by the device's days. */
export function buildAgenda(
  events: EventPost[],
  { nowMs, campusTimeZone, hasNextPage }: AgendaOptions,
): Agenda {
  const todayMs = startOfDay(nowMs).getTime();
  const spans = events
    .filter((event) => getEventState(event, nowMs) !== 'past')
    .sort(compareWithinDay)
    .map((event) => {
      const { firstDayMs, lastDayMs } = getEventDays(event, campusTimeZone);
      // A cancelled event is marked on its first day, and is not on during the following ones.
      return {
        event,
        firstDayMs,
        lastDayMs: event.isCancelled ? firstDayMs : Math.max(lastDayMs, todayMs),
      };
    });
  const incompleteDayMs = hasNextPage
    ? Math.max(todayMs, ...spans.map(({ firstDayMs }) => firstDayMs))
    : Infinity;

  // A long event opens at most a week of days, so that an exhibition does not fill a whole term.
  const openedDays = spans.flatMap(({ firstDayMs, lastDayMs }) => {
    const dayMs = Math.max(firstDayMs, todayMs);
    const weekEndMs = shiftDay(dayMs, daysInWeek - 1);
    return listConsecutiveDays(dayMs, Math.min(lastDayMs, weekEndMs, incompleteDayMs));
  });
  const days = [...new Set(openedDays)]
    .sort((dayMs, otherDayMs) => dayMs - otherDayMs)
    .map((dayMs) => ({
      dayMs,
      events: spans.filter(({ firstDayMs }) => firstDayMs === dayMs).map(({ event }) => event),
      continuingEvents: spans
        .filter(({ firstDayMs, lastDayMs }) => firstDayMs < dayMs && dayMs <= lastDayMs)
        .map(({ event }) => event),
    }));
  return { nowMs, todayMs, days, incompleteDayMs };
}
