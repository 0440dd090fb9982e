import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { isConnectionError } from '../../api/apiError';
import { useNetworkStore } from '../../store/networkStore';
import {
  loadNextPage,
  refreshList,
  reloadList,
  retryListRequest,
} from '../../store/posts/listLoading';
import { deriveList } from '../../store/posts/listPages';
import {
  clearListError,
  isListLoading,
  useListRequestStore,
  type ListRequest,
} from '../../store/posts/listRequests';
import type { ListSource } from '../../store/posts/listSource';
import { usePostStore, type PostList } from '../../store/posts/postState';
import { useStoredList } from './useStoredList';

const connectionRetryDelayMs = 3000;
/** Longer, since a server that responds with errors may be overloaded. */
const errorRetryDelayMs = 30_000;

export interface PostListState {
  /** Undefined while there is nothing to show, not even an empty state. */
  list: PostList | undefined;
  /** The request that is in flight or has failed. */
  request: ListRequest | undefined;
  /** The error of `request`, unless that is for the next page. */
  refreshError: Error | null;
  /** Repeats the failed request in place, and shows it as loading. */
  retryRequest: () => void;
  /** Undefined while there is a `request`. */
  requestNextPage: (() => void) | undefined;
}

/**
 * Returns the stored list at once, and loads it on mount. While its screen has the focus, it
 * reloads a list that is stale or outdated and repeats a failed request. None of these reorders
 * the list while `canReorder` returns false. Both arguments must keep their identity.
 */
export function usePostList(source: ListSource, canReorder?: () => boolean): PostListState {
  const list = useStoredList(source);
  const request = useListRequestStore((requests) => requests[source.key]);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const { isStale = false, isOutdated = false } = list ?? {};
  // Every loaded post was removed, as by a block, and the server has more.
  const isEmptyWithNextPage = list?.postIds.length === 0 && list.nextCursor !== null;
  const isUnavailable = list === undefined && (isOffline || Boolean(request?.error));

  useEffect(() => {
    void refreshList(source, canReorder);
    return useNetworkStore.subscribe((state) => {
      if (!state.isOffline) retryListRequest(source, canReorder);
    });
  }, [source, canReorder]);

  useEffect(() => {
    if (isUnavailable) usePostStore.setState((state) => deriveList(state, source));
  }, [isUnavailable, source]);

  useFocusEffect(
    useCallback(() => {
      if (request !== undefined || isListLoading(source.key)) return;
      if (isEmptyWithNextPage || (isOutdated && (canReorder?.() ?? true))) {
        void refreshList(source, canReorder);
      } else if (isStale) void reloadList(source.key);
    }, [request, isEmptyWithNextPage, isOutdated, isStale, source, canReorder]),
  );

  useFocusEffect(
    useCallback(() => {
      if (request === undefined || request.isPending || isOffline) return;
      const delayMs = isConnectionError(request.error) ? connectionRetryDelayMs : errorRetryDelayMs;
      const timer = setTimeout(() => retryListRequest(source, canReorder), delayMs);
      return () => clearTimeout(timer);
    }, [request, isOffline, source, canReorder]),
  );

  return {
    list: isEmptyWithNextPage ? undefined : list,
    request,
    refreshError: request?.kind === 'nextPage' ? null : (request?.error ?? null),
    retryRequest() {
      retryListRequest(source, canReorder);
      clearListError(source.key);
    },
    requestNextPage: request ? undefined : (): void => void loadNextPage(source.key),
  };
}
