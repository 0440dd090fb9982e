import { create } from 'zustand';

import { ApiError, hasErrorReason } from '../../api/apiError';
import { fetchPostPage, type PostPage } from '../../api/services/feed.service';
import type { ListKey, ListSource } from './listSources';
import {
  getList,
  mergeLists,
  mergePosts,
  readIntoStore,
  usePostStore,
  type PostState,
} from './postState';

export interface ListRequest {
  kind: 'refresh' | 'nextPage';
  /** Null while the request is in flight. */
  error: Error | null;
  controller: AbortController;
}

/** The request of each list that is in flight or has failed. A list has at most one. */
export const useListRequestStore = create<Partial<Record<ListKey, ListRequest>>>(() => ({}));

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
  const hasFailed = error !== null && !(error instanceof ApiError && error.kind === 'cancelled');
  useListRequestStore.setState({ [key]: hasFailed ? { ...request, error } : undefined });
  return error === null;
}

/**
 * Loads the first page. If `canReorder` returns false when it arrives, the stored posts are
 * updated and the list keeps its order. Returns true on success.
 */
export function refreshList(
  { key, url }: ListSource,
  canReorder: () => boolean = () => true,
): Promise<boolean> {
  function storeFirstPage(state: PostState, { items, nextCursor, asOf }: PostPage): PostState {
    const list = state.lists[key];
    const postIds = items.map((post) => post.id);
    return mergeLists(mergePosts(state, items), [
      list?.url === url && list.postIds.length > 0 && !canReorder()
        ? { ...list, isStale: false }
        : { key, url, postIds, nextCursor, asOf: asOf ?? null, isStale: false },
    ]);
  }
  return runListRequest(key, 'refresh', (signal) =>
    readIntoStore(() => fetchPostPage(url, '', signal), storeFirstPage),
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
function fetchNextPage(url: string, cursor: string, signal: AbortSignal): Promise<PostPage> {
  return fetchPostPage(url, cursor, signal).catch((error: unknown) => {
    if (hasErrorReason(error, 'cursor_expired') || hasErrorReason(error, 'invalid_cursor')) {
      return fetchPostPage(url, '', signal);
    }
    throw error;
  });
}

/**
 * Loads pages until the list has grown or ended. Returns false if that failed, if the list is
 * complete, or if another of its requests is in flight.
 */
export async function loadNextPage(key: ListKey): Promise<boolean> {
  const initialList = getList(key);
  if (initialList === undefined || initialList.nextCursor === null) return false;
  if (useListRequestStore.getState()[key]?.error === null) return false;

  return runListRequest(key, 'nextPage', async (signal) => {
    let list = getList(key);
    while (list && list.nextCursor !== null && list.postIds.length <= initialList.postIds.length) {
      const { url, nextCursor } = list;
      await readIntoStore(
        () => fetchNextPage(url, nextCursor, signal),
        (state, page) => appendPage(state, key, page),
      );
      list = getList(key);
    }
  });
}

export function discardList(key: ListKey): void {
  useListRequestStore.getState()[key]?.controller.abort();
  useListRequestStore.setState({ [key]: undefined });
  const { [key]: discardedList, ...lists } = usePostStore.getState().lists;
  usePostStore.setState({ lists });
}
