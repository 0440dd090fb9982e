import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { uploadImage } from '../support/images';
import { waitForBlockedQuery, waitForBlockedQueryCount } from '../support/locks';
import { NEWS_INPUT, publishPost } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';
import { startPolling } from '../sync/poll-helpers';
import { createModerationCase } from './support';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

function suspendMember(moderator, { id }, shouldHidePosts = undefined) {
  const body = { durationDays: 7, reason: 'Scam', shouldHidePosts };
  return sendValidRequest(
    testServer,
    moderator,
    'PUT',
    `/moderation/members/${id}/suspension`,
    body,
  );
}

const listOwnPosts = async (member) =>
  (await sendValidRequest(testServer, member, 'GET', '/me/posts')).items;

test('a suspension leaves the posts visible by default', async () => {
  const { author, moderator } = await createModerationCase(testServer);
  await suspendMember(moderator, author);
  expect(await listOwnPosts(author)).toMatchObject([{ status: 'visible' }]);
});

test("shouldHidePosts hides and logs the member's posts, and closes their reports", async () => {
  const { author, moderator, sendReports, getStoredState, findQueueItem } =
    await createModerationCase(testServer);
  await sendReports(5);
  const visiblePost = await insertPost(testServer, author);
  await insertPost(testServer, author, {
    status: 'hidden',
    hiddenReason: 'Off topic',
    hiddenAt: new Date(),
  });
  const reader = await createMember(testServer);
  await insertPost(testServer, reader);
  const sendPoll = await startPolling(testServer, reader);

  const { actions } = await suspendMember(moderator, author, true);
  expect(actions.map(({ type }) => type)).toEqual(['suspend', 'hide', 'hide', 'auto_hide']);
  const states = (await listOwnPosts(author)).map((post) => `${post.status}: ${post.hiddenReason}`);
  expect(states.sort()).toEqual(['hidden: Off topic', 'hidden: Scam', 'hidden: Scam']);
  expect((await getStoredState()).reportStatuses).toEqual(Array(5).fill('actioned'));
  expect(await findQueueItem('reports')).toBeUndefined();
  expect((await sendPoll()).changes.removedPostIds).toEqual([visiblePost.id]);
  expect(await listOwnPosts(reader)).toMatchObject([{ status: 'visible' }]);
});

test('a post that is sent during the suspension is rejected', async () => {
  const { author, moderator, post } = await createModerationCase(testServer);
  let suspension;
  let publication;
  await testServer.database.transaction().execute(async (transaction) => {
    await sql`select from posts where id = ${post.id} for update`.execute(transaction);
    suspension = suspendMember(moderator, author, true);
    await waitForBlockedQuery(transaction);
    publication = testServer.sendRequest(author, 'POST', '/posts', NEWS_INPUT);
    await waitForBlockedQueryCount(testServer, 2);
  });
  await suspension;
  expect((await publication).body.reason).toBe('suspended');
  expect(await listOwnPosts(author)).toMatchObject([{ status: 'hidden' }]);
});

test('a suspended moderator opens no hidden post, image or report', async () => {
  const { author, moderator } = await createModerationCase(testServer);
  const imagePath = await uploadImage(testServer, author);
  const { id } = await publishPost(testServer, author, { imagePath });
  await sendValidRequest(testServer, moderator, 'POST', `/moderation/posts/${id}/hide`);
  const getStatuses = () =>
    Promise.all(
      [`/posts/${id}`, imagePath, `/moderation/posts/${id}`].map(
        async (url) => (await testServer.sendRequest(moderator, 'GET', url)).status,
      ),
    );
  expect(await getStatuses()).toEqual([200, 200, 200]);

  await suspendMember(await createMember(testServer, { isModerator: true }), moderator);
  expect(await getStatuses()).toEqual([404, 404, 403]);
});

test('two moderators who act on each other at once do not deadlock', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => createMember(testServer, { isModerator: true })),
  );
  let suspensions;
  await testServer.database.transaction().execute(async (transaction) => {
    // Each request has locked its member before it writes to the log.
    await sql`lock moderation_actions`.execute(transaction);
    suspensions = Promise.all([suspendMember(first, second), suspendMember(second, first)]);
    await waitForBlockedQueryCount(testServer, 2);
  });
  expect(await suspensions).toMatchObject(Array(2).fill({ suspension: { reason: 'Scam' } }));
});
