import { getReminderTimeMs } from '@quadwire/contract';
import { addHours, addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { scheduleRemindersJob } from '../../src/features/events/reminders';
import { skipRetryDelays, skipStartDelays, waitForJobRetry } from '../support/jobs';
import { insertAttendedEvent } from '../support/notifications';
import { setUpAttendedEvent } from './support';

const context = setUpAttendedEvent();
const { listActivity, listPushes, sendAsAuthor, moderatePost } = context;

async function insertEvent(delayMinutes, columns = {}) {
  const { testServer, author, attendee } = context;
  context.post = await insertAttendedEvent(testServer, author, [attendee], delayMinutes, columns);
  return context.post;
}

const scheduleReminders = () => scheduleRemindersJob.run(context.testServer.services, {});
const skipToReminderTime = () => skipStartDelays(context.testServer, 'dispatch-notification');

const moveStart = (delayMinutes) =>
  sendAsAuthor('PATCH', '', { eventStart: addMinutes(Date.now(), delayMinutes).toISOString() });

async function listReminders() {
  return (await listActivity()).filter(({ kind }) => kind === 'event_reminder');
}

test('is scheduled for an hour before the start, and sent once', async () => {
  const { id: postId, eventStart } = await insertEvent(61.9);
  await Promise.all([scheduleReminders(), scheduleReminders()]);
  expect(await listReminders()).toEqual([]);
  const { rows } = await sql`
    select start_after from pgboss.job where name = 'dispatch-notification'`.execute(
    context.testServer.database,
  );
  expect(rows).toEqual([{ startAfter: addHours(eventStart, -1) }]);

  await skipToReminderTime();
  await scheduleReminders();
  expect(await listReminders()).toMatchObject([{ postId, event: { eventLocation: 'Union Hall' } }]);
  expect(listPushes()).toMatchObject([
    {
      message: expect.stringMatching(/^Starts in an hour, at \d\d:\d\d \w+ · Union Hall$/),
      expiration: Math.floor(eventStart.getTime() / 1000),
    },
  ]);
});

test('for an all-day event comes eight hours after midnight', async () => {
  const eventEnd = addHours(Date.now(), 16);
  await insertEvent(60, { isAllDay: true, eventEnd });
  const { id: postId } = await insertEvent(-8 * 60, { isAllDay: true, eventEnd });
  await scheduleReminders();
  expect(await listReminders()).toMatchObject([{ postId }]);
  expect(listPushes()).toMatchObject([{ message: 'On today · Union Hall' }]);
  expect(getReminderTimeMs({ eventStart: '2030-01-01T00:00Z', isAllDay: true })).toBe(
    Date.parse('2030-01-01T08:00Z'),
  );
});

test.each([
  ['early', 65, {}],
  ['late', 49, {}],
  ['for a cancelled event', 60, { cancelledAt: new Date() }],
  ['for a hidden event', 60, { status: 'hidden' }],
])('is not sent %s', async (_name, delayMinutes, columns) => {
  await insertEvent(delayMinutes, columns);
  await scheduleReminders();
  await skipToReminderTime();
  expect([...(await listReminders()), ...listPushes()]).toEqual([]);
});

test.each([
  ['cancelled', () => sendAsAuthor('PUT', '/cancellation')],
  ['hidden', () => moderatePost('hide')],
  ['moved', () => moveStart(600)],
])('is discarded if the event is %s after it was scheduled', async (_name, changeEvent) => {
  await insertEvent(61.9);
  await scheduleReminders();
  await changeEvent();
  await skipToReminderTime();
  expect(await listReminders()).toEqual([]);
  await moderatePost('restore');
  expect(await listReminders()).toEqual([]);
  expect(JSON.stringify(listPushes())).not.toContain('Starts in');
});

test('follows a start that is moved after it was sent, unless only by minutes', async () => {
  await insertEvent(58);
  await scheduleReminders();
  expect(await listReminders()).toHaveLength(1);
  await moveStart(60);
  await scheduleReminders();
  expect(await listReminders()).toHaveLength(1);

  await sql`update notifications set created_at = created_at - interval '1 day'
    where post_id = ${context.post.id}`.execute(context.testServer.database);
  await scheduleReminders();
  expect(await listReminders()).toHaveLength(2);
});

test('is not pushed late after an outage of the gateway', async () => {
  const { testServer, gateway, attendee } = context;
  gateway.tokenErrors.set(attendee.pushToken, 'ServiceUnavailable');
  const post = await insertEvent(60);
  await scheduleReminders();
  await waitForJobRetry(testServer);

  // Twenty minutes pass.
  const eventStart = addMinutes(post.eventStart, -20).toISOString();
  await sql`
    with post as (update posts set event_start = ${eventStart} where id = ${post.id})
    update notifications
    set details = jsonb_set(details, '{event,eventStart}', to_jsonb(${eventStart}::text))
    where post_id = ${post.id}`.execute(testServer.database);
  gateway.tokenErrors.clear();
  await skipRetryDelays(testServer);
  expect(await listReminders()).toHaveLength(1);
  expect(listPushes()).toEqual([]);
});
