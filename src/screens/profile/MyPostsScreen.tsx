import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components/common';
import { PostList } from '../../components/feed/PostList';
import { myPostsSource } from '../../store/posts/sources/memberSources';
import type { RootStackScreenProps } from '../../types/navigation';

export function MyPostsScreen({ navigation }: RootStackScreenProps<'MyPosts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('feed.myPosts.title')} />
      <PostList
        source={myPostsSource}
        emptyState={
          <EmptyState
            icon={NotePencilIcon}
            title={t('feed.myPosts.emptyTitle')}
            description={t('feed.myPosts.emptyDescription')}
            action={{
              label: t('feed.submitPost'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Submit' }),
            }}
          />
        }
      />
    </Screen>
  );
}
