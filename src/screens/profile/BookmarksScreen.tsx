import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components/common';
import { PostList } from '../../components/feed/PostList';
import { bookmarksSource } from '../../store/posts/sources/memberSources';
import type { RootStackScreenProps } from '../../types/navigation';

export function BookmarksScreen({ navigation }: RootStackScreenProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('feed.bookmarks.title')} />
      <PostList
        source={bookmarksSource}
        dimsOpenedPosts={false}
        emptyState={
          <EmptyState
            icon={BookmarkSimpleIcon}
            title={t('feed.bookmarks.emptyTitle')}
            description={t('feed.bookmarks.emptyDescription')}
            action={{
              label: t('feed.bookmarks.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
