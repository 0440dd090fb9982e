import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useNetworkStore } from '../../store/networkStore';
import { retainEntry } from '../../store/posts/eviction';
import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import {
  isListLoading,
  useListRequestStore,
  type ListRequest,
} from '../../store/posts/listRequests';
import type { ListSource } from '../../store/posts/listSource';
import { usePostStore, type PostList } from '../../store/posts/postState';
import { useForegroundEffect } from '../common/useForegroundEffect';

export interface PostListState {
  /** Undefined while there is nothing to show, not even an empty state. */
  list: PostList | undefined;
  /** The request that is in flight or has failed. */
  request: ListRequest | undefined;
}

/**
 * Returns the stored list of `source` without loading it. After `source` changes, the previous list
 * stays until the new one has loaded or failed, so that search does not flicker.
 */
export function useStoredList<Metadata>(
  source: ListSource<Metadata>,
): PostList<Metadata> | undefined {
  const isLoaded = usePostStore(({ lists }) => source.key in lists);
  const hasFailed = useListRequestStore((requests) => Boolean(requests[source.key]?.error));
  const [shownKey, setShownKey] = useState(source.key);
  if (shownKey !== source.key && (isLoaded || hasFailed)) setShownKey(source.key);
  useEffect(() => retainEntry(source.key), [source.key]);
  useEffect(() => retainEntry(shownKey), [shownKey]);

  const list = usePostStore(({ lists }) => lists[shownKey]) as PostList<Metadata> | undefined;
  return shownKey === source.key || list?.postIds.length ? list : undefined;
}

/**
 * Returns the stored list at once and keeps it current: on mount, once it is stale, on return to
 * the foreground and on reconnection. None of these reorders it while `canReorder` returns false.
 * Both arguments must keep their identity between renders.
 */
export function usePostList(source: ListSource, canReorder?: () => boolean): PostListState {
  const navigation = useNavigation();
  const list = useStoredList(source);
  const request = useListRequestStore((requests) => requests[source.key]);
  // Every loaded post was removed, as by a block, and the server has more.
  const isEmptyWithNextPage = list?.postIds.length === 0 && list.nextCursor !== null;
  const needsRefresh = request === undefined && (isEmptyWithNextPage || list?.isStale === true);

  useEffect(() => {
    void refreshList(source, canReorder);
    return useNetworkStore.subscribe(({ isOffline }) => {
      const failedRequest = useListRequestStore.getState()[source.key];
      if (isOffline || !failedRequest?.error) return;
      if (failedRequest.kind === 'nextPage') void loadNextPage(source.key);
      else void refreshList(source, canReorder);
    });
  }, [source, canReorder]);

  useFocusEffect(
    useCallback(() => {
      if (needsRefresh) refreshIdleList(source, canReorder);
    }, [needsRefresh, source, canReorder]),
  );

  useForegroundEffect(() => {
    // The reader resumes what they were reading, even at the top.
    if (navigation.isFocused()) refreshIdleList(source, canReorder && (() => false));
  });

  return { list: isEmptyWithNextPage ? undefined : list, request };
}

function refreshIdleList(source: ListSource, canReorder?: () => boolean): void {
  if (!isListLoading(source.key)) void refreshList(source, canReorder);
}
