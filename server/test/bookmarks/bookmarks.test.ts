import { expect, test } from 'vitest';

import {
  fetchAllIds,
  fetchPage,
  getIds,
  getTimeHoursAgo,
  setPostStatus,
  setUpCommunity,
} from '../feed/list-helpers';
import { insertPost } from '../support/factories';

const community = setUpCommunity();

const sendBookmark = async (method, post) =>
  (await community.sendRequest(community.reader, method, `/posts/${post.id}/bookmark`)).status;

const fetchBookmarkIds = (member = community.reader) =>
  fetchAllIds(community, member, '/me/bookmarks', { limit: 2 });

test('a bookmark is idempotent and private', async () => {
  const { reader, author } = community;
  const post = await insertPost(community, author);

  expect([await sendBookmark('PUT', post), await sendBookmark('PUT', post)]).toEqual([204, 204]);
  expect((await fetchPage(community, reader, `/posts/${post.id}`)).isBookmarked).toBe(true);
  expect((await fetchPage(community, author, `/posts/${post.id}`)).isBookmarked).toBe(false);
  expect(await fetchBookmarkIds()).toEqual([post.id]);
  expect(await fetchBookmarkIds(author)).toEqual([]);

  expect([await sendBookmark('DELETE', post), await sendBookmark('DELETE', post)]).toEqual([
    204, 204,
  ]);
  expect(await fetchBookmarkIds()).toEqual([]);
});

test('bookmarks are paged by the time of bookmarking, latest first', async () => {
  const posts = [];
  for (let index = 0; index < 5; index += 1) {
    const post = await insertPost(community, community.author);
    await community.database
      .insertInto('bookmarks')
      .values({ postId: post.id, userId: community.reader.id, createdAt: getTimeHoursAgo(index) })
      .execute();
    posts.push(post);
  }

  expect(await fetchBookmarkIds()).toEqual(getIds(posts));
});

test('a hidden post leaves the bookmarks until it is restored', async () => {
  const post = await insertPost(community, community.author);
  await sendBookmark('PUT', post);

  await setPostStatus(community, post, 'hidden');
  expect(await fetchBookmarkIds()).toEqual([]);
  expect(await sendBookmark('PUT', post)).toBe(404);

  await setPostStatus(community, post, 'visible');
  expect(await fetchBookmarkIds()).toEqual([post.id]);
});
