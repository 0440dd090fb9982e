import { EVENT_STATES, getEventState } from '@quadwire/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { eventStateLists } from '../../src/features/feed/event-lists';
import { insertPost } from '../support/factories';
import { fetchAllIds, getIds, getTimeHoursAgo, HOUR_MS, setUpCommunity } from './list-helpers';

const DAY_MS = 24 * HOUR_MS;

const community = setUpCommunity();

const insertEvent = (eventStart, eventEnd = null, columns = {}) =>
  insertPost(community, community.author, { category: 'event', eventStart, eventEnd, ...columns });

test('each filter shows its event', async () => {
  const events = {
    upcoming: await insertEvent(getTimeHoursAgo(-24)),
    ongoing: await insertEvent(getTimeHoursAgo(1), getTimeHoursAgo(-2)),
    past: await insertEvent(getTimeHoursAgo(30 * 24)),
  };

  for (const eventState of EVENT_STATES) {
    const query = { feed: 'event', eventState };
    expect(await fetchAllIds(community, community.reader, '/posts', query)).toEqual([
      events[eventState].id,
    ]);
  }
});

async function listAllIds(client, eventState, limit, after = null) {
  const page = await eventStateLists[eventState](client, {
    viewerId: community.reader.id,
    limit,
    after,
  });
  const laterIds = page.hasMore
    ? await listAllIds(client, eventState, limit, page.lastPosition)
    : [];
  return [...getIds(JSON.parse(`[${page.itemsJson}]`)), ...laterIds];
}

const eventOffsets = fc.record({
  ageMs: fc.oneof(fc.constantFrom(0, 30 * DAY_MS, 30 * DAY_MS + 1), fc.nat(60 * DAY_MS)),
  startMs: fc.constantFrom(-DAY_MS - 1, -DAY_MS, -HOUR_MS - 1, -HOUR_MS, -1, 0, 1, DAY_MS),
  durationMs: fc.constantFrom(null, 1, HOUR_MS, DAY_MS + 1, 90 * DAY_MS),
});

test('filters agree with getEventState to the millisecond, on every page', async ({
  onTestFinished,
}) => {
  // An open transaction holds now() constant.
  const client = await community.services.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  const nowMs = (await client.query('select now()::timestamptz(3)')).rows[0].now.getTime();
  const formatTime = (offsetMs) => new Date(nowMs + offsetMs).toISOString();

  const checkFilters = async (offsets, limit) => {
    await community.database.deleteFrom('posts').execute();
    const events = await Promise.all(
      offsets.map(async ({ ageMs, startMs, durationMs }) => {
        const eventStart = formatTime(startMs);
        const eventEnd = durationMs && formatTime(startMs + durationMs);
        const { id } = await insertEvent(eventStart, eventEnd, { createdAt: formatTime(-ageMs) });
        return { id, ageMs, eventStart, eventEnd };
      }),
    );
    events.sort((left, right) => left.ageMs - right.ageMs || (right.id > left.id ? 1 : -1));

    for (const eventState of EVENT_STATES) {
      const expectedEvents = events.filter((event) => getEventState(event, nowMs) === eventState);
      expect(await listAllIds(client, eventState, limit)).toEqual(getIds(expectedEvents));
    }
  };
  const offsetLists = fc.array(eventOffsets, { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(offsetLists, fc.integer({ min: 1, max: 5 }), checkFilters), {
    seed: 20_270_107,
    numRuns: 20,
  });
});

test('a range lists the events that overlap it by start, whenever they were posted', async () => {
  const getHour = (hour) => new Date(Date.UTC(2031, 4, 10, hour));
  const expectedEvents = [
    await insertEvent(getHour(-500), getHour(500), { createdAt: getTimeHoursAgo(5000) }),
    await insertEvent(getHour(-23)),
    await insertEvent(getHour(0), getHour(1)),
    await insertEvent(getHour(9), getHour(10)),
    await insertEvent(getHour(23), getHour(30)),
  ];
  await insertEvent(getHour(-24));
  await insertEvent(getHour(-2), getHour(0));
  await insertEvent(getHour(24));
  await insertEvent(getHour(12), null, { status: 'hidden' });

  const query = { from: getHour(0).toISOString(), to: getHour(24).toISOString(), limit: 2 };

  expect(await fetchAllIds(community, community.reader, '/events', query)).toEqual(
    getIds(expectedEvents),
  );
});

test.each([
  ['from=2031-05-10T00:00Z&to=2032-05-10T00:00Z', 200],
  ['from=2031-05-10T00:00Z&to=2032-05-10T00:01Z', 400],
  ['from=2031-05-10T00:00Z&to=2031-05-10T00:00Z', 400],
  ['from=2031-02-31T00:00Z&to=2031-03-04T00:00Z', 400],
  ['from=2031-05-10T00:00Z', 400],
  ['to=2031-05-10T00:00Z', 400],
  ['isAttending=maybe', 400],
])('the range %s gives %i', async (query, expectedStatus) => {
  const { status } = await community.sendRequest(community.reader, 'GET', `/events?${query}`);

  expect(status).toBe(expectedStatus);
});
