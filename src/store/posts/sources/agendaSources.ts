import { getEventState, MAX_PAGE_SIZE } from '@quadwire/contract';

import { isEventPost } from '../../../utils/eventDays';
import { defineListSource, type ListSource } from '../listSource';
import { compareByEventStart } from '../postOrders';

export type AgendaFilter = 'all' | 'going';

/** Bounds the events that are loaded ahead of the reader and saved for reading offline. */
export const maxPrefetchedEventCount = 250;

function createAgendaSource(name: string, isAttendingOnly: boolean): ListSource {
  return defineListSource(name, () => ({
    path: '/events',
    params: { limit: String(MAX_PAGE_SIZE), isAttending: isAttendingOnly ? 'true' : undefined },
    includesPost: (post, { nowMs }) =>
      isEventPost(post) &&
      getEventState(post, nowMs) !== 'past' &&
      (post.isAttending || !isAttendingOnly),
    order: compareByEventStart,
    maxSavedLength: maxPrefetchedEventCount,
  }))();
}

/** The events that have not ended, by start. */
export const agendaSources: Record<AgendaFilter, ListSource> = {
  all: createAgendaSource('agenda', false),
  going: createAgendaSource('going', true),
};
