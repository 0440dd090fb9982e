import type { FeedName } from '@quadwire/contract';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Icon } from 'phosphor-react-native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { NewspaperIcon } from 'phosphor-react-native/src/icons/Newspaper';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTabBarScrollHandler } from '../../hooks/feed/useTabBarVisibility';
import { preselectCategory } from '../../store/draftStore';
import { usePostStore } from '../../store/posts/postState';
import { feedSources, type FeedListKey } from '../../store/posts/sources/feedSources';
import { markFeedSeen } from '../../store/readingStore';
import { sizes } from '../../theme';
import type { TabParamList } from '../../types/navigation';
import { EmptyState } from '../common';
import { ListFooter } from './ListFooter';
import { PostList, type PostListHandle, type PostListProps } from './PostList';

const emptyStateIcons: Record<FeedName, Icon> = {
  home: NewspaperIcon,
  news: NewspaperIcon,
  event: CalendarBlankIcon,
  extra: SquaresFourIcon,
};

interface FeedListProps extends Pick<PostListProps, 'header' | 'onRefresh'> {
  feed: FeedName;
  /** A filtered list of `feed`. */
  listKey?: FeedListKey;
}

/** The list of a tab. It adds the tab bar's behavior to `PostList`. */
export function FeedList({ feed, listKey = feed, ...listProps }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const listRef = useRef<PostListHandle>(null);
  const handleScroll = useTabBarScrollHandler();

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) listRef.current?.refreshFromTop();
      }),
    [navigation],
  );

  const asOf = usePostStore(({ lists }) => lists[listKey]?.asOf);
  useFocusEffect(
    useCallback(() => {
      if (asOf) markFeedSeen(feed, asOf);
    }, [feed, asOf]),
  );

  function openSubmit(): void {
    if (feed !== 'home') preselectCategory(feed);
    navigation.navigate('Submit');
  }

  const submitAction = { label: t('feed.submitPost'), onPress: openSubmit };
  const extraAction = { label: t('feed.keepReading'), onPress: () => navigation.navigate('Extra') };
  return (
    <PostList
      key={listKey}
      ref={listRef}
      source={feedSources[listKey]}
      emptyState={
        <EmptyState
          icon={emptyStateIcons[feed]}
          title={t(`feed.empty.${listKey}`)}
          action={submitAction}
        />
      }
      footer={
        <ListFooter
          message={t(`feed.end.${listKey}`)}
          action={feed === 'extra' ? submitAction : extraAction}
        />
      }
      hasLeadStory={feed === 'home'}
      bottomBarHeight={sizes.tabBar}
      onScroll={handleScroll}
      {...listProps}
    />
  );
}
