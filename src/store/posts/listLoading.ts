import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { hasErrorReason, isCancellation } from '../../api/apiError';
import { fetchPostPage, type ListEndpoint, type PostPage } from '../../api/services/feed.service';
import { hasSameParams, type ListKey, type ListSource } from './listSources';
import {
  getList,
  mergeLists,
  mergePosts,
  readIntoStore,
  usePostStore,
  type PostList,
  type PostState,
} from './postState';

/** List length at which `loadUntilPost` stops looking. */
const maxLookupDepth = 200;

export interface ListRequest {
  kind: 'refresh' | 'nextPage';
  /** Null while the request is in flight. */
  error: Error | null;
  controller: AbortController;
}

/** The request of each list that is in flight or has failed. A list has at most one. */
export const useListRequestStore = create<Partial<Record<ListKey, ListRequest>>>(() => ({}));

export function isListLoading(key: ListKey): boolean {
  return useListRequestStore.getState()[key]?.error === null;
}

export function useIsListRefreshing(key: ListKey): boolean {
  return useListRequestStore(({ [key]: request }) => request?.kind === 'refresh' && !request.error);
}

/** Aborts the list's previous request and runs `send`. Returns true if it succeeded. */
async function runListRequest(
  key: ListKey,
  kind: ListRequest['kind'],
  send: (signal: AbortSignal) => Promise<unknown>,
): Promise<boolean> {
  const request: ListRequest = { kind, error: null, controller: new AbortController() };
  useListRequestStore.getState()[key]?.controller.abort();
  useListRequestStore.setState({ [key]: request });

  const error = await send(request.controller.signal).then(
    () => null,
    (reason: Error) => reason,
  );
  if (useListRequestStore.getState()[key] !== request) return false;
  const hasFailed = error !== null && !isCancellation(error);
  useListRequestStore.setState({ [key]: hasFailed ? { ...request, error } : undefined });
  return error === null;
}

/**
 * Loads the first page. If `canReorder` returns false when it arrives, the stored posts are
 * updated and the list keeps its order. Returns true on success.
 */
export function refreshList(
  source: ListSource,
  canReorder: () => boolean = () => true,
): Promise<boolean> {
  function storeFirstPage(state: PostState, { items, nextCursor, asOf }: PostPage): PostState {
    const list = state.lists[source.key];
    const postIds = replaceEqualDeep(
      list?.postIds,
      items.map((post) => post.id),
    );
    const revision = (list?.revision ?? 0) + Number(postIds !== list?.postIds);
    return mergeLists(mergePosts(state, items), [
      list && hasSameParams(list, source) && list.postIds.length > 0 && !canReorder()
        ? { ...list, isStale: false }
        : { ...source, postIds, nextCursor, asOf: asOf ?? null, revision, isStale: false },
    ]);
  }
  return runListRequest(source.key, 'refresh', (signal) =>
    readIntoStore(() => fetchPostPage(source, '', signal), storeFirstPage),
  );
}

function appendPage(state: PostState, key: ListKey, { items, nextCursor }: PostPage): PostState {
  const list = state.lists[key];
  if (list === undefined) return state;
  // After a restart from the first page, posts newer than the list wait for its next refresh.
  const pageIds = items
    .filter(({ createdAt }) => list.asOf === null || createdAt <= list.asOf)
    .map((post) => post.id);
  const postIds = [...new Set([...list.postIds, ...pageIds])];
  return mergeLists(mergePosts(state, items), [{ ...list, postIds, nextCursor }]);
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

/** Loads pages until `isSufficient` accepts the list or the list ends. Returns true on success. */
function loadPages(key: ListKey, isSufficient: (list: PostList) => boolean): Promise<boolean> {
  return runListRequest(key, 'nextPage', async (signal) => {
    for (let list = getList(key); list && !isSufficient(list); list = getList(key)) {
      const { nextCursor, path, params } = list;
      if (nextCursor === null) return;
      await readIntoStore(
        () => fetchNextPage({ path, params }, nextCursor, signal),
        (state, page) => appendPage(state, key, page),
      );
    }
  });
}

/** Returns false if the request failed, the list is complete, or another request is in flight. */
export async function loadNextPage(key: ListKey): Promise<boolean> {
  const list = getList(key);
  if (list === undefined || list.nextCursor === null || isListLoading(key)) return false;
  // After a restart from the first page, several pages may add nothing.
  return loadPages(key, ({ postIds }) => postIds.length > list.postIds.length);
}

/** Loads pages until the list holds one of `targetIds`. Returns the first such index, or -1. */
export async function loadUntilPost(key: ListKey, targetIds: readonly string[]): Promise<number> {
  const findTargetIndex = (): number =>
    getList(key)?.postIds.findIndex((postId) => targetIds.includes(postId)) ?? -1;
  await loadPages(
    key,
    ({ postIds }) => findTargetIndex() !== -1 || postIds.length >= maxLookupDepth,
  );
  return findTargetIndex();
}

export function discardList(key: ListKey): void {
  useListRequestStore.getState()[key]?.controller.abort();
  useListRequestStore.setState({ [key]: undefined });
  const { [key]: discardedList, ...lists } = usePostStore.getState().lists;
  usePostStore.setState({ lists });
}
