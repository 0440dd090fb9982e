import type { AgendaDay } from './agendaDays';
import type { EventPost } from './eventDays';

/** One row of the Agenda's list. */
export type AgendaItem = { key: string; dayMs: number } & (
  | { type: 'heading' }
  | { type: 'event'; event: EventPost }
  | { type: 'disclosure'; events: EventPost[]; isExpanded: boolean }
);

/** A day's continuing events are one row, followed by their own rows if the day is expanded. */
export function listAgendaItems(days: AgendaDay[], expandedDays: number[]): AgendaItem[] {
  return days.flatMap(({ dayMs, events, continuingEvents }): AgendaItem[] => {
    const createEventItems = (posts: EventPost[]): AgendaItem[] =>
      posts.map((event) => ({ key: `${dayMs}:${event.id}`, dayMs, type: 'event', event }));
    const items: AgendaItem[] = [
      { key: `${dayMs}`, dayMs, type: 'heading' },
      ...createEventItems(events),
    ];
    if (continuingEvents.length === 0) return items;
    const isExpanded = expandedDays.includes(dayMs);
    return [
      ...items,
      {
        key: `${dayMs}:disclosure`,
        dayMs,
        type: 'disclosure',
        events: continuingEvents,
        isExpanded,
      },
      ...createEventItems(isExpanded ? continuingEvents : []),
    ];
  });
}
