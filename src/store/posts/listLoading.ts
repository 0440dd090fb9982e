import { MAX_PAGE_SIZE, type Post } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { fetchPostPage, type ListEndpoint, type PostPage } from '../../api/services/feed.service';
import { reconcilePosts } from './listMembership';
import { extendList, replaceList } from './listPages';
import { isListLoading, runListRequest, useListRequestStore } from './listRequests';
import type { ListSource } from './listSource';
import { getList, readIntoStore, usePostStore, type PostList } from './postState';

/** List length at which `loadUntilPost` stops looking. */
const maxLookupDepth = 200;
/** Most posts that one `reloadList` reads. Paging fills in the rest. */
const maxReloadDepth = 500;

/** Reads pages from the top until `shouldStopPaging` returns true for their posts. */
async function fetchFirstPages(
  endpoint: ListEndpoint,
  shouldStopPaging: (posts: Post[]) => boolean,
  signal: AbortSignal,
): Promise<PostPage[]> {
  const pages: PostPage[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await fetchPostPage(endpoint, cursor, signal);
    pages.push(page);
    cursor = shouldStopPaging(pages.flatMap(({ items }) => items)) ? null : page.nextCursor;
  }
  return pages;
}

/**
 * Replaces the list with its first page. If `canReorder` returns false when that arrives, the
 * stored posts are updated and the list keeps its order. Returns true on success.
 */
export function refreshList(
  source: ListSource,
  canReorder: () => boolean = () => true,
): Promise<boolean> {
  const { key, preloadLength = 0 } = source;
  const sendRequest = (signal: AbortSignal): Promise<unknown> =>
    readIntoStore(
      () => fetchFirstPages(source, (posts) => posts.length >= preloadLength, signal),
      (state, pages) =>
        state.lists[key]?.postIds.length && !canReorder()
          ? reconcilePosts(state, pages[0]!.items)
          : replaceList(state, source, pages),
    );
  return runListRequest(key, 'refresh', sendRequest);
}

/** Reads the loaded part of a list again, and inserts the posts that it lacks. */
export async function reloadList(key: string): Promise<boolean> {
  const list = getList(key);
  if (list === undefined || isListLoading(key)) return false;
  const { path, params, order } = list.source;
  const lastPost = usePostStore.getState().posts[list.postIds.at(-1) ?? ''];
  const coversList = (posts: Post[]): boolean =>
    typeof order === 'function' && lastPost
      ? posts.some((post) => order(post, lastPost) >= 0)
      : posts.length >= list.postIds.length;
  const sendRequest = (signal: AbortSignal): Promise<unknown> =>
    readIntoStore(
      () =>
        fetchFirstPages(
          { path, params: { ...params, limit: String(MAX_PAGE_SIZE) } },
          (posts) => coversList(posts) || posts.length >= maxReloadDepth,
          signal,
        ),
      (state, pages) => extendList(state, key, pages, 'top'),
    );
  return runListRequest(key, 'reload', sendRequest);
}

/** Restarts from the first page if the server no longer accepts `cursor`. */
function fetchNextPage(
  endpoint: ListEndpoint,
  cursor: string,
  signal: AbortSignal,
): Promise<PostPage> {
  return fetchPostPage(endpoint, cursor, signal).catch((error: unknown) => {
    if (hasErrorReason(error, 'cursor_expired') || hasErrorReason(error, 'invalid_cursor')) {
      return fetchPostPage(endpoint, '', signal);
    }
    throw error;
  });
}

/** Loads pages until `shouldStopPaging` returns true or the list ends. Returns true on success. */
function loadPages(key: string, shouldStopPaging: (list: PostList) => boolean): Promise<boolean> {
  async function sendRequests(signal: AbortSignal): Promise<void> {
    for (let list = getList(key); list && !shouldStopPaging(list); list = getList(key)) {
      const { nextCursor, source } = list;
      if (nextCursor === null) return;
      await readIntoStore(
        () => fetchNextPage(source, nextCursor, signal),
        (state, page) => extendList(state, key, [page], 'cursor'),
      );
    }
  }
  return runListRequest(key, 'nextPage', sendRequests);
}

/** Returns false if the request failed, the list is complete, or another request is in flight. */
export async function loadNextPage(key: string): Promise<boolean> {
  const list = getList(key);
  if (list === undefined || list.nextCursor === null || isListLoading(key)) return false;
  // After a restart from the first page, several pages may add nothing.
  return loadPages(key, ({ postIds }) => postIds.length > list.postIds.length);
}

/** Loads pages until the list holds one of `targetIds`. Returns the first such index, or -1. */
export async function loadUntilPost(key: string, targetIds: readonly string[]): Promise<number> {
  const findTargetIndex = (): number =>
    getList(key)?.postIds.findIndex((postId) => targetIds.includes(postId)) ?? -1;
  await loadPages(
    key,
    ({ postIds }) => findTargetIndex() !== -1 || postIds.length >= maxLookupDepth,
  );
  return findTargetIndex();
}

/** Repeats the list's failed request. It reorders the list only if `canReorder` returns true. */
export function retryListRequest(source: ListSource, canReorder?: () => boolean): void {
  const request = useListRequestStore.getState()[source.key];
  if (request === undefined || request.isPending) return;
  if (request.kind === 'refresh') void refreshList(source, canReorder);
  else void (request.kind === 'reload' ? reloadList : loadNextPage)(source.key);
}
