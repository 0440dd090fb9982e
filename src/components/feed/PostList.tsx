import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePostList } from '../../hooks/feed/usePostList';
import { useScrollAnchor } from '../../hooks/feed/useScrollAnchor';
import { refreshList } from '../../store/posts/listLoading';
import type { ListSource } from '../../store/posts/listSource';
import { ThemedRefreshControl } from '../common';
import { RecyclingList } from '../list/RecyclingList';
import { FeedHeader } from './FeedHeader';
import { ListUpdateButton } from './ListUpdateButton';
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
}

export interface PostListProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Must keep its identity between renders. */
  source: ListSource;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown after the last post. */
  footer?: ReactElement;
  /** Features the first row. */
  hasLeadStory?: boolean;
  /** False for a list that the member fills by opening its posts. */
  dimsOpenedPosts?: boolean;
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
  hasLeadStory = false,
  dimsOpenedPosts = true,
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
  const [isScrolled, setIsScrolled] = useState(false);
  // State, so that the scroll waits for the render of the rows that were just loaded.
  const [scrollTarget, setScrollTarget] = useState<{ index: number }>();
  const isAtTop = useCallback(
    () => (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) <= maxTopOffset,
    [],
  );
  const { list, request, refreshError, retryRequest, requestNextPage } = usePostList(
    source,
    isAtTop,
  );
  const revision = list && `${list.source.key}:${list.revision}`;
  const restoreScrollAnchor = useScrollAnchor(source.key, listRef, isAtTop);

  function refreshFromTop(): void {
    // iOS shifts the content to show the spinner, which would interrupt a scroll animation.
    if (isAtTop()) setIsRefreshing(true);
    else listRef.current?.scrollToTop({ animated: true });
    onRefresh?.();
    void refreshList(source).then(() => setIsRefreshing(false));
  }

  function scrollToRow(index: number): void {
    if (index > 0) setScrollTarget({ index });
    else listRef.current?.scrollToTop({ animated: true });
  }

  useImperativeHandle(ref, () => ({ refreshFromTop }));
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
  // FlashList does not render a row again when only its index changes.
  const leadPostId = hasLeadStory ? list?.postIds[0] : undefined;
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <PostRow
        postId={item}
        canBeFeatured={item === leadPostId}
        canBeDimmed={dimsOpenedPosts}
        onOpen={openPost}
      />
    ),
    [leadPostId, dimsOpenedPosts, openPost],
  );
  // FlashList holds the first visible key in position. New keys keep it from following a post
  // that a refresh has moved down.
  const getRowKey = useCallback((postId: string) => `${revision}:${postId}`, [revision]);

  const nextPageStatus = <NextPageStatus error={request?.error ?? null} onRetry={retryRequest} />;
  return (
    <>
      {list && <RefreshStatus error={refreshError} onRetry={retryRequest} />}
      <View style={styles.container}>
        <RecyclingList
          ref={listRef}
          testID={`post-list-${source.name}`}
          data={list?.postIds}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          maintainVisibleContentPosition={scrollAnchoring}
          ListHeaderComponent={
            list && header && <FeedHeader isAtTop={!isScrolled}>{header}</FeedHeader>
          }
          ListEmptyComponent={
            list ? emptyState : <FirstPageStatus error={refreshError} onRetry={retryRequest} />
          }
          ListFooterComponent={
            list?.postIds.length ? (list.nextCursor === null ? footer : nextPageStatus) : null
          }
          onEndReached={requestNextPage}
          onEndReachedThreshold={prefetchScreenCount}
          onScroll={(event) => {
            setIsScrolled(header !== undefined && !isAtTop());
            onScroll?.(event);
          }}
          onCommitLayoutEffect={restoreScrollAnchor}
          refreshControl={
            <ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshFromTop} />
          }
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + bottomBarHeight }}
        />
        {list && (
          <ListUpdateButton
            list={list}
            request={request}
            onRefresh={onRefresh}
            onLocatePost={scrollToRow}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
