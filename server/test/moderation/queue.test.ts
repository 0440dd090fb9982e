import { afterEach, beforeEach, expect, test } from 'vitest';

import { reportExpiryJob } from '../../src/features/moderation/jobs';
import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';
import { createModerationCase } from './support';

let testServer;
beforeEach(async () => {
  testServer = await startTestServer();
});
afterEach(() => testServer.close());

async function expireReportsAfter(dayCount) {
  const deletedAt = new Date(Date.now() - dayCount * 86_400_000);
  await testServer.database.updateTable('posts').set({ deletedAt }).execute();
  await reportExpiryJob.run(testServer.services, {});
}

test('the queue pages through hidden posts first, then by report count', async () => {
  let moderationCase;
  for (const reportCount of [1, 5, 3, 1, 0]) {
    moderationCase = await createModerationCase(testServer);
    await moderationCase.sendReports(reportCount);
  }
  const { getAsModerator } = moderationCase;
  const firstPage = await getAsModerator('/moderation/reports?limit=3');
  const lastPage = await getAsModerator(`/moderation/reports?cursor=${firstPage.nextCursor}`);
  const items = [...firstPage.items, ...lastPage.items];

  expect(items.map(({ reportCount }) => reportCount)).toEqual([5, 3, 1, 1]);
  expect(items.map(({ isAutoHidden }) => isAutoHidden)).toEqual([true, false, false, false]);
  expect(new Set(items.map(({ post }) => post.id)).size).toBe(4);
  expect(lastPage.nextCursor).toBeNull();
  expect(await getAsModerator('/moderation/summary')).toMatchObject({
    reportedPostCount: 4,
    editedHiddenPostCount: 0,
  });
});

test('an item has reasons and notes but names no reporter', async () => {
  const { sendReport, sendReports, findQueueItem } = await createModerationCase(testServer);
  const reporter = await createMember(testServer);
  await sendReports(2);
  await sendReport(reporter, { reason: 'false_info', note: 'Lectures run as usual.' });

  const item = await findQueueItem('reports');
  expect(item).toMatchObject({
    reasonCounts: { spam: 2, offensive: 0, false_info: 1, other: 0 },
    reportNotes: ['Lectures run as usual.'],
    reportedVersions: [],
  });
  expect(JSON.stringify(item)).not.toContain(reporter.id);
});

test('an edited hidden post stays hidden and is marked until the next decision', async () => {
  const { post, sendReports, sendDecision, sendAsAuthor, findQueueItem, getAsModerator } =
    await createModerationCase(testServer);
  await sendReports(2);
  await sendDecision('hide');
  await sendAsAuthor('PATCH', { title: 'A corrected title' });

  expect(await findQueueItem('hidden')).toMatchObject({
    post: { title: 'A corrected title', status: 'hidden' },
    isEditedWhileHidden: true,
    reportedVersions: [{ title: post.title, body: post.body }],
  });
  expect((await getAsModerator('/moderation/summary')).editedHiddenPostCount).toBe(1);

  await sendDecision('hide');
  expect((await findQueueItem('hidden')).isEditedWhileHidden).toBe(false);
});

test("a deleted post's reported text is kept for 30 days", async () => {
  const { post, sendReports, sendAsAuthor, findQueueItem } = await createModerationCase(testServer);
  await sendReports(5);
  await sendAsAuthor('DELETE');
  expect(await findQueueItem('reports')).toBeUndefined();

  await expireReportsAfter(29);
  expect(await findQueueItem('deleted')).toMatchObject({
    author: { displayName: 'Essay Helper' },
    reportCount: 5,
    reportedVersions: [{ title: post.title, body: post.body }],
  });

  await expireReportsAfter(31);
  expect(await testServer.database.selectFrom('reports').select('id').execute()).toEqual([]);
});

test('the log pages through who did what, newest first', async () => {
  const { post, sendReports, sendDecision, getAsModerator } =
    await createModerationCase(testServer);
  await sendReports(5);
  await sendDecision('hide', { reason: 'Spam' });

  const firstPage = await getAsModerator('/moderation/log?limit=1');
  const lastPage = await getAsModerator(`/moderation/log?cursor=${firstPage.nextCursor}`);
  const target = {
    member: { displayName: 'Essay Helper' },
    post: { id: post.id, title: post.title },
  };
  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { ...target, type: 'hide', moderator: { displayName: 'Morgan' }, detail: 'Spam' },
    { ...target, type: 'auto_hide', moderator: null },
  ]);
});

test.each([[['restore']], [['hide', 'restore']]])(
  'the reports before %j are not counted again',
  async (decisions) => {
    const { author, post, sendReports, sendDecision, findQueueItem, getAsModerator } =
      await createModerationCase(testServer);
    await sendReports(5);
    for (const decision of decisions) await sendDecision(decision);
    expect((await getAsModerator(`/moderation/posts/${post.id}`)).reportCount).toBe(0);
    await sendReports(5);

    const item = await getAsModerator(`/moderation/posts/${post.id}`);
    expect(item).toMatchObject({ reportCount: 5, authorJoinedAt: author.createdAt.toISOString() });
    expect([await findQueueItem('reports'), await findQueueItem('hidden')]).toEqual([item, item]);
  },
);

test('the log names a deleted post by its title for 30 days, and then by its date', async () => {
  const { post, sendDecision, sendAsAuthor, getAsModerator } =
    await createModerationCase(testServer);
  await sendDecision('hide');
  await sendAsAuthor('DELETE');

  for (const [dayCount, title] of [
    [29, post.title],
    [31, null],
  ]) {
    await expireReportsAfter(dayCount);
    expect((await getAsModerator('/moderation/log')).items).toMatchObject([
      { post: null, deletedPost: { title, createdAt: post.createdAt.toISOString() } },
    ]);
  }
});
