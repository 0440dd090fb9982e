import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { skipRetryDelays, skipStartDelays, waitForJobRetry, waitForJobs } from '../support/jobs';
import { EVENT, setUpAttendedEvent } from './support';

const context = setUpAttendedEvent();
const { listActivity, listPushes, sendAsAuthor, moderatePost } = context;
const NEW_TIME = { eventStart: '2099-06-07T18:00:00.000Z', eventEnd: null };

async function editEvent(patch) {
  const { status, body } = await sendAsAuthor('PATCH', '', patch);
  expect(status).toBe(200);
  return body;
}

async function moveEvent(...locations) {
  for (const eventLocation of locations) {
    await editEvent({ eventLocation });
    await waitForJobs(context.testServer);
  }
}

const skipThrottle = () => skipStartDelays(context.testServer, 'dispatch-notification');

test('a new place reaches those going, but not the author or anyone else', async () => {
  const otherMember = await context.createDeviceOwner();
  const post = await editEvent({ eventLocation: 'Great Hall' });

  expect(post.previousEvent).toEqual({ time: null, location: 'Union Hall' });
  expect(await listActivity()).toMatchObject([
    {
      kind: 'event_changed',
      postId: post.id,
      postTitle: 'Winter jazz night',
      isRead: false,
      event: { ...EVENT, eventLocation: 'Great Hall' },
      previousEvent: EVENT,
    },
  ]);
  expect(listPushes()).toMatchObject([
    {
      title: 'Winter jazz night',
      message: 'New place: Great Hall (was Union Hall)',
      collapse_id: `event_changed:${post.id}`,
      data: { body: { kind: 'event_changed', postId: post.id } },
    },
  ]);
  for (const member of [context.author, otherMember]) {
    expect([...(await listActivity(member)), ...listPushes(member)]).toEqual([]);
  }
});

test.each([
  ['Asia/Tokyo', /^New time: Mon,? 8 Jun, 03:00 \(was Sun,? 7 Jun, 04:00\s?–\s?07:00\)$/],
  [undefined, /^New time: Sun,? 7 Jun, 19:00 BST \(was Sat,? 6 Jun, 20:00\s?–\s?23:00 BST\)$/],
  ['Not/A_Zone', /19:00 BST/],
])('the push gives a new time for a device in the zone %s', async (timeZone, expectedText) => {
  const { testServer, attendee } = context;
  const device = { token: attendee.pushToken, platform: 'ios', timeZone };
  expect((await testServer.sendRequest(attendee, 'PUT', '/me/push-token', device)).status).toBe(
    204,
  );
  await editEvent(NEW_TIME);
  await waitForJobs(testServer);
  expect(listPushes()).toMatchObject([{ message: expect.stringMatching(expectedText) }]);
});

test('detail keeps the previous time through a later change of place or wording', async () => {
  await editEvent(NEW_TIME);
  await editEvent({ eventLocation: 'Great Hall' });
  const { eventLocation: location, ...time } = EVENT;
  expect((await editEvent({ title: 'Jazz night' })).previousEvent).toEqual({ time, location });
});

test('a change of wording, or of an event that has ended, tells nobody', async () => {
  const post = await editEvent({ title: 'CANCELLED: jazz', eventLocation: 'union hall.' });
  expect(post.previousEvent).toBeNull();
  await sql`update posts set event_start = now() - interval '2 days', event_end = null
    where id = ${post.id}`.execute(context.testServer.database);
  await editEvent({ eventLocation: 'Great Hall' });
  expect(await listActivity()).toEqual([]);
});

test('after two changes, further ones wait and arrive as one', async () => {
  await moveEvent('Room 1', 'Room 2', 'Room 3', 'Room 4', 'Room 5');
  expect(await listActivity()).toHaveLength(2);
  await skipThrottle();
  expect(await listActivity()).toHaveLength(3);
  expect(listPushes().map(({ message }) => message)).toEqual([
    'New place: Room 1 (was Union Hall)',
    'New place: Room 2 (was Room 1)',
    'New place: Room 5 (was Room 2)',
  ]);

  await moveEvent('Room 6');
  const { rows } = await sql`
    select round(extract(epoch from start_after - created_on) / 60)::integer as minutes
    from pgboss.job where name = 'dispatch-notification'`.execute(context.testServer.database);
  expect(rows).toEqual([{ minutes: 8 }]);
});

test('a push that is retried never replaces that of a later change', async () => {
  const { testServer, gateway, attendee } = context;
  gateway.tokenErrors.set(attendee.pushToken, 'ServiceUnavailable');
  for (const [index, eventLocation] of ['Room 1', 'Room 2'].entries()) {
    await editEvent({ eventLocation });
    await waitForJobRetry(testServer, index + 1);
  }
  gateway.tokenErrors.clear();
  await skipRetryDelays(testServer);
  expect(await listActivity()).toHaveLength(2);
  expect(listPushes()).toMatchObject([{ message: 'New place: Room 2 (was Room 1)' }]);
});

test('a push is not retried once its event is deleted', async () => {
  const { testServer, gateway, attendee } = context;
  gateway.tokenErrors.set(attendee.pushToken, 'ServiceUnavailable');
  await editEvent({ eventLocation: 'Room 1' });
  await waitForJobRetry(testServer);
  await sendAsAuthor('DELETE', '');
  gateway.tokenErrors.clear();
  await skipRetryDelays(testServer);
  await waitForJobs(testServer);
  expect(listPushes()).toMatchObject([{ message: 'An event you were going to was removed' }]);
});

test('after any edits, the notifications lead without a gap to the current place', async () => {
  const steps = fc.sample(fc.constantFrom('Union Hall', 'Room 1', 'Room 2', null, 'skip'), {
    numRuns: 40,
    seed: 15,
  });
  for (const step of steps) {
    await (step === 'skip' ? skipThrottle() : editEvent({ eventLocation: step }));
    if (step === 'skip') await waitForJobs(context.testServer);
  }
  await skipThrottle();

  const notifications = await listActivity();
  expect(notifications.length).toBeGreaterThan(2);
  let knownLocation = EVENT.eventLocation;
  for (const { event, previousEvent } of notifications) {
    expect(previousEvent.eventLocation).toBe(knownLocation);
    expect(event.eventLocation).not.toBe(knownLocation);
    knownLocation = event.eventLocation;
  }
  expect(knownLocation).toBe(steps.findLast((step) => step !== 'skip'));
});

test('an edit does not wait for its recipients to be recorded', async () => {
  const { database } = context.testServer;
  await database.transaction().execute(async (transaction) => {
    // The recipients and their devices are what grows with the number going.
    await sql`lock notification_recipients, push_tokens`.execute(transaction);
    await editEvent({ eventLocation: 'Great Hall' });
  });
  expect(await listActivity()).toHaveLength(1);
});

test('a place edited out of a hidden event is never shown, also after its restoration', async () => {
  await moderatePost('hide');
  await moveEvent('A private address', 'Great Hall');
  expect([...(await listActivity()), ...listPushes()]).toEqual([]);

  await moderatePost('restore');
  expect(await listActivity()).toMatchObject([
    { event: { eventLocation: 'Great Hall' }, previousEvent: { eventLocation: null } },
  ]);
  expect((await sendAsAuthor('GET', '')).body.previousEvent).toBeNull();
});
