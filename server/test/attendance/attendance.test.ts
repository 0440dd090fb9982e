import { MAX_ATTENDANCE_ACTIONS_PER_MINUTE } from '@quadwire/contract';
import { beforeEach, expect, test } from 'vitest';

import { fetchAllIds, fetchPage, getTimeHoursAgo, setUpCommunity } from '../feed/list-helpers';
import { createMembers, insertPost } from '../support/factories';
import { waitForBlockedQuery } from '../support/locks';
import { ageRateLimits } from '../support/rate-limits';

const community = setUpCommunity();
let event;

beforeEach(async () => {
  const columns = { category: 'event', eventStart: getTimeHoursAgo(-24) };
  event = await insertPost(community, community.author, columns);
});

const sendAttendance = (method, member = community.reader) =>
  community.sendRequest(member, method, `/posts/${event.id}/attendance`);

const fetchEvent = (member) => fetchPage(community, member, `/posts/${event.id}`);

const updateEvent = (columns, database = community.database) =>
  database.updateTable('posts').set(columns).where('id', '=', event.id).execute();

test('both methods are idempotent', async () => {
  const states = [];
  for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE'])
    states.push((await sendAttendance(method)).body);

  const attending = { attendeeCount: 1, isAttending: true };
  const absent = { attendeeCount: 0, isAttending: false };
  expect(states).toEqual([attending, attending, absent, absent]);
});

test('20 concurrent attendees each count once, and the author sees only the count', async () => {
  const expectedPost = { ...(await fetchEvent(community.author)), attendeeCount: 20 };
  const members = await createMembers(community, 20);

  await Promise.all([...members, ...members].map((member) => sendAttendance('PUT', member)));

  expect(await fetchEvent(community.author)).toEqual(expectedPost);
  expect(await fetchEvent(members[0])).toEqual({ ...expectedPost, isAttending: true });
});

test("attendance does not change Home's order", async () => {
  await updateEvent({ createdAt: getTimeHoursAgo(1.1) });
  const news = await insertPost(community, community.author, { createdAt: getTimeHoursAgo(1) });

  await sendAttendance('PUT');

  expect(await fetchAllIds(community, community.reader, '/posts')).toEqual([news.id, event.id]);
});

test('an ongoing event without an end accepts attendance for 24 hours', async () => {
  await updateEvent({ eventStart: getTimeHoursAgo(23.9) });

  expect((await sendAttendance('PUT')).body).toEqual({ attendeeCount: 1, isAttending: true });
});

test.each([
  ['not_an_event', { category: 'news', eventStart: null }],
  ['event_past', { eventStart: getTimeHoursAgo(24.1) }],
  ['event_past', { eventStart: getTimeHoursAgo(2), eventEnd: getTimeHoursAgo(1) }],
  ['event_cancelled', { cancelledAt: new Date() }],
])('PUT is rejected with %s, and DELETE still works', async (reason, columns) => {
  await sendAttendance('PUT');
  await updateEvent(columns);

  expect(await sendAttendance('PUT', community.author)).toMatchObject({
    status: 409,
    body: { reason },
  });
  expect((await sendAttendance('DELETE')).body).toEqual({ attendeeCount: 0, isAttending: false });
});

test('a PUT that waits for a concurrent cancellation is rejected', async () => {
  let response;
  await community.database.transaction().execute(async (transaction) => {
    await updateEvent({ cancelledAt: new Date() }, transaction);
    response = sendAttendance('PUT');
    await waitForBlockedQuery(transaction);
  });

  expect((await response).body.reason).toBe('event_cancelled');
  expect((await fetchEvent(community.reader)).attendeeCount).toBe(0);
});

test('the rate limit is separate from that of likes, and ends after a minute', async () => {
  await Promise.all(
    Array.from({ length: MAX_ATTENDANCE_ACTIONS_PER_MINUTE }, () => sendAttendance('DELETE')),
  );

  const { status, body } = await sendAttendance('PUT');

  expect([status, body.message]).toEqual([429, expect.stringContaining('30 times a minute')]);
  expect((await fetchEvent(community.reader)).attendeeCount).toBe(0);
  const likePath = `/posts/${event.id}/like`;
  expect((await community.sendRequest(community.reader, 'PUT', likePath)).status).toBe(200);
  await ageRateLimits(community, 60);
  expect((await sendAttendance('PUT')).status).toBe(200);
});

test("the export lists the member's own attendance, and account deletion removes it", async () => {
  await sendAttendance('PUT');

  expect((await fetchPage(community, community.reader, '/me/export')).attendances).toEqual([
    { postId: event.id, postTitle: event.title, createdAt: expect.any(String) },
  ]);
  expect((await fetchPage(community, community.author, '/me/export')).attendances).toEqual([]);

  await community.sendRequest(community.reader, 'DELETE', '/me');

  await expect
    .poll(async () => (await fetchEvent(community.author)).attendeeCount, { timeout: 50_000 })
    .toBe(0);
});
