import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePostList } from '../../hooks/feed/usePostList';
import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import type { ListSource } from '../../store/posts/listSource';
import { ThemedRefreshControl } from '../common';
import { FirstPageStatus, NextPageStatus, RefreshStatus } from './PostListStatus';
import { getRowType, PostRow } from './PostRow';

/** Up to this scroll offset the reader has not left the top of the list. */
const maxTopOffset = 8;
/** At the top, a header that loads after the rows is revealed instead of growing out of view. */
const scrollAnchoring = { autoscrollToTopThreshold: maxTopOffset };
/** Distance from the end, in screen heights, at which the next page is requested. */
const prefetchScreenCount = 2;

export interface PostListHandle {
  refreshFromTop: () => void;
  scrollToIndex: (index: number) => void;
}

export interface PostListProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Must keep its identity between renders. */
  source: ListSource;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown after the last post. */
  footer?: ReactElement;
  /** Drawn over the rows. */
  overlay?: ReactNode;
  /** Features the first row. */
  hasLeadStory?: boolean;
  /** Height of a bar that covers the bottom of the list, above the safe area. */
  bottomBarHeight?: number;
  /** Called when the member asks for a refresh. */
  onRefresh?: () => void;
  onOpenPost?: () => void;
  ref?: Ref<PostListHandle>;
}

/** Any list of posts, with its loading, empty, error and offline states. */
export function PostList({
  source,
  emptyState,
  header,
  footer,
  overlay,
  hasLeadStory = false,
  bottomBarHeight = 0,
  onScroll,
  onRefresh,
  onOpenPost,
  ref,
}: PostListProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<string>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // State, so that the scroll waits for the render of the rows that were just loaded.
  const [scrollTarget, setScrollTarget] = useState<{ index: number }>();
  const isAtTop = useCallback(
    () => (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) <= maxTopOffset,
    [],
  );
  const { list, request } = usePostList(source, isAtTop);
  const revision = list && `${list.source.key}:${list.revision}`;
  const refreshError = request?.kind === 'refresh' ? request.error : null;

  function refreshFromTop(): void {
    // iOS shifts the content to show the spinner, which would interrupt a scroll animation.
    if (isAtTop()) setIsRefreshing(true);
    else listRef.current?.scrollToTop({ animated: true });
    onRefresh?.();
    void refreshList(source).then(() => setIsRefreshing(false));
  }

  function loadMorePosts(): void {
    void loadNextPage(source.key);
  }

  useImperativeHandle(ref, () => ({
    refreshFromTop,
    scrollToIndex: (index) => setScrollTarget({ index }),
  }));
  useLayoutEffect(() => {
    if (!isAtTop()) listRef.current?.scrollToTop({ animated: false });
  }, [revision, isAtTop]);
  useEffect(() => {
    if (scrollTarget) void listRef.current?.scrollToIndex({ ...scrollTarget, animated: true });
  }, [scrollTarget]);

  const openPost = useCallback(
    (postId: string) => {
      navigation.navigate('PostDetail', { postId });
      onOpenPost?.();
    },
    [navigation, onOpenPost],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item, index }) => (
      <PostRow postId={item} canBeFeatured={hasLeadStory && index === 0} onOpen={openPost} />
    ),
    [hasLeadStory, openPost],
  );
  // FlashList holds the first visible key in position. New keys keep it from following a post
  // that a refresh has moved down.
  const getRowKey = useCallback((postId: string) => `${revision}:${postId}`, [revision]);

  const nextPageStatus = <NextPageStatus error={request?.error ?? null} onRetry={loadMorePosts} />;
  return (
    <>
      {list && <RefreshStatus error={refreshError} onRetry={refreshFromTop} />}
      <View style={styles.container}>
        <FlashList
          ref={listRef}
          testID={`post-list-${source.name}`}
          data={list?.postIds}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          maintainVisibleContentPosition={scrollAnchoring}
          ListHeaderComponent={list && header}
          ListEmptyComponent={
            list ? emptyState : <FirstPageStatus error={refreshError} onRetry={refreshFromTop} />
          }
          ListFooterComponent={
            list?.postIds.length ? (list.nextCursor === null ? footer : nextPageStatus) : null
          }
          onEndReached={request === undefined ? loadMorePosts : undefined}
          onEndReachedThreshold={prefetchScreenCount}
          onScroll={onScroll}
          refreshControl={
            <ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshFromTop} />
          }
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + bottomBarHeight }}
        />
        {overlay}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
