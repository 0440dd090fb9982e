import { getEffectiveEventEndMs } from '@quadwire/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { fetchAllIds, getIds, getTimeHoursAgo, insertBlock, setUpCommunity } from './list-helpers';

const community = setUpCommunity();

const insertEvent = (eventStart, eventEnd = null, author = community.author) =>
  insertPost(community, author, { category: 'event', eventStart, eventEnd });

const insertAttendance = ({ id: postId }, { id: userId }) =>
  community.database.insertInto('attendances').values({ postId, userId }).execute();

const fetchEventIds = (query) => fetchAllIds(community, community.reader, '/events', query);

test('without a range, every event that has not ended is listed', async () => {
  const expectedEvents = [
    await insertEvent(getTimeHoursAgo(900), getTimeHoursAgo(-1)),
    await insertEvent(getTimeHoursAgo(23)),
    await insertEvent(getTimeHoursAgo(-1)),
    await insertEvent(getTimeHoursAgo(-3 * 366 * 24)),
  ];
  await insertEvent(getTimeHoursAgo(25));
  await insertEvent(getTimeHoursAgo(2), getTimeHoursAgo(1));

  expect(await fetchEventIds({ limit: 1 })).toEqual(getIds(expectedEvents));
});

test("isAttending lists the caller's own listed events", async () => {
  const blockedMember = await createMember(community);
  const eventStart = getTimeHoursAgo(-1);
  const [ownEvent, otherEvent, ...unlistedEvents] = await Promise.all([
    insertEvent(eventStart),
    insertEvent(eventStart),
    insertEvent(eventStart, null, blockedMember),
    insertPost(community, community.author, { category: 'event', eventStart, status: 'hidden' }),
  ]);
  await insertBlock(community, community.reader, blockedMember);
  await insertAttendance(otherEvent, community.author);
  for (const event of [ownEvent, ...unlistedEvents])
    await insertAttendance(event, community.reader);

  expect(await fetchEventIds({ isAttending: true })).toEqual([ownEvent.id]);
  expect(await fetchEventIds({ isAttending: false })).toHaveLength(2);
});

const eventPlans = fc.array(
  fc.record({
    startHour: fc.constantFrom(-900, -25, -24, -23, -1, 0, 1, 47, 48, 8000),
    durationHours: fc.constantFrom(null, 1, 24, 25, 26, 2000),
    isAttending: fc.boolean(),
  }),
  { maxLength: 25, size: 'max' },
);

test('the pages of a range hold each overlapping event once, by start', async () => {
  const formatHour = (hour) => new Date(Date.UTC(2031, 4, 10, hour)).toISOString();
  const checkRange = async (plans, rangeHours, limit) => {
    await community.database.deleteFrom('posts').execute();
    const [from, to] = [0, rangeHours].map(formatHour);
    const events = await Promise.all(
      plans.map(async ({ startHour, durationHours, isAttending }) => {
        const eventStart = formatHour(startHour);
        const eventEnd = durationHours && formatHour(startHour + durationHours);
        const post = await insertEvent(eventStart, eventEnd);
        if (isAttending) await insertAttendance(post, community.reader);
        return { id: post.id, eventStart, eventEnd, isAttending };
      }),
    );
    const expectedEvents = events
      .filter((event) => event.eventStart < to && getEffectiveEventEndMs(event) > Date.parse(from))
      .sort((left, right) => (left.eventStart + left.id > right.eventStart + right.id ? 1 : -1));

    expect(await fetchEventIds({ from, to, limit })).toEqual(getIds(expectedEvents));
    expect(await fetchEventIds({ from, to, limit, isAttending: true })).toEqual(
      getIds(expectedEvents.filter(({ isAttending }) => isAttending)),
    );
  };
  const limits = fc.integer({ min: 1, max: 5 });
  await fc.assert(fc.asyncProperty(eventPlans, fc.constantFrom(1, 48, 8784), limits, checkRange), {
    seed: 20_270_108,
    numRuns: 20,
  });
});
