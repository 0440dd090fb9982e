import { addHours, addMinutes, format } from 'date-fns';
import { expect, test } from 'vitest';

import { getEventFields } from '../seed/event-fields';
import { SEED_POSTS } from '../seed/posts';

test('at any time of day, sample events start at usual hours and two stay on for hours', () => {
  for (let minute = 0; minute < 24 * 60; minute += 7) {
    const now = addMinutes(new Date(2027, 0, 8), minute);
    const events = SEED_POSTS.flatMap(({ event }) => (event ? getEventFields(event, now) : []));
    for (const { eventStart } of events) {
      expect(format(eventStart, 'HH:mm')).toMatch(/^(05:30|(09|1\d|2[01]):(00|15|30|45))$/);
    }
    const ongoingEvents = events.filter(
      ({ eventStart, eventEnd }) => eventStart <= now && eventEnd > addHours(now, 5),
    );
    expect(ongoingEvents.length).toBeGreaterThanOrEqual(2);
  }
});
