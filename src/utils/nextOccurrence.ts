import type { EventPeriod } from '@quadwire/contract';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';

/** The same local times a week later, or as many weeks later as it takes to be after `nowMs`. */
export function getNextOccurrence(
  { eventStart, eventEnd }: EventPeriod,
  nowMs: number,
): EventPeriod {
  const weekCount = Math.max(0, differenceInWeeks(nowMs, eventStart)) + 1;
  const shiftTime = (time: string): string => addWeeks(time, weekCount).toISOString();
  return { eventStart: shiftTime(eventStart), eventEnd: eventEnd && shiftTime(eventEnd) };
}
