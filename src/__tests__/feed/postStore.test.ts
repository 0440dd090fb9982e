import {
  addPublishedPost,
  patchPost,
  removeAuthorPosts,
  removePost,
  upsertPosts,
} from '../../store/posts';
import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import { getList, usePostStore } from '../../store/posts/postState';
import { feedSources } from '../../store/posts/sources/feedSources';
import { bookmarksSource, myPostsSource } from '../../store/posts/sources/memberSources';
import { useSessionStore } from '../../store/sessionStore';
import { usePollStore } from '../../store/sync/pollStore';
import { createErrorResponse, stubApi, testUser } from '../support/apiStub';
import { createFeedServer, createPost, createPosts, flushTasks } from './feedSupport';

const ownAuthor = { id: testUser.id, displayName: testUser.displayName, faculty: null };
const createPage = (items) => ({ body: { items, nextCursor: null } });
const getIds = (key) => getList(key).postIds;

async function loadLists(posts) {
  usePostStore.setState(usePostStore.getInitialState());
  usePollStore.setState(usePollStore.getInitialState());
  useSessionStore.setState({ user: testUser });
  const server = createFeedServer(posts);
  const api = stubApi({
    ...server.routes,
    'GET /me/posts': createPage(posts.filter((post) => post.author.id === testUser.id)),
    'GET /me/bookmarks': createPage(posts.filter((post) => post.isBookmarked)),
  });
  const { home, news, extra } = feedSources;
  for (const source of [home, news, extra, myPostsSource, bookmarksSource]) {
    await refreshList(source);
  }
  return { api, server };
}

test('moves an edited post to its new category at the position of its date', async () => {
  const extraFields = { category: 'extra' } as const;
  await loadLists([createPost(1, extraFields), createPost(2), createPost(3, extraFields)]);
  upsertPosts([createPost(2, extraFields)]);

  expect(getIds('news')).toEqual([]);
  expect(getIds('extra')).toEqual(['post-1', 'post-2', 'post-3']);
  expect(getIds('home')).toEqual(['post-1', 'post-2', 'post-3']);
});

test('keeps a hidden post in My Posts alone, and returns it when restored', async () => {
  await loadLists([createPost(1, { author: ownAuthor, isBookmarked: true }), createPost(2)]);
  patchPost('post-1', { status: 'hidden' });
  expect(['home', 'news', 'bookmarks', 'mine'].map(getIds)).toEqual([
    ['post-2'],
    ['post-2'],
    [],
    ['post-1'],
  ]);

  patchPost('post-1', { status: 'visible' });
  expect(['news', 'bookmarks'].map(getIds)).toEqual([['post-1', 'post-2'], ['post-1']]);
  expect(getList('home').isStale).toBe(true);
});

test('puts a published post first in its lists, and lets the server rank it on Home', async () => {
  const { server } = await loadLists(createPosts(2));
  server.publishPost(createPost(9, { author: ownAuthor }), 1);
  addPublishedPost(server.posts[1]);
  await flushTasks();

  expect(getIds('news')).toEqual(['post-9', 'post-1', 'post-2']);
  expect(getIds('mine')).toEqual(['post-9']);
  expect(getIds('home')).toEqual(['post-1', 'post-9', 'post-2']);
});

test('does not let a response that was in flight revive deleted or blocked posts', async () => {
  const ownFields = { author: ownAuthor };
  await loadLists([createPost(1, ownFields), createPost(2), createPost(3, ownFields)]);
  const refresh = refreshList(feedSources.home);
  removePost('post-1');
  removeAuthorPosts('author-1');
  await refresh;

  expect(getIds('home')).toEqual(['post-3']);
});

test('continues after an expired cursor with no repeat, no gap and no newer post', async () => {
  const { api, server } = await loadLists(createPosts(70));
  const expectedIds = server.posts.map((post) => post.id);
  await loadNextPage('home');
  server.publishPost(createPost(99));
  api.setRoute('GET /posts', () => {
    api.setRoute('GET /posts', server.routes['GET /posts']);
    return createErrorResponse('cursor_expired');
  });

  expect(await loadNextPage('home')).toBe(true);
  expect(getIds('home').length).toBeGreaterThan(40);
  await loadNextPage('home');
  expect(getList('home')).toMatchObject({ postIds: expectedIds, nextCursor: null });
});

test('updates posts without reordering when reordering is not allowed', async () => {
  const { server } = await loadLists(createPosts(2));
  server.posts = [createPost(2, { likeCount: 50 }), createPost(1)];
  await refreshList(feedSources.home, () => false);

  expect(getIds('home')).toEqual(['post-1', 'post-2']);
  expect(usePostStore.getState().posts['post-2'].likeCount).toBe(50);
});
