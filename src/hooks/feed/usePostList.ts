import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useNetworkStore } from '../../store/networkStore';
import {
  isListLoading,
  loadNextPage,
  refreshList,
  useListRequestStore,
  type ListRequest,
} from '../../store/posts/listLoading';
import { hasSameParams, type ListSource } from '../../store/posts/listSources';
import { usePostStore, type PostList } from '../../store/posts/postState';
import { useForegroundEffect } from '../common/useForegroundEffect';

export interface PostListState {
  /** Undefined while there is nothing to show, not even an empty state. */
  list: PostList | undefined;
  /** The request that is in flight or has failed. */
  request: ListRequest | undefined;
}

/**
 * Returns the stored list at once and keeps it current: on mount, once it is stale, on return to
 * the foreground and on reconnection. None of these reorders it while `canReorder` returns false.
 * Both arguments must keep their identity between renders.
 */
export function usePostList(source: ListSource, canReorder?: () => boolean): PostListState {
  const navigation = useNavigation();
  const list = usePostStore((state) => state.lists[source.key]);
  const request = useListRequestStore((requests) => requests[source.key]);
  const hasPosts = list !== undefined && list.postIds.length > 0;
  // Every loaded post was removed, as by a block, and the server has more.
  const isDepleted = list !== undefined && !hasPosts && list.nextCursor !== null;
  const needsRefresh = request === undefined && (isDepleted || list?.isStale === true);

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

  // The previous posts stay while changed params load, so that search does not flicker.
  const isUsable = list && hasSameParams(list, source) ? !isDepleted : hasPosts && !request?.error;
  return { list: isUsable ? list : undefined, request };
}

function refreshIdleList(source: ListSource, canReorder?: () => boolean): void {
  if (!isListLoading(source.key)) void refreshList(source, canReorder);
}
