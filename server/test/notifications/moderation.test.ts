import { afterAll, beforeAll, expect, test } from 'vitest';

import { createModerationCase } from '../moderation/support';
import { insertPost } from '../support/factories';
import { listActivity } from '../support/notifications';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

test('the author alone is told of a hide and of a restore, once each', async () => {
  const { author, moderator, post, sendDecision } = await createModerationCase(testServer);
  await sendDecision('hide', { reason: 'No essay sales' });
  for (const decision of ['hide', 'restore', 'restore']) await sendDecision(decision);

  expect(await listActivity(testServer, author)).toMatchObject([
    { kind: 'post_hidden', postId: post.id, reason: 'No essay sales', isAutomatic: false },
    { kind: 'post_restored', postTitle: post.title },
  ]);
  expect(await listActivity(testServer, moderator)).toEqual([]);
});

test.each([
  ['dismiss', { kind: 'post_restored' }],
  ['hide', { kind: 'post_hidden', isAutomatic: false }],
])('an automatic hide is marked as such until the decision %s', async (decision, expected) => {
  const { author, sendReports, sendDecision, sendAsAuthor } =
    await createModerationCase(testServer);
  await sendReports(5);
  const { body: hiddenPost } = await sendAsAuthor('GET');
  await sendDecision(decision);
  const { body: reviewedPost } = await sendAsAuthor('GET');

  expect([hiddenPost.isAutoHidden, reviewedPost.isAutoHidden]).toEqual([true, false]);
  expect(reviewedPost.version).toBeGreaterThan(hiddenPost.version);
  expect(await listActivity(testServer, author)).toMatchObject([
    { kind: 'post_hidden', reason: null, isAutomatic: true },
    expected,
  ]);
});

test('the author is not told of reports that leave the post visible', async () => {
  const { author, sendReports, sendDecision } = await createModerationCase(testServer);
  await sendReports(4);
  await sendDecision('dismiss');
  expect(await listActivity(testServer, author)).toEqual([]);
});

test('posts that a suspension hides are one notification', async () => {
  const { author, moderator } = await createModerationCase(testServer);
  await insertPost(testServer, author);
  await testServer.sendRequest(moderator, 'PUT', `/moderation/members/${author.id}/suspension`, {
    durationDays: 7,
    reason: 'Spam',
    shouldHidePosts: true,
  });
  expect(await listActivity(testServer, author)).toMatchObject([
    { kind: 'posts_hidden', postCount: 2, reason: 'Spam' },
  ]);
});
