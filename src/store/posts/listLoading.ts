import { replaceEqualDeep } from '@tanstack/react-query';

import { hasErrorReason } from '../../api/apiError';
import { fetchPostPage, type ListEndpoint, type PostPage } from '../../api/services/feed.service';
import { isListLoading, runListRequest } from './listRequests';
import type { ListSource } from './listSource';
import {
  getList,
  mergeLists,
  mergePosts,
  readIntoStore,
  type PostList,
  type PostState,
} from './postState';

/** List length at which `loadUntilPost` stops looking. */
const maxLookupDepth = 200;

/**
 * Loads the first page. If `canReorder` returns false when it arrives, the stored posts are
 * updated and the list keeps its order. Returns true on success.
 */
export function refreshList(
  source: ListSource,
  canReorder: () => boolean = () => true,
): Promise<boolean> {
  function storeFirstPage(state: PostState, page: PostPage): PostState {
    const { items, nextCursor, asOf = null } = page;
    const metadata = source.reduceMetadata?.(page, undefined);
    const list = state.lists[source.key];
    const postIds = replaceEqualDeep(
      list?.postIds,
      items.map((post) => post.id),
    );
    const revision = (list?.revision ?? 0) + Number(postIds !== list?.postIds);
    return mergeLists(mergePosts(state, items), [
      list && list.postIds.length > 0 && !canReorder()
        ? { ...list, isStale: false }
        : { source, postIds, nextCursor, asOf, metadata, revision, isStale: false },
    ]);
  }
  return runListRequest(source.key, 'refresh', (signal) =>
    readIntoStore(() => fetchPostPage(source, '', signal), storeFirstPage),
  );
}

function appendPage(state: PostState, key: string, page: PostPage): PostState {
  const { items, nextCursor } = page;
  const list = state.lists[key];
  if (list === undefined) return state;
  // After a restart from the first page, posts newer than the list wait for its next refresh.
  const pageIds = items
    .filter(({ createdAt }) => list.asOf === null || createdAt <= list.asOf)
    .map((post) => post.id);
  const postIds = [...new Set([...list.postIds, ...pageIds])];
  const metadata = list.source.reduceMetadata?.(page, list.metadata);
  return mergeLists(mergePosts(state, items), [{ ...list, postIds, nextCursor, metadata }]);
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
  return runListRequest(key, 'nextPage', async (signal) => {
    for (let list = getList(key); list && !shouldStopPaging(list); list = getList(key)) {
      const { nextCursor, source } = list;
      if (nextCursor === null) return;
      await readIntoStore(
        () => fetchNextPage(source, nextCursor, signal),
        (state, page) => appendPage(state, key, page),
      );
    }
  });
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
