import { describe, expect, test } from 'vitest';

import { getEventState, postInputSchema, postPatchSchema } from '../src';

const HOUR_MS = 3_600_000;
const post = { title: 'Winter jazz night', body: 'Three student bands, one long evening.' };
const event = { ...post, category: 'event', eventStart: '2999-01-15T19:30:00.000Z' };
const getTimeDaysAgo = (dayCount) => new Date(Date.now() - dayCount * 24 * HOUR_MS).toISOString();

describe('postInputSchema', () => {
  test.each([undefined, null])('category %s is extra', (category) => {
    expect(postInputSchema.validateSync({ ...post, category }).category).toBe('extra');
  });

  test('lengths count code points', () => {
    expect(postInputSchema.isValidSync({ ...post, title: '🎷'.repeat(120) })).toBe(true);
    expect(postInputSchema.isValidSync({ ...post, title: '🎷'.repeat(121) })).toBe(false);
    expect(postInputSchema.isValidSync({ ...post, title: '🎷'.repeat(4) })).toBe(false);
  });

  test('fields that do not apply are cleared', () => {
    const input = { ...event, category: 'news', eventLocation: 'Hall', imageAltText: 'A record' };
    expect(postInputSchema.validateSync(input)).toMatchObject({
      eventStart: null,
      eventLocation: null,
      imageAltText: null,
    });
  });

  test.each(['2999-01-15T20:30+01:00', '2999-01-15 20:30:00+0100'])(
    '%s is converted to UTC',
    (eventStart) => {
      const input = { ...event, eventStart };
      expect(postInputSchema.validateSync(input).eventStart).toBe(event.eventStart);
    },
  );

  test.each([
    [{ eventStart: null }, 'Choose when the event starts'],
    [{ eventStart: '2999-02-31T10:00:00Z' }, 'eventStart must be an existing ISO 8601 date'],
    [{ eventStart: '2999-01-15T19:30' }, 'with a zone'],
    [{ eventEnd: event.eventStart }, 'The end must be after the start'],
    [{ eventStart: getTimeDaysAgo(367) }, 'at most 1 year ago'],
    [{ title: 12345 }, 'title must be a string'],
    [{ body: `${post.body}\0` }, 'U+0000'],
  ])('rejects %j', (fields, expectedMessage) => {
    expect(() => postInputSchema.validateSync({ ...event, ...fields })).toThrow(expectedMessage);
  });

  test('the one-year limit admits a recent or unchanged start', () => {
    const eventStart = getTimeDaysAgo(400);
    const context = { storedEventStart: eventStart };
    expect(postInputSchema.isValidSync({ ...event, eventStart: getTimeDaysAgo(364) })).toBe(true);
    expect(postInputSchema.isValidSync({ ...event, eventStart }, { context })).toBe(true);
  });
});

test('a patch holds only the fields that were sent', () => {
  expect(postPatchSchema.validateSync({ title: post.title })).toEqual({ title: post.title });
  expect(postPatchSchema.validateSync({ category: null })).toEqual({ category: 'extra' });
});

test.each([
  [-1, null, 'upcoming'],
  [0, null, 'ongoing'],
  [24 * HOUR_MS, null, 'ongoing'],
  [24 * HOUR_MS + 1, null, 'past'],
  [HOUR_MS, '2999-01-15T20:30:00.000Z', 'ongoing'],
  [HOUR_MS + 1, '2999-01-15T20:30:00.000Z', 'past'],
])('%i ms after the start, an event with end %s is %s', (offsetMs, eventEnd, expectedState) => {
  const nowMs = Date.parse(event.eventStart) + offsetMs;
  expect(getEventState({ ...event, eventEnd }, nowMs)).toBe(expectedState);
});
