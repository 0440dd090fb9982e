import { addDays, addHours, max, parse } from 'date-fns';

import type { SeedPost } from './seed-post';

interface EventFields {
  eventStart: Date;
  eventEnd: Date | null;
  eventLocation: string;
}

/** Resolves a seed event's relative start against `now`, in the machine's time zone. */
export function getEventFields(
  { start, durationHours, location }: NonNullable<SeedPost['event']>,
  now: Date,
): EventFields {
  const resolveTime = (time: string, dayOffset: number): Date =>
    parse(time, 'HH:mm', addDays(now, dayOffset));
  const resolveRecentTime = (time: string): Date =>
    resolveTime(time, resolveTime(time, 0) <= now ? 0 : -1);
  const eventStart =
    'recentTimes' in start
      ? max(start.recentTimes.map(resolveRecentTime))
      : resolveTime(start.time, start.dayOffset);
  return {
    eventStart,
    eventEnd: durationHours ? addHours(eventStart, durationHours) : null,
    eventLocation: location,
  };
}
