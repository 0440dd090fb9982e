import { upsertPosts } from '../../store/posts';
import { evictUnusedPosts, retainEntry } from '../../store/posts/eviction';
import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import { defineListSource } from '../../store/posts/listSource';
import { getList, usePostStore } from '../../store/posts/postState';
import { feedSources } from '../../store/posts/sources/feedSources';
import { createSearchSource } from '../../store/posts/sources/searchSource';
import { stubApi } from '../support/apiStub';
import { createFeedServer, createPost, createPosts, flushTasks } from './feedSupport';

const createPage = (items) => ({ body: { items, nextCursor: null, matchedWordIndexes: {} } });
const getStoredIds = () => Object.keys(usePostStore.getState().posts).sort();

beforeEach(() => usePostStore.setState(usePostStore.getInitialState()));

test('keeps a separate list for each set of arguments, in any order of responses', async () => {
  const respondByQuery = {};
  stubApi({
    'GET /search': ({ query }) => new Promise((resolve) => (respondByQuery[query.q] = resolve)),
  });
  const sources = [createSearchSource('li', ''), createSearchSource('library', '')];
  const [firstSearch, secondSearch] = sources.map((source) => refreshList(source));
  respondByQuery.library(createPage([createPost(2)]));
  await secondSearch;
  respondByQuery.li(createPage([createPost(1)]));
  await firstSearch;

  expect(sources.map(({ key }) => getList(key).postIds)).toEqual([['post-1'], ['post-2']]);
});

test('evicts a released list, and the posts that no list or screen holds', async () => {
  const posts = createPosts(3);
  stubApi({ ...createFeedServer([posts[0]]).routes, 'GET /search': createPage(posts) });
  const searchSource = createSearchSource('library', '');
  const releaseList = retainEntry(searchSource.key);
  const releasePost = retainEntry('post-3');
  await refreshList(feedSources.home);
  await refreshList(searchSource);
  upsertPosts([createPost(4, { status: 'hidden' })]);
  evictUnusedPosts();
  expect(getStoredIds()).toEqual(['post-1', 'post-2', 'post-3']);

  releaseList();
  await flushTasks();
  expect(getList(searchSource.key)).toBeUndefined();
  expect(getStoredIds()).toEqual(['post-1', 'post-3']);

  releasePost();
  await flushTasks();
  expect(getStoredIds()).toEqual(['post-1']);
});

test('collects metadata over the pages, and starts again with a refresh', async () => {
  stubApi(createFeedServer(createPosts(25)).routes);
  const source = defineListSource('pageSizes', () => ({
    ...feedSources.news,
    reduceMetadata: (page, pageSizes = []) => [...pageSizes, page.items.length],
  }))();
  await refreshList(source);
  await loadNextPage(source.key);
  expect(getList(source.key).metadata).toEqual([20, 5]);

  await refreshList(source);
  expect(getList(source.key).metadata).toEqual([20]);
});
