import { MAX_RECENT_POST_COUNT } from '@quadwire/contract';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useUnloadedPostIds } from '../../hooks/feed/useNewPosts';
import { useIsOffline } from '../../store/networkStore';
import { loadUntilPost, refreshList } from '../../store/posts/listLoading';
import { useIsListRefreshing } from '../../store/posts/listRequests';
import { feedSources, type FeedListKey } from '../../store/posts/sources/feedSources';
import { spacing } from '../../theme';
import { Button } from '../common';

interface NewPostsButtonProps {
  listKey: FeedListKey;
  onRefresh?: () => void;
  /** Called after the refresh with the index of the highest-ranked new post, unless it is first. */
  onLocatePost: (index: number) => void;
}

/** Offers the posts published since the list was loaded. They are never inserted unasked. */
export function NewPostsButton({
  listKey,
  onRefresh,
  onLocatePost,
}: NewPostsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const postIds = useUnloadedPostIds(listKey);
  const isRefreshing = useIsListRefreshing(listKey);
  const count = postIds.length;
  if (useIsOffline() || count === 0) return null;

  async function showNewPosts(): Promise<void> {
    onRefresh?.();
    if (!(await refreshList(feedSources[listKey]))) return;
    const index = await loadUntilPost(listKey, postIds);
    if (index > 0) onLocatePost(index);
  }

  return (
    <FloatingButton
      label={t(count < MAX_RECENT_POST_COUNT ? 'feed.newPosts' : 'feed.manyNewPosts', { count })}
      isLoading={isRefreshing}
      onPress={() => void showNewPosts()}
    />
  );
}

interface FloatingButtonProps {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  useAnnouncement(buttonProps.label);
  return (
    <Animated.View entering={FadeInUp.duration(200)} style={styles.container}>
      <Button {...buttonProps} icon={ArrowUpIcon} size="small" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
});
