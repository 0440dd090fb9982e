import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { verifyData } from '../../src/admin/verify-data';
import { tombstoneExpiryJob } from '../../src/features/account/tombstones';
import { dumpAllTables } from '../support/database-dump';
import { skipStartDelays, waitForJobs } from '../support/jobs';
import { EVENT, setUpAttendedEvent } from './support';

const context = setUpAttendedEvent();
const { listActivity, listPushes, sendAsAuthor, moderatePost } = context;

const cancelEvent = (body = undefined) => sendAsAuthor('PUT', '/cancellation', body);
const undoCancellation = () => sendAsAuthor('DELETE', '/cancellation');

function updatePostRow(columns) {
  const { testServer, post } = context;
  return testServer.database.updateTable('posts').set(columns).where('id', '=', post.id).execute();
}

function listAttendances() {
  const { testServer, post } = context;
  return testServer.database
    .selectFrom('attendances')
    .selectAll()
    .where('postId', '=', post.id)
    .execute();
}

const PAST_TIME = { eventStart: '2020-01-01T10:00:00Z', eventEnd: null };

describe('cancelling', () => {
  test('marks the post and tells those going once, however often it is sent', async () => {
    const responses = await Promise.all([1, 2].map(() => cancelEvent({ note: ' Snow, sorry. ' })));
    for (const { body } of responses) {
      expect(body).toMatchObject({
        isCancelled: true,
        cancellationNote: 'Snow, sorry.',
        version: context.post.version + 1,
        attendeeCount: 2,
        editedAt: null,
      });
    }
    expect(await listActivity()).toMatchObject([{ kind: 'event_cancelled', note: 'Snow, sorry.' }]);
    expect(listPushes()).toMatchObject([{ message: 'Cancelled: “Snow, sorry.”' }]);
  });

  test('with another note replaces the note in Activity, without a second push', async () => {
    await cancelEvent({ note: 'Call Kim on 555 0100' });
    await waitForJobs(context.testServer);
    await cancelEvent({ note: 'Snow' });
    expect(await listActivity()).toMatchObject([{ kind: 'event_cancelled', note: 'Snow' }]);
    expect(listPushes()).toHaveLength(1);
  });

  test('is undone with the current place, under the same collapse key', async () => {
    await cancelEvent();
    await sendAsAuthor('PATCH', '', { eventLocation: 'Great Hall' });
    await waitForJobs(context.testServer);
    const { body } = await undoCancellation();

    expect(body).toMatchObject({ isCancelled: false, cancellationNote: null, attendeeCount: 2 });
    expect(await listActivity()).toMatchObject([
      { kind: 'event_cancelled', note: null },
      { kind: 'event_restored', event: { ...EVENT, eventLocation: 'Great Hall' } },
    ]);
    const [cancellation, restoration] = listPushes();
    expect(restoration.message).toMatch(/^Back on: .* · Great Hall$/);
    expect(restoration.collapse_id).toBe(cancellation.collapse_id);
  });

  test('and undoing in turn sends two notifications, and later the final state', async () => {
    for (let count = 0; count < 7; count++) {
      await (count % 2 === 0 ? cancelEvent() : undoCancellation());
      await waitForJobs(context.testServer);
    }
    expect(listPushes()).toHaveLength(2);
    await skipStartDelays(context.testServer, 'dispatch-notification');
    expect((await listActivity()).map(({ kind }) => kind)).toEqual([
      'event_cancelled',
      'event_restored',
      'event_cancelled',
    ]);
  });

  test('rejects a long note, a past event and a post that is no event', async () => {
    expect((await cancelEvent({ note: 'x'.repeat(201) })).body.fieldErrors).toEqual({
      note: 'Use at most 200 characters',
    });
    await updatePostRow(PAST_TIME);
    expect(await cancelEvent()).toMatchObject({ status: 409, body: { reason: 'event_past' } });
    await sendAsAuthor('PATCH', '', { category: 'news' });
    expect(await cancelEvent()).toMatchObject({ status: 409, body: { reason: 'not_an_event' } });
  });
});

function postponeNextJob() {
  const { jobQueue } = context.testServer.services;
  const { enqueueJob } = jobQueue;
  vi.spyOn(jobQueue, 'enqueueJob').mockImplementationOnce((transaction, job, payload) =>
    enqueueJob(transaction, job, payload, { startTime: new Date(EVENT.eventStart) }),
  );
}

describe('an event that is removed', () => {
  test('by moving to News tells those going, and loses its attendees and cancellation', async () => {
    await updatePostRow({ cancelledAt: new Date(), cancellationNote: 'Snow' });
    await sendAsAuthor('PATCH', '', { category: 'news' });

    expect(await listActivity()).toMatchObject([
      { kind: 'event_withdrawn', postId: context.post.id },
    ]);
    expect(listPushes()).toMatchObject([{ message: 'No longer an event' }]);
    expect((await sendAsAuthor('GET', '')).body).toMatchObject({
      attendeeCount: 0,
      isAttending: false,
      isCancelled: false,
      cancellationNote: null,
    });
  });

  test.each([
    ['its deletion', () => sendAsAuthor('DELETE', '')],
    [
      "its author's deletion",
      () => context.testServer.sendRequest(context.author, 'DELETE', '/me'),
    ],
  ])('by %s tells those going, and leaves only its title', async (_name, sendDeletion) => {
    await sendAsAuthor('PATCH', '', { eventLocation: 'Great Hall' });
    await waitForJobs(context.testServer);
    await sendDeletion();

    expect(await listActivity()).toMatchObject([
      { kind: 'event_deleted', deletedTitle: 'Winter jazz night', postId: null, postTitle: null },
    ]);
    expect(listPushes()[1]).toMatchObject({
      title: 'Winter jazz night',
      message: 'An event you were going to was removed',
    });
    const { database } = context.testServer;
    const remainingRows = await Promise.all([
      database
        .selectFrom('notifications')
        .selectAll()
        .where('postId', '=', context.post.id)
        .execute(),
      database.selectFrom('posts').selectAll().where('id', '=', context.post.id).execute(),
    ]);
    expect(JSON.stringify(remainingRows)).not.toContain('Hall');
  });

  test('by its deletion has its attendees read and erased after the response', async () => {
    const { database, services } = context.testServer;
    await database.transaction().execute(async (transaction) => {
      await sql`lock notification_recipients`.execute(transaction);
      expect((await sendAsAuthor('DELETE', '')).status).toBe(204);
      await expect(verifyData(services)).resolves.toBeDefined();
    });
    expect(await listActivity()).toMatchObject([{ kind: 'event_deleted' }]);
    expect(await listAttendances()).toEqual([]);
  });

  test.each([false, true])(
    "just before its author's deletion still tells those going (reported: %s)",
    async (isReported) => {
      const { testServer, author, attendee, post } = context;
      if (isReported) {
        await testServer.sendRequest(attendee, 'POST', `/posts/${post.id}/report`, {
          reason: 'spam',
        });
      }
      postponeNextJob();
      await sendAsAuthor('DELETE', '');
      await testServer.sendRequest(author, 'DELETE', '/me');
      await tombstoneExpiryJob.run(testServer.services);
      await skipStartDelays(testServer, 'dispatch-notification');

      expect(await listActivity()).toMatchObject([{ kind: 'event_deleted' }]);
      expect(listPushes()).toHaveLength(1);
      expect(await listAttendances()).toEqual([]);
      await tombstoneExpiryJob.run(testServer.services);
      const { rows } = await sql`select from posts where id = ${post.id}`.execute(
        testServer.database,
      );
      expect(rows).toHaveLength(isReported ? 1 : 0);
    },
  );

  test.each(['before', 'after'])(
    'by moving to News, and deleted %s those going are told, stays in their Activity',
    async (deletionOrder) => {
      if (deletionOrder === 'before') postponeNextJob();
      await sendAsAuthor('PATCH', '', { category: 'news' });
      await waitForJobs(context.testServer);
      await sendAsAuthor('DELETE', '');
      await skipStartDelays(context.testServer, 'dispatch-notification');

      expect(await listActivity()).toMatchObject([
        { kind: 'event_deleted', deletedTitle: null, postId: null },
      ]);
      const message =
        deletionOrder === 'before'
          ? 'An event you were going to was removed'
          : 'No longer an event';
      expect(listPushes()).toMatchObject([{ message }]);
      expect(await listAttendances()).toEqual([]);
    },
  );

  test('while it is hidden is not named', async () => {
    await moderatePost('hide');
    await sendAsAuthor('DELETE', '');
    expect(await listActivity()).toMatchObject([{ kind: 'event_deleted', deletedTitle: null }]);
    expect(listPushes()).toHaveLength(1);
    expect(JSON.stringify(listPushes())).not.toContain('jazz');
  });

  test('after its end tells nobody', async () => {
    await updatePostRow(PAST_TIME);
    await sendAsAuthor('DELETE', '');
    expect([...(await listActivity()), ...(await listAttendances())]).toEqual([]);
  });

  test('with only its author going keeps no title', async () => {
    const { testServer, attendee, post } = context;
    await testServer.sendRequest(attendee, 'DELETE', `/posts/${post.id}/attendance`);
    await sendAsAuthor('PATCH', '', { title: 'A private rehearsal' });
    await sendAsAuthor('DELETE', '');
    expect(await listAttendances()).toEqual([]);
    expect((await dumpAllTables(testServer)).includes('A private rehearsal')).toBe(false);
  });
});
