import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { verifyData } from '../../src/admin/verify-data';
import { dumpAllTables } from '../support/database-dump';
import { createMember, createMembers, insertPost } from '../support/factories';
import { uploadImage } from '../support/images';
import { waitForJobs } from '../support/jobs';
import { waitForBlockedQuery } from '../support/locks';
import { EVENT_INPUT, NEWS_INPUT, publishPost } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

/** Creates a member with a row in every table that can refer to one. */
async function createActiveMember() {
  const member = await createMember(testServer, { displayName: 'Marker Name' });
  const moderator = await createMember(testServer, { isModerator: true });
  const author = await createMember(testServer);
  const imagePath = await uploadImage(testServer, member);
  const ownPost = await publishPost(testServer, member, { title: 'Marker title', imagePath });
  const likedPost = await insertPost(testServer, author);
  const dismissedPost = await insertPost(testServer, author);
  for (const request of [
    [member, 'PUT', `/posts/${likedPost.id}/like`],
    [member, 'PUT', `/posts/${likedPost.id}/bookmark`],
    [member, 'POST', `/posts/${likedPost.id}/report`, { reason: 'spam' }],
    [member, 'POST', `/posts/${dismissedPost.id}/report`, { reason: 'other', note: 'Marker note' }],
    [member, 'PUT', '/me/push-token', { token: `marker-${member.id}`, platform: 'ios' }],
    [member, 'PUT', `/me/blocks/${author.id}`],
    [moderator, 'PUT', `/posts/${ownPost.id}/like`],
    [moderator, 'POST', `/posts/${ownPost.id}/report`, { reason: 'spam' }],
    [moderator, 'POST', `/moderation/posts/${dismissedPost.id}/dismiss`],
    [moderator, 'POST', `/moderation/posts/${ownPost.id}/hide`, { reason: 'Marker reason' }],
    [moderator, 'POST', `/moderation/members/${member.id}/reset-name`],
    [moderator, 'PUT', `/me/blocks/${member.id}`],
  ]) {
    await sendValidRequest(testServer, ...request);
  }
  return { member, moderator, author, likedPost, imagePath };
}

test('deletion leaves nothing of the member in any table or file', async () => {
  const { member, author, likedPost } = await createActiveMember();
  await uploadImage(testServer, member);
  const traces = [member.id, member.email, 'marker'];
  const findTraces = (dump) => traces.filter((trace) => dump.includes(trace));
  expect(findTraces(await dumpAllTables(testServer))).toEqual(traces);

  await sendValidRequest(testServer, member, 'DELETE', '/me');
  await waitForJobs(testServer);

  expect(findTraces(await dumpAllTables(testServer))).toEqual([]);
  expect(await testServer.services.mediaStorage.listImagePaths()).toEqual([]);
  expect((await testServer.sendRequest(member, 'GET', '/me')).status).toBe(401);
  expect(
    (await sendValidRequest(testServer, author, 'GET', `/posts/${likedPost.id}`)).likeCount,
  ).toBe(0);
  await expect(verifyData(testServer.services)).resolves.toBeDefined();
});

test("deletion erases a moderator's reason from the notification of a suspension", async () => {
  const member = await createMember(testServer);
  const moderator = await createMember(testServer, { isModerator: true });
  await insertPost(testServer, member);
  const url = `/moderation/members/${member.id}/suspension`;
  const body = { durationDays: 1, reason: 'sold tickets as kim', shouldHidePosts: true };
  await sendValidRequest(testServer, moderator, 'PUT', url, body);
  await sendValidRequest(testServer, moderator, 'DELETE', url);

  await sendValidRequest(testServer, member, 'DELETE', '/me');
  expect((await dumpAllTables(testServer)).includes(body.reason)).toBe(false);
});

test("the export holds an event's cancellation note and previous location", async () => {
  const member = await createMember(testServer);
  const url = `/posts/${(await publishPost(testServer, member, EVENT_INPUT)).id}`;
  await sendValidRequest(testServer, member, 'PATCH', url, { eventLocation: 'Great Hall' });
  await sendValidRequest(testServer, member, 'PUT', `${url}/cancellation`, { note: 'Rain' });

  expect((await sendValidRequest(testServer, member, 'GET', '/me/export')).posts).toMatchObject([
    {
      previousEvent: { location: EVENT_INPUT.eventLocation },
      cancelledAt: expect.any(String),
      cancellationNote: 'Rain',
      attendeeCount: 0,
    },
  ]);
});

test('deletion removes more posts and likes than one batch holds', async () => {
  const [member, otherMember] = await createMembers(testServer, 2);
  await sql`
    with new_posts as (
      insert into posts (author_id, title, body, category)
      select id, ${NEWS_INPUT.title}, ${NEWS_INPUT.body}, 'news' from users, generate_series(1, 120)
      where id in (${member.id}, ${otherMember.id})
      returning id)
    insert into likes (post_id, user_id)
    select new_posts.id, users.id from new_posts, users
    where users.id in (${member.id}, ${otherMember.id})`.execute(testServer.database);

  await sendValidRequest(testServer, member, 'DELETE', '/me');
  const { posts, likes } = await sendValidRequest(testServer, otherMember, 'GET', '/me/export');
  expect(posts.map(({ likeCount }) => likeCount)).toEqual(Array(120).fill(1));
  expect(likes).toHaveLength(120);
});

test("the export holds the member's data, and no credential or moderator", async () => {
  const { member, moderator, author, likedPost, imagePath } = await createActiveMember();
  const exportedData = await sendValidRequest(testServer, member, 'GET', '/me/export');
  expect(exportedData).toMatchObject({
    user: { id: member.id, email: member.email },
    posts: [{ title: 'Marker title', status: 'hidden', imagePath, likeCount: 1 }],
    likes: [{ postId: likedPost.id }],
    bookmarks: [{ postId: likedPost.id }],
    reports: [{ status: 'open' }, { status: 'dismissed', note: 'Marker note' }],
    blocks: [{ id: author.id }],
    sessions: [{ pushPlatform: 'ios' }],
    moderationActions: [{ type: 'hide' }, { type: 'reset_name', detail: 'Marker Name' }],
  });
  for (const secret of [member.token, 'marker-', moderator.id, author.email]) {
    expect(JSON.stringify(exportedData)).not.toContain(secret);
  }
});

test('deletions among concurrent likes, reports and edits keep every count right', async () => {
  for (let round = 0; round < 4; round++) {
    const members = await createMembers(testServer, 4);
    const posts = await Promise.all(members.map((member) => insertPost(testServer, member)));
    const requests = posts.flatMap(({ id }) =>
      members.flatMap((member) => [
        [member, 'PUT', `/posts/${id}/like`],
        [member, 'PUT', `/posts/${id}/bookmark`],
        [member, 'POST', `/posts/${id}/report`, { reason: 'spam' }],
        [member, 'PATCH', `/posts/${id}`, { title: 'Edited title' }],
      ]),
    );
    requests.splice(
      12 * (round + 1),
      0,
      ...members.slice(1).map((member) => [member, 'DELETE', '/me']),
    );
    const responses = await Promise.all(
      requests.map((request) => testServer.sendRequest(...request)),
    );
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    const deletions = responses.filter((_response, index) => requests[index][2] === '/me');
    expect(deletions.map(({ status }) => status)).toEqual([204, 204, 204]);
  }
  await expect(verifyData(testServer.services)).resolves.toBeDefined();
});

test('a deletion yields to a transaction that locks a post before the member', async () => {
  const member = await createMember(testServer);
  const post = await insertPost(testServer, member);
  let deletion;
  await testServer.database.transaction().execute(async (transaction) => {
    await sql`select from posts where id = ${post.id} for update`.execute(transaction);
    deletion = testServer.sendRequest(member, 'DELETE', '/me');
    await waitForBlockedQuery(transaction);
    await transaction.insertInto('likes').values({ postId: post.id, userId: member.id }).execute();
  });
  expect((await deletion).status).toBe(204);
});
