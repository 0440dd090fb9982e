import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { addLikes, getIds, insertBlock, setPostStatus, setUpCommunity } from '../feed/list-helpers';
import { createMember, insertPost } from '../support/factories';
import { waitUntil } from '../support/polling';
import { sendValidRequest } from '../support/requests';
import { NO_CHANGES, startPolling, updateRow } from './poll-helpers';

const community = setUpCommunity();
const fetchPost = (member, { id }) => sendValidRequest(community, member, 'GET', `/posts/${id}`);

test('reports a new post once, and then stays under 1 KB', async () => {
  const sendPoll = await startPolling(community, community.reader);
  const post = await insertPost(community, community.author);
  const ownPost = await insertPost(community, community.reader);

  const { items, changes } = await sendPoll();
  expect(getIds(items)).toEqual([post.id]);
  expect(changes.addedPostIds.sort()).toEqual([post.id, ownPost.id].sort());

  const emptyPoll = await sendPoll({ since: '2020-01-01T00:00:00Z' });
  expect(emptyPoll).toMatchObject({ items: [], changes: NO_CHANGES });
  expect(JSON.stringify(emptyPoll).length).toBeLessThan(1000);
});

test('reports a post that commits after a later one has been reported', async () => {
  const sendPoll = await startPolling(community, community.reader);
  const latePost = await community.database.transaction().execute(async (transaction) => {
    const post = await insertPost({ database: transaction }, community.author);
    const laterPost = await insertPost(community, community.author);
    expect(getIds((await sendPoll()).items)).toEqual([laterPost.id]);
    return post;
  });

  expect(getIds((await sendPoll()).items)).toContain(latePost.id);
});

test('sends an edited post whole, and only the counts of a liked or attended one', async () => {
  const { reader, author } = community;
  const [editedPost, likedPost, event] = await Promise.all(
    [1, 2, 3].map(() => insertPost(community, author)),
  );
  const sendPoll = await startPolling(community, reader);
  await updateRow(community, 'posts', editedPost, { title: 'A corrected title' });
  await addLikes(community, likedPost, 3);
  await community.database
    .insertInto('attendances')
    .values({ postId: event.id, userId: author.id })
    .execute();

  const { changes } = await sendPoll();
  expect(changes.posts).toEqual([await fetchPost(reader, editedPost)]);
  expect(changes.engagements).toHaveLength(2);
  expect(changes.engagements).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: likedPost.id, likeCount: 3, isLiked: false }),
      expect.objectContaining({ id: event.id, attendeeCount: 1, isAttending: false }),
    ]),
  );
});

test('writes no log row for a like', async () => {
  const post = await insertPost(community, community.author);
  await sendValidRequest(community, community.reader, 'PUT', `/posts/${post.id}/like`);

  const { rows } = await sql`select kind from change_log where subject_id = ${post.id}`.execute(
    community.database,
  );
  expect(rows).toEqual([{ kind: 'created' }]);
});

test("reports hidden and deleted posts, and a deleted account's, in the same way", async () => {
  const deletedMember = await createMember(community);
  const [hiddenPost, deletedPost, deletedMemberPost] = await Promise.all(
    [community.author, community.author, deletedMember].map((author) =>
      insertPost(community, author),
    ),
  );
  const sendPoll = await startPolling(community, community.reader);
  await setPostStatus(community, hiddenPost, 'hidden');
  await sendValidRequest(community, community.author, 'DELETE', `/posts/${deletedPost.id}`);
  await sendValidRequest(community, deletedMember, 'DELETE', '/me');

  const { changes } = await sendPoll();
  changes.removedPostIds.sort();
  const removedPostIds = getIds([hiddenPost, deletedPost, deletedMemberPost]).sort();
  expect(changes).toEqual({ ...NO_CHANGES, removedPostIds });
});

test('reports what happens to a hidden post to its author and moderators alone', async () => {
  const { reader, author } = community;
  const moderator = await createMember(community, { isModerator: true });
  const post = await insertPost(community, author, { status: 'hidden' });
  const [pollAsReader, ...privilegedPolls] = await Promise.all(
    [reader, author, moderator].map((member) => startPolling(community, member)),
  );

  await updateRow(community, 'posts', post, { title: 'A corrected title' });
  await addLikes(community, post, 1);
  for (const sendPoll of privilegedPolls) {
    const { changes } = await sendPoll();
    expect(changes.posts).toMatchObject([{ title: 'A corrected title', likeCount: 1 }]);
  }
  await sendValidRequest(community, author, 'DELETE', `/posts/${post.id}`);
  for (const sendPoll of privilegedPolls) {
    expect((await sendPoll()).changes.removedPostIds).toEqual([post.id]);
  }
  await updateRow(community, 'users', author, { displayName: 'Another Name' });
  expect((await pollAsReader()).changes).toEqual(NO_CHANGES);
});

test('reports a bookmark to its owner alone', async () => {
  const { reader, author } = community;
  const post = await insertPost(community, author);
  const pollAsReader = await startPolling(community, reader);
  const pollAsAuthor = await startPolling(community, author);

  await sendValidRequest(community, reader, 'PUT', `/posts/${post.id}/bookmark`);
  expect((await pollAsReader()).changes).toMatchObject({
    posts: [{ isBookmarked: true }],
    addedPostIds: [post.id],
  });
  await sendValidRequest(community, reader, 'DELETE', `/posts/${post.id}/bookmark`);
  expect((await pollAsReader()).changes.engagements).toMatchObject([{ isBookmarked: false }]);
  expect((await pollAsAuthor()).changes).toEqual(NO_CHANGES);
});

test("reports an author's new name and verified mark", async () => {
  const { reader, author } = community;
  await insertPost(community, author);
  const sendPoll = await startPolling(community, reader);
  await updateRow(community, 'users', author, { displayName: 'Library', verifiedAt: new Date() });

  expect((await sendPoll()).changes.authors).toMatchObject([
    { id: author.id, displayName: 'Library', isVerified: true },
  ]);
});

test('reports events that have started or ended', async () => {
  const sendPoll = await startPolling(community, community.reader);
  const { asOf } = await sendPoll();
  const boundary = new Date(Date.parse(asOf) + 1);
  const events = await Promise.all(
    [{ eventStart: boundary }, { eventStart: new Date(0), eventEnd: boundary }].map((period) =>
      insertPost(community, community.author, { category: 'event', ...period }),
    ),
  );
  // Without their log rows, only the passing of time can report them.
  await sql`delete from change_log`.execute(community.database);
  await waitUntil(() => expect(Date.now()).toBeGreaterThan(boundary.getTime() + 1));

  expect(getIds((await sendPoll()).changes.posts).sort()).toEqual(getIds(events).sort());
  expect((await sendPoll()).changes).toEqual(NO_CHANGES);
});

test("lists no changes after the member's blocks or account have changed", async () => {
  const { reader, author } = community;
  const sendPoll = await startPolling(community, reader);
  await insertBlock(community, reader, author);
  expect(await sendPoll()).toMatchObject({ changes: null, blockedMemberIds: [author.id] });

  // The block passes to the id that the author gets on rejoining.
  await sendValidRequest(community, author, 'DELETE', '/me');
  const { blockedMemberIds } = await sendPoll();
  expect(blockedMemberIds).toEqual([expect.not.stringMatching(author.id)]);

  await updateRow(community, 'users', reader, { suspendedUntil: new Date('2099-01-01') });
  expect(await sendPoll()).toMatchObject({ changes: null, status: { isSuspended: true } });
});
