import { randomUUID } from 'node:crypto';

import { MAX_CHECKED_POST_COUNT } from '@quadwire/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { MAX_CHANGE_COUNT, MAX_LOG_ROW_COUNT } from '../../src/features/sync/change-log';
import { pruneChangeLogJob } from '../../src/features/sync/jobs';
import { MAX_WHOLE_POST_COUNT } from '../../src/features/sync/poll';
import { decodePosition, encodePosition } from '../../src/features/sync/poll-position';
import { fetchPage, getIds, getTimeHoursAgo, setUpCommunity } from '../feed/list-helpers';
import { insertPost } from '../support/factories';
import { NO_CHANGES, startPolling, updateRow } from './poll-helpers';

const community = setUpCommunity();

const insertPosts = (postCount) =>
  Promise.all(Array.from({ length: postCount }, () => insertPost(community, community.author)));
const checkPosts = (posts) =>
  community.sendRequest(community.reader, 'POST', '/posts/changes', { posts });

test.each([
  ['is current', () => ({}), NO_CHANGES],
  ['is over an hour old', () => ({ time: getTimeHoursAgo(1.1).toISOString() }), null],
  ['predates a restart or restore', ({ epoch }) => ({ epoch: epoch + 1 }), null],
])('handles a position that %s', async (_description, getOverrides, expectedChanges) => {
  const { reader, services } = community;
  const { authSecret } = services.config;
  const firstPoll = await fetchPage(community, reader, '/posts/recent');
  const fields = decodePosition(authSecret, reader.id, firstPoll.position);
  const position = encodePosition(authSecret, reader.id, { ...fields, ...getOverrides(fields) });

  const { changes } = await fetchPage(community, reader, '/posts/recent', { position });
  expect(changes).toEqual(expectedChanges);
});

test("falls back to since for a malformed position and for another member's", async () => {
  const { reader, author } = community;
  const authorPoll = await fetchPage(community, author, '/posts/recent');
  const posts = await insertPosts(1);

  for (const position of ['malformed', authorPoll.position]) {
    const query = { position, since: '2020-01-01T00:00:00Z' };
    const { items, changes } = await fetchPage(community, reader, '/posts/recent', query);
    expect([getIds(items), changes]).toEqual([getIds(posts), null]);
  }
});

test('keeps a position short with 500 transactions in progress, and treats none as committed', () => {
  const inProgressIds = Array.from({ length: 500 }, (_, index) => 4_000_000_000 + 2 * index);
  const snapshot = `4000000000:4000002000:${inProgressIds}`;
  const position = encodePosition('secret', 'id', {
    snapshot,
    time: new Date().toJSON(),
    epoch: 1,
  });
  expect(position.length).toBeLessThan(400);

  const [, xmax, keptIds] = decodePosition('secret', 'id', position).snapshot.split(':');
  expect(inProgressIds.filter((id) => id < Number(xmax)).join()).toBe(keptIds);
});

test('lists no changes if too many posts have changed', async () => {
  const sendPoll = await startPolling(community, community.reader);
  await insertPosts(MAX_WHOLE_POST_COUNT);
  expect((await sendPoll()).changes.posts).toHaveLength(MAX_WHOLE_POST_COUNT);
  await insertPosts(MAX_CHANGE_COUNT - MAX_WHOLE_POST_COUNT + 1);
  expect((await sendPoll()).changes).toBeNull();

  await sql`insert into likes (post_id, user_id) select id, author_id from posts`.execute(
    community.database,
  );
  expect((await sendPoll()).changes).toBeNull();
});

test("counts a post's likes as one change, and lists none if the log has too many rows", async () => {
  const [post] = await insertPosts(1);
  const sendPoll = await startPolling(community, community.reader);
  const insertDeltas = (rowCount) =>
    sql`insert into like_deltas (post_id, post_created_at, previous_like_count)
      select ${post.id}, now(), generate_series(1, ${rowCount})`.execute(community.database);

  await insertDeltas(MAX_LOG_ROW_COUNT);
  expect((await sendPoll()).changes.engagements).toMatchObject([{ id: post.id }]);
  await insertDeltas(MAX_LOG_ROW_COUNT + 1);
  expect((await sendPoll()).changes).toBeNull();
});

test('names the newest post of each category that does not fit', async () => {
  const since = getTimeHoursAgo(2).toISOString();
  const columns = { category: 'extra', createdAt: getTimeHoursAgo(1) };
  const extraPost = await insertPost(community, community.author, columns);
  await insertPosts(120);

  const poll = await fetchPage(community, community.reader, '/posts/recent', { since });
  expect(poll.items).toHaveLength(100);
  expect(poll.overflow).toMatchObject([{ category: 'news' }, { id: extraPost.id }]);
});

test('checks stored posts by id and version', async () => {
  const [unchangedPost, editedPost, hiddenPost] = await insertPosts(3);
  await updateRow(community, 'posts', editedPost, { title: 'A corrected title' });
  await updateRow(community, 'posts', hiddenPost, { status: 'hidden' });
  const absentId = randomUUID();
  const ids = [unchangedPost.id, editedPost.id, hiddenPost.id, absentId];

  expect((await checkPosts(ids.map((id) => ({ id, version: 1 })))).body).toMatchObject({
    posts: [{ id: editedPost.id, title: 'A corrected title' }],
    engagements: [{ id: unchangedPost.id, likeCount: 0 }],
    authors: [{ id: community.author.id }],
    removedPostIds: [hiddenPost.id, absentId],
  });
});

test.each([
  ['too many posts', Array(MAX_CHECKED_POST_COUNT + 1).fill({ id: randomUUID(), version: 1 })],
  ['a malformed id', [{ id: 'post', version: 1 }]],
  ['a version out of range', [{ id: randomUUID(), version: 2 ** 31 }]],
  ['a null entry', [null]],
  ['text in place of the array', '[]'],
])('rejects a check with %s', async (_description, posts) => {
  expect((await checkPosts(posts)).body.reason).toBe('invalid_request');
});

test('prunes log rows after two hours', async () => {
  const [oldPost, newPost] = await insertPosts(2);
  await sql`update change_log set created_at = ${getTimeHoursAgo(2.1)}
    where subject_id = ${oldPost.id}`.execute(community.database);
  await pruneChangeLogJob.run(community.services);

  const { rows } = await sql`select subject_id as id from change_log
    where subject_id in (${oldPost.id}, ${newPost.id})`.execute(community.database);
  expect(getIds(rows)).toEqual([newPost.id]);
});
