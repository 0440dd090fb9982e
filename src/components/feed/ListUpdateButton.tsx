import { MAX_RECENT_POST_COUNT } from '@quadwire/contract';
import type { Icon } from 'phosphor-react-native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useUnloadedPosts } from '../../hooks/feed/useNewPosts';
import { useIsOffline } from '../../store/networkStore';
import { loadUntilPost, refreshList } from '../../store/posts/listLoading';
import type { ListRequest } from '../../store/posts/listRequests';
import type { PostList } from '../../store/posts/postState';
import { spacing } from '../../theme';
import { Button } from '../common';

const confirmationDurationMs = 2000;

interface ListUpdateButtonProps {
  list: PostList;
  request: ListRequest | undefined;
  onRefresh?: () => void;
  /** Called after the refresh with the index of the highest-ranked new post, or 0. */
  onLocatePost: (index: number) => void;
}

/**
 * Offers the posts published since the list was loaded. Only an empty list takes them unasked. For
 * an outdated list, it offers the refresh, or shows the one in progress and then its result.
 */
export function ListUpdateButton({
  list,
  request,
  onRefresh,
  onLocatePost,
}: ListUpdateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { source, isOutdated = false } = list;
  const newPosts = useUnloadedPosts(list);
  const isRefreshing = request?.kind === 'refresh' && request.isPending;
  const [wasOutdated, setWasOutdated] = useState(isOutdated);
  if (isOutdated && !wasOutdated) setWasOutdated(true);

  useEffect(() => {
    if (isOutdated || !wasOutdated) return;
    const timer = setTimeout(() => setWasOutdated(false), confirmationDurationMs);
    return () => clearTimeout(timer);
  }, [isOutdated, wasOutdated]);

  async function showNewPosts(): Promise<void> {
    onRefresh?.();
    if (!(await refreshList(source))) return;
    const postIds = newPosts.map(({ id }) => id);
    onLocatePost(postIds.length > 0 ? Math.max(await loadUntilPost(source.key, postIds), 0) : 0);
  }

  const hasFirstPosts = list.postIds.length === 0 && newPosts.length > 0;
  const showFirstPosts = useEffectEvent(showNewPosts);
  useEffect(() => {
    if (hasFirstPosts) void showFirstPosts();
  }, [hasFirstPosts]);

  // In both cases a banner is shown.
  if (useIsOffline() || (request?.error && request.kind === 'refresh')) return null;
  const refreshProps = { isLoading: isRefreshing, onPress: () => void showNewPosts() };
  if (isOutdated && isRefreshing)
    return <FloatingButton {...refreshProps} label={t('feed.updating')} />;
  if (newPosts.length > 0) {
    const count = Math.min(newPosts.length, MAX_RECENT_POST_COUNT);
    const isCapped = count < newPosts.length || newPosts.some((post) => post.isOverflow);
    const label = t(isCapped ? 'feed.manyNewPosts' : 'feed.newPosts', { count });
    return <FloatingButton {...refreshProps} icon={ArrowUpIcon} label={label} />;
  }
  if (isOutdated) {
    return <FloatingButton {...refreshProps} icon={ArrowClockwiseIcon} label={t('feed.refresh')} />;
  }
  if (!wasOutdated) return null;
  return (
    <FloatingButton
      icon={CheckIcon}
      label={t('feed.updated')}
      onPress={() => setWasOutdated(false)}
    />
  );
}

interface FloatingButtonProps {
  label: string;
  icon?: Icon;
  isLoading?: boolean;
  onPress: () => void;
}

function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  useAnnouncement(buttonProps.label);
  return (
    <Animated.View entering={FadeInUp.duration(200)} style={styles.container}>
      <Button {...buttonProps} size="small" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
});
