import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { createMember, insertPost } from '../support/factories';
import { waitForJobs } from '../support/jobs';
import { listActivity, listPushes } from '../support/notifications';
import { createSubscriber, getGatewayEnvironment } from '../support/push';
import { startTestServer } from '../support/test-server';
import { updateRow } from '../sync/poll-helpers';

let gateway, testServer, moderator, author, reader, post;
beforeAll(async () => {
  gateway = await startPushGateway();
  testServer = await startTestServer({ environment: getGatewayEnvironment(gateway.url) });
  moderator = await createMember(testServer, { isModerator: true });
});
afterAll(async () => {
  await testServer.close();
  await gateway.close();
});
beforeEach(async () => {
  await testServer.database.deleteFrom('campusNotice').execute();
  author = await createMember(testServer);
  reader = await createSubscriber(testServer, 'ios', { notifyEvents: false });
  post = await insertPost(testServer, author, { title: 'Campus closed today' });
});

const sendAsModerator = (...request) => testServer.sendRequest(moderator, ...request);
const getBody = async (member, url) => (await testServer.sendRequest(member, 'GET', url)).body;
const pollNotice = async () => (await getBody(reader, '/posts/recent')).status.notice;
const editTitle = (title) =>
  testServer.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title });
const publishNotice = (input = {}) =>
  sendAsModerator('PUT', '/moderation/notice', { postId: post.id, durationHours: 6, ...input });
const expireNotice = () =>
  testServer.database
    .updateTable('campusNotice')
    .set({ expiresAt: new Date(0) })
    .execute();

async function listActionTypes() {
  const { actions } = await getBody(moderator, `/moderation/members/${author.id}`);
  return actions.map(({ type }) => type).reverse();
}

test('a notice arrives with the poll, is logged, and leaves the ranking unchanged', async () => {
  await insertPost(testServer, author);
  const { items: rankedPosts } = await getBody(reader, '/posts?feed=home');
  expect((await publishNotice({ durationHours: 72 })).status).toBe(204);

  const notice = await pollNotice();
  expect(notice).toMatchObject({ postId: post.id, title: 'Campus closed today' });
  expect((Date.parse(notice.expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(72, 0);
  expect((await getBody(reader, '/notice/posts')).items).toMatchObject([{ id: post.id }]);
  expect((await getBody(reader, '/posts?feed=home')).items).toEqual(rankedPosts);
  expect(await listActivity(testServer, reader)).toEqual([]);

  await Promise.all([1, 2].map(() => sendAsModerator('DELETE', '/moderation/notice')));
  expect(await pollNotice()).toBeNull();
  expect(await listActionTypes()).toEqual(['publish_notice', 'remove_notice']);
});

test('repeated requests notify the counted members once, and keep the id', async () => {
  const blocker = await createMember(testServer);
  await testServer.sendRequest(blocker, 'PUT', `/me/blocks/${author.id}`);
  const excludedMembers = [
    blocker,
    await createMember(testServer, { displayName: null }),
    await createMember(testServer, { email: `source:${randomUUID()}` }),
  ];
  const getAudience = () => getBody(moderator, `/moderation/posts/${post.id}/notice-audience`);
  const audience = await getAudience();
  await publishNotice();
  const { id } = await pollNotice();
  await Promise.all([1, 2, 3].map(() => publishNotice({ shouldNotify: true })));

  expect((await pollNotice()).id).toBe(id);
  expect(await getAudience()).toEqual({ recipientCount: 0 });
  const activity = await listActivity(testServer, reader);
  expect(activity).toMatchObject([{ kind: 'campus_notice', postId: post.id }]);
  expect(listPushes(gateway, reader)).toMatchObject([{ message: 'Campus closed today' }]);
  const recipients = await testServer.database
    .selectFrom('notificationRecipients')
    .select('userId')
    .where('notificationId', '=', activity[0].id)
    .execute();
  expect(recipients).toHaveLength(audience.recipientCount);
  for (const member of excludedMembers)
    expect(recipients).not.toContainEqual({ userId: member.id });
  expect((await getBody(blocker, '/posts/recent')).status.notice).toBeNull();
});

test('a second notice replaces the first, and a removal of the first leaves it up', async () => {
  const otherPost = await insertPost(testServer, author);
  await publishNotice();
  const { id } = await pollNotice();
  await publishNotice({ postId: otherPost.id });
  await sendAsModerator('DELETE', `/moderation/notice?postId=${post.id}`);

  const notice = await pollNotice();
  expect(notice.postId).toBe(otherPost.id);
  expect(notice.id).not.toBe(id);
});

test.each([
  ['expiry', expireNotice],
  [
    'a removal by its id in capitals',
    () => sendAsModerator('DELETE', `/moderation/notice?postId=${post.id.toUpperCase()}`),
  ],
  ['deleting the post', () => testServer.sendRequest(author, 'DELETE', `/posts/${post.id}`)],
  ['deleting its author', () => testServer.sendRequest(author, 'DELETE', '/me')],
  [
    'a hide, despite a restore',
    async () => {
      await sendAsModerator('POST', `/moderation/posts/${post.id}/hide`);
      await sendAsModerator('POST', `/moderation/posts/${post.id}/restore`);
    },
  ],
])('a notice ends with %s', async (_cause, endNotice) => {
  await publishNotice();
  await testServer.sendRequest(reader, 'PUT', `/posts/${post.id}/like`);
  expect(await pollNotice()).not.toBeNull();
  await endNotice();
  expect(await pollNotice()).toBeNull();
  expect((await getBody(reader, '/notice/posts')).items).toEqual([]);
});

test.each([{ verifiedAt: new Date(0) }, { isModerator: true }])(
  'an edit by an author with %j shows at once',
  async (columns) => {
    await updateRow(testServer, 'users', author, columns);
    await publishNotice({ shouldNotify: true });
    await editTitle('Campus opens at 14:00');
    expect((await pollNotice()).title).toBe('Campus opens at 14:00');
    const activity = await listActivity(testServer, reader);
    expect(activity).toMatchObject([{ postTitle: 'Campus opens at 14:00' }]);
  },
);

test.each([
  [false, ['announce_notice', 'auto_remove_notice']],
  [true, ['announce_notice']],
])(
  "another author's edit reaches neither Home nor Activity (expired: %s)",
  async (isExpired, types) => {
    await publishNotice({ shouldNotify: true });
    await waitForJobs(testServer);
    if (isExpired) await expireNotice();
    await editTitle('Cheap essays here');

    expect(await pollNotice()).toBeNull();
    expect(await listActivity(testServer, reader)).toEqual([]);
    expect(await listActionTypes()).toEqual(types);
  },
);

test('rejects an invalid duration, and a post that is unknown, edited or hidden', async () => {
  await editTitle('An unseen title');
  for (const [input, status] of [
    [{ durationHours: 0 }, 400],
    [{ durationHours: 73 }, 400],
    [{ postId: 'not-an-id' }, 400],
    [{ postId: randomUUID() }, 404],
    [{ expectedVersion: post.version }, 409],
  ]) {
    expect((await publishNotice(input)).status).toBe(status);
  }
  await sendAsModerator('POST', `/moderation/posts/${post.id}/hide`);
  expect((await publishNotice()).status).toBe(409);
  expect(await listActionTypes()).toEqual(['hide']);
});
