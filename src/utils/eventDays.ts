import { tzOffset } from '@date-fns/tz';
import type { EventPeriod, EventTime, Post } from '@quadwire/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

export type EventPost = Post & EventPeriod;

/** The first and last day of an event, each as its start in the device's time zone. */
interface EventDays {
  firstDayMs: number;
  lastDayMs: number;
}

/**
 * Gives a midnight its date in any zone from UTC-10 to UTC+13:45. It applies if the campus zone is
 * unset, or unknown to the JavaScript engine.
 */
const assumedOffsetMinutes = 13 * 60 + 45;

export function isEventPost(post: Post | undefined): post is EventPost {
  return post !== undefined && post.eventStart !== null;
}

/** Returns the start, on the device, of the date that begins on campus at `midnight`. */
function getCampusDayMs(midnight: string, campusTimeZone: string | null): number {
  const offsetMinutes = campusTimeZone ? tzOffset(campusTimeZone, new Date(midnight)) : NaN;
  const date = addMinutes(
    midnight,
    Number.isNaN(offsetMinutes) ? assumedOffsetMinutes : offsetMinutes,
  );
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

/** An all-day event has the same dates in every zone. An event without an end has one day. */
export function getEventDays(event: EventTime, campusTimeZone: string | null): EventDays {
  const getLocalMs = (time: string): number =>
    event.isAllDay ? getCampusDayMs(time, campusTimeZone) : Date.parse(time);
  const startMs = getLocalMs(event.eventStart);
  const lastMs = event.eventEnd === null ? startMs : getLocalMs(event.eventEnd) - 1;
  return { firstDayMs: startOfDay(startMs).getTime(), lastDayMs: startOfDay(lastMs).getTime() };
}
