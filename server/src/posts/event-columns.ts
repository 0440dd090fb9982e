import type { PostInput } from '@quadwire/contract';

type EventTimeColumns = Record<'eventStart' | 'eventEnd', Date | null>;

export function parseEventTimes({ eventStart, eventEnd }: PostInput): EventTimeColumns {
  return {
    eventStart: eventStart === null ? null : new Date(eventStart),
    eventEnd: eventEnd === null ? null : new Date(eventEnd),
  };
}
