import { addDays, addHours, parse, startOfHour } from 'date-fns';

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
  const eventStart =
    'hourOffset' in start
      ? addHours(startOfHour(now), start.hourOffset)
      : parse(start.time, 'HH:mm', addDays(now, start.dayOffset));
  return {
    eventStart,
    eventEnd: durationHours ? addHours(eventStart, durationHours) : null,
    eventLocation: location,
  };
}
