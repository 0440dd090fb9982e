export const EVENT_STATES = ['upcoming', 'ongoing', 'past'] as const;
export type EventState = (typeof EVENT_STATES)[number];

/** Duration of an event that has no end. */
export const DEFAULT_EVENT_DURATION_HOURS = 24;

export interface EventPeriod {
  eventStart: string;
  eventEnd: string | null;
}

/** Returns the last instant at which the event is ongoing, in epoch milliseconds. */
export function getEffectiveEventEndMs({ eventStart, eventEnd }: EventPeriod): number {
  return eventEnd === null
    ? Date.parse(eventStart) + DEFAULT_EVENT_DURATION_HOURS * 3_600_000
    : Date.parse(eventEnd);
}

export function getEventState(period: EventPeriod, nowMs: number): EventState {
  if (nowMs < Date.parse(period.eventStart)) return 'upcoming';
  return nowMs <= getEffectiveEventEndMs(period) ? 'ongoing' : 'past';
}
