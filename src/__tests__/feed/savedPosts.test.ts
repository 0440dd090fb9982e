import AsyncStorage from '@react-native-async-storage/async-storage';

import { patchPost } from '../../store/posts';
import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import { getList, usePostStore } from '../../store/posts/postState';
import { feedSources } from '../../store/posts/sources/feedSources';
import { addRecentSearch, useRecentSearchStore } from '../../store/recentSearchStore';
import { flushUserStores, loadUserStores, unloadUserStores } from '../../store/userStores';
import { stubApi } from '../support/apiStub';
import { createFeedServer, createPosts } from './feedSupport';

const userId = 'user-1';

async function loadWholeLists(posts, keys = ['home']) {
  await loadUserStores(userId);
  stubApi(createFeedServer(posts).routes);
  for (const key of keys) {
    await refreshList(feedSources[key]);
    while (await loadNextPage(key));
  }
  await flushUserStores();
}

async function readPostRows() {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.includes(':posts:')));
}

async function overwriteRow(keySuffix, value) {
  const [key] = (await readPostRows()).find(([rowKey]) => rowKey.endsWith(keySuffix));
  await AsyncStorage.setItem(key, value);
}

test('saves the first 100 posts of a list, and continues after them', async () => {
  const posts = createPosts(130);
  const postIds = posts.map((post) => post.id);
  await loadWholeLists(posts);
  await loadUserStores(userId);
  expect(getList('home').postIds).toEqual(postIds.slice(0, 100));

  await loadNextPage('home');
  expect(getList('home').postIds).toEqual(postIds.slice(0, 120));
});

test("stays far inside Android's limits with the largest posts, and keeps every list's top", async () => {
  const categories = ['news', 'event', 'extra'];
  const posts = createPosts(300, { body: '😀'.repeat(5000) }).map((post, index) => ({
    ...post,
    category: categories[index % categories.length],
  }));
  await loadWholeLists(posts, categories);

  const rowSizes = (await readPostRows()).map(([key, value]) => Buffer.byteLength(key + value));
  expect(Math.max(...rowSizes)).toBeLessThan(25_000);
  expect(rowSizes.reduce((sum, size) => sum + size)).toBeLessThan(3_100_000);
  await loadUserStores(userId);
  for (const key of categories) expect(getList(key).postIds.length).toBeGreaterThanOrEqual(40);
});

test('writes one row for a like, and repeats a write that failed', async () => {
  await loadWholeLists(createPosts(130));
  jest.mocked(AsyncStorage.multiSet).mockClear().mockRejectedValueOnce(new Error('disk full'));
  patchPost('post-3', { isLiked: true, likeCount: 1 });
  await flushUserStores();
  await flushUserStores();

  const writtenRows = jest.mocked(AsyncStorage.multiSet).mock.calls.map(([rows]) => rows);
  expect(writtenRows.map((rows) => rows.length)).toEqual([1, 1]);
  await loadUserStores(userId);
  expect(usePostStore.getState().posts['post-3'].isLiked).toBe(true);
});

test.each(['{"postIds":["post-1"', 'null', '7', '{"key":"home","path":"/posts","postIds":3}'])(
  'discards the corrupt list %s and nothing else',
  async (corruptValue) => {
    await loadWholeLists(createPosts(2), ['home', 'news']);
    addRecentSearch('library');
    await overwriteRow('list:home', corruptValue);
    await loadUserStores(userId);

    expect(getList('home')).toBeUndefined();
    expect(getList('news').postIds).toEqual(['post-1', 'post-2']);
    expect(useRecentSearchStore.getState().queries).toEqual(['library']);
  },
);

test('cuts a list before a corrupt post, and loads the rest again', async () => {
  const posts = createPosts(3);
  await loadWholeLists(posts);
  await overwriteRow('post:post-2', JSON.stringify({ ...posts[1], author: null }));
  await loadUserStores(userId);
  expect(getList('home').postIds).toEqual(['post-1']);

  await loadNextPage('home');
  expect(getList('home').postIds).toEqual(['post-1', 'post-2', 'post-3']);
});

test('opens the lists that 1.0.0 saved, and gives their posts the newer fields', async () => {
  const { version, attendeeCount, isAttending, isCancelled, ...post } = createPosts(1)[0];
  const list = { key: 'news', path: '/posts', params: { feed: 'news' }, postIds: [post.id] };
  await AsyncStorage.multiSet([
    [`quadwire:user:${userId}:posts:v1:post:${post.id}`, JSON.stringify(post)],
    [`quadwire:user:${userId}:posts:v1:list:news`, JSON.stringify({ ...list, nextCursor: null })],
  ]);
  await loadUserStores(userId);

  expect(getList('news')).toMatchObject({ source: feedSources.news, postIds: [post.id] });
  const addedFields = { version: 0, attendeeCount: 0, isAttending: false, isCancelled: false };
  expect(usePostStore.getState().posts[post.id]).toMatchObject({ ...post, ...addedFields });
});

test('erases saved posts when the session ends, also with a write in flight', async () => {
  await loadWholeLists(createPosts(3));
  patchPost('post-1', { likeCount: 5 });
  await Promise.all([flushUserStores(), unloadUserStores('session')]);

  expect(await readPostRows()).toEqual([]);
  expect(usePostStore.getState()).toEqual({ posts: {}, lists: {} });
});
