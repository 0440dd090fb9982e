import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createNotification } from '../../src/features/notifications/create-notification';
import { deleteExpiredNotificationsJob } from '../../src/features/notifications/jobs';
import { skipRetryDelays, waitForJobRetry } from '../support/jobs';
import { waitForBlockedQuery } from '../support/locks';
import { setUpAttendedEvent } from './support';

const context = setUpAttendedEvent();
const { listActivity, listPushes, sendAsAuthor, moderatePost } = context;

const sendAsAttendee = (...request) => context.testServer.sendRequest(context.attendee, ...request);

async function getUnreadCount() {
  const { body } = await sendAsAttendee('GET', '/posts/recent?since=2020-01-01T00:00Z');
  return body.status.unreadNotificationCount;
}

function notifyMembers(reason, members = [context.attendee], transaction = undefined) {
  const { database, jobQueue } = context.testServer.services;
  const options = { recipientIds: members.map(({ id }) => id) };
  const notification = { kind: 'posts_hidden', postCount: 1, reason };
  return createNotification(transaction ?? database, jobQueue, notification, options);
}

test('pages newest first, and marks only up to the named notification as read', async () => {
  for (const reason of ['A', 'B', 'C']) {
    await notifyMembers(reason, [context.attendee, context.author]);
  }
  const { body: firstPage } = await sendAsAttendee('GET', '/me/notifications?limit=2');
  const url = `/me/notifications?limit=2&cursor=${firstPage.nextCursor}`;
  expect(firstPage.items).toMatchObject([{ reason: 'C' }, { reason: 'B' }]);
  expect((await sendAsAttendee('GET', url)).body).toMatchObject({
    items: [{ reason: 'A' }],
    nextCursor: null,
  });
  expect((await context.testServer.sendRequest(context.author, 'GET', url)).status).toBe(400);

  expect(await getUnreadCount()).toBe(3);
  await sendAsAttendee('PUT', '/me/notifications/read', { newestId: firstPage.items[1].id });
  expect(await getUnreadCount()).toBe(1);
  const listReadMarks = async (member) => (await listActivity(member)).map(({ isRead }) => isRead);
  expect(await listReadMarks(context.attendee)).toEqual([true, true, false]);
  expect(await listReadMarks(context.author)).toEqual([false, false, false]);
});

test('a notification whose cause rolls back does not exist', async () => {
  const transaction = await context.testServer.database.startTransaction().execute();
  await notifyMembers('Rolled back', [context.attendee], transaction);
  await transaction.rollback().execute();
  expect([...(await listActivity()), ...listPushes()]).toEqual([]);
});

test('a recipient whose account is being deleted is skipped', async () => {
  const { testServer, author, attendee } = context;
  let notification;
  await testServer.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('id', '=', attendee.id).execute();
    notification = notifyMembers('Concert', [attendee, author]);
    await waitForBlockedQuery(transaction);
  });
  await notification;
  expect(await listActivity(author)).toHaveLength(1);
});

test('shows nothing of a post while it is hidden, and its current title afterwards', async () => {
  await sendAsAuthor('PUT', '/cancellation');
  expect(await listActivity()).toHaveLength(1);
  await moderatePost('hide');
  expect(await listActivity()).toEqual([]);
  expect(await getUnreadCount()).toBe(0);
  await sendAsAuthor('PATCH', '', { title: 'A corrected title' });
  await moderatePost('restore');
  expect(await listActivity()).toMatchObject([{ postTitle: 'A corrected title' }]);
});

test('a retried push of a hide never replaces that of the restoration', async () => {
  const { testServer, gateway, author } = context;
  gateway.tokenErrors.set(author.pushToken, 'ServiceUnavailable');
  await moderatePost('hide');
  await waitForJobRetry(testServer);
  await moderatePost('restore');
  gateway.tokenErrors.clear();
  await skipRetryDelays(testServer);

  expect(await listActivity(author)).toMatchObject([
    { kind: 'post_hidden' },
    { kind: 'post_restored' },
  ]);
  expect(listPushes(author)).toMatchObject([{ title: 'Your post is visible again' }]);
});

test('a block removes earlier notifications of its author, and prevents new ones', async () => {
  await sendAsAuthor('PUT', '/cancellation');
  expect(await listActivity()).toHaveLength(1);
  await sendAsAttendee('PUT', `/me/blocks/${context.author.id}`);
  await sendAsAuthor('DELETE', '/cancellation');
  expect(await listActivity()).toEqual([]);
  await context.testServer.sendRequest(context.author, 'DELETE', '/me');
  expect(await listActivity()).toEqual([]);
  expect(listPushes()).toHaveLength(1);
});

test('notifications are deleted after 60 days', async () => {
  const { database, services } = context.testServer;
  for (const ageDays of ['59', '61']) {
    await notifyMembers(ageDays);
    await sql`update notifications set created_at = now() - ${ageDays} * interval '1 day'
      where details ->> 'reason' = ${ageDays}`.execute(database);
  }
  await deleteExpiredNotificationsJob.run(services, {});
  expect(await listActivity()).toMatchObject([{ reason: '59' }]);
});

test('the export lists the notifications, and deleting the account removes them', async () => {
  await sendAsAuthor('PUT', '/cancellation', { note: 'Snow' });
  const notifications = await listActivity();
  expect(notifications).toHaveLength(1);
  expect((await sendAsAttendee('GET', '/me/export')).body.notifications).toEqual(notifications);

  await sendAsAttendee('DELETE', '/me');
  const remainingRows = await context.testServer.database
    .selectFrom('notificationRecipients')
    .selectAll()
    .where('notificationId', '=', notifications[0].id)
    .execute();
  expect(remainingRows).toEqual([]);
});
