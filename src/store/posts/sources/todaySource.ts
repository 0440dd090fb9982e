import { getEffectiveEventEndMs } from '@quadwire/contract';

import { defineListSource } from '../listSource';
import { compareByEventStart } from '../postOrders';

/** The events that overlap the range between the UTC timestamps `from` and `to`. */
export const createTodaySource = defineListSource('today', (from: string, to: string) => ({
  path: '/events',
  params: { from, to },
  includesPost: ({ eventStart, eventEnd }) =>
    eventStart !== null &&
    eventStart < to &&
    getEffectiveEventEndMs({ eventStart, eventEnd }) > Date.parse(from),
  order: compareByEventStart,
}));
