import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { uploadImage } from '../support/images';
import { EVENT_INPUT, NEWS_INPUT, publishPost } from '../support/publishing';
import { startTestServer } from '../support/test-server';

let testServer;
let author;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());
beforeEach(async () => {
  author = await createMember(testServer);
});

function sendPatch(post, patch, member = author) {
  return testServer.sendRequest(member, 'PATCH', `/posts/${post.id}`, patch);
}

function sendDelete(post, member = author) {
  return testServer.sendRequest(member, 'DELETE', `/posts/${post.id}`);
}

function readRow(tableName, { id }) {
  const query = testServer.database.selectFrom(tableName).selectAll();
  return query.where('id', '=', id).executeTakeFirstOrThrow();
}

describe('PATCH /posts/:id', () => {
  test('changes only the given fields and sets editedAt', async () => {
    const post = await publishPost(testServer, author, EVENT_INPUT);
    const patch = { title: 'Cinema moved indoors', eventEnd: null };
    const { status, body } = await sendPatch(post, patch);
    expect(status).toBe(200);
    expect(body).toEqual({
      ...post,
      ...patch,
      version: 2,
      previousEvent: {
        location: null,
        time: { eventStart: post.eventStart, eventEnd: post.eventEnd, isAllDay: false },
      },
      editedAt: expect.any(String),
    });
  });

  test('does not mark a post edited when nothing changes', async () => {
    const imagePath = await uploadImage(testServer, author);
    const post = await publishPost(testServer, author, { ...EVENT_INPUT, imagePath });
    const equivalentFields = { title: ` ${post.title} `, eventStart: '2099-06-01T20:00+01:00' };
    for (const patch of [{}, post, equivalentFields]) {
      expect((await sendPatch(post, patch)).body).toEqual(post);
    }
  });

  test('keeps both of two concurrent edits', async () => {
    const post = await publishPost(testServer, author, EVENT_INPUT);
    const patches = [{ title: 'Cinema moved indoors' }, { eventLocation: 'Great Hall' }];
    await Promise.all(patches.map((patch) => sendPatch(post, patch)));
    expect(await readRow('posts', post)).toMatchObject({ ...patches[0], ...patches[1] });
  });

  test.each([
    [EVENT_INPUT, { eventStart: '2099-06-02T19:00:00Z' }, 'eventEnd'],
    [EVENT_INPUT, { eventStart: null }, 'eventStart'],
    [NEWS_INPUT, { category: 'event' }, 'eventStart'],
    [NEWS_INPUT, { title: null }, 'title'],
  ])('validates the merged post %#', async (input, patch, invalidFieldName) => {
    const { status, body } = await sendPatch(await publishPost(testServer, author, input), patch);
    expect([status, Object.keys(body.fieldErrors)]).toEqual([400, [invalidFieldName]]);
  });

  test('clears the event fields when the post leaves the event category', async () => {
    const post = await publishPost(testServer, author, EVENT_INPUT);
    expect((await sendPatch(post, { category: null })).body).toMatchObject({
      category: 'extra',
      eventStart: null,
      eventEnd: null,
      eventLocation: null,
    });
  });

  test('applies the one-year limit only to a changed start', async () => {
    const eventStart = '2020-01-01T10:00:00.000Z';
    const post = await insertPost(testServer, author, { category: 'event', eventStart });
    expect((await sendPatch(post, { title: 'Corrected title', eventStart })).status).toBe(200);
    expect((await sendPatch(post, { eventStart: '2020-01-02T10:00:00Z' })).status).toBe(400);
  });

  test('keeps a hidden post hidden and marks it for another look', async () => {
    const post = await insertPost(testServer, author, { status: 'hidden' });
    await sendPatch(post, { title: post.title });
    expect(await readRow('posts', post)).toMatchObject({ isEditedWhileHidden: false });
    expect((await sendPatch(post, { title: 'A calmer title' })).body.status).toBe('hidden');
    expect(await readRow('posts', post)).toMatchObject({ isEditedWhileHidden: true });
  });
});

describe('DELETE /posts/:id', () => {
  test('permanently erases the content and leaves the reports alone', async () => {
    const imagePath = await uploadImage(testServer, author);
    const fields = { ...EVENT_INPUT, imagePath, imageAltText: 'A poster' };
    const post = await publishPost(testServer, author, fields);
    const report = await testServer.database
      .insertInto('reports')
      .values({
        postId: post.id,
        reason: 'spam',
        reportedTitle: post.title,
        reportedBody: post.body,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    expect((await sendDelete(post)).status).toBe(204);

    const row = await readRow('posts', post);
    expect(row).toMatchObject({ status: 'deleted', deletedAt: expect.any(Date), imagePath: null });
    expect(JSON.stringify(row)).not.toMatch(/cinema|blanket|lawn|poster/i);
    expect(await readRow('reports', report)).toEqual(report);
    expect((await sendPatch(post, NEWS_INPUT)).status).toBe(404);
    expect((await sendDelete(post)).status).toBe(404);
  });

  test('is open to a suspended author, who cannot edit', async () => {
    author = await createMember(testServer, { suspendedUntil: '2099-01-01T00:00:00Z' });
    const post = await insertPost(testServer, author);
    expect((await sendPatch(post, { title: 'Another title' })).body.reason).toBe('suspended');
    expect((await sendDelete(post)).status).toBe(204);
  });
});

test.each([
  ['visible', false, 403],
  ['hidden', false, 404],
  ['hidden', true, 403],
])(
  "another's %s post, moderator: %s, responds with %i",
  async (status, isModerator, expectedStatus) => {
    const post = await insertPost(testServer, author, { status });
    const member = await createMember(testServer, { isModerator });
    expect((await sendPatch(post, { title: 'Another title' }, member)).status).toBe(expectedStatus);
    expect((await sendDelete(post, member)).status).toBe(expectedStatus);
    expect(await readRow('posts', post)).toEqual(post);
  },
);
