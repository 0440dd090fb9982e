import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../api/apiError';
import { AuthorActions } from '../../components/author/AuthorActions';
import { AuthorHeaderSkeleton } from '../../components/author/AuthorHeader';
import { AuthorPosts } from '../../components/author/AuthorPosts';
import { EmptyState, ErrorState, Screen, StackHeader } from '../../components/common';
import { useAuthorProfile } from '../../hooks/author/useAuthorProfile';
import { useCurrentUser } from '../../store/sessionStore';
import type { RootStackScreenProps } from '../../types/navigation';

export function AuthorScreen({ navigation, route }: RootStackScreenProps<'Author'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isOwnPage = useCurrentUser().id === memberId;
  const { data, error, refetch } = useAuthorProfile(memberId);
  const isDeleted = hasErrorReason(error, 'not_found');
  const profile = isDeleted ? undefined : data;

  function renderContent(): ReactElement {
    if (profile) return <AuthorPosts key={memberId} profile={profile} onRefresh={refetch} />;
    if (error === null) return <AuthorHeaderSkeleton />;
    if (!isDeleted) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon={UserIcon}
        title={t('author.unavailableTitle')}
        description={t('author.unavailableDescription')}
        action={{ label: t('post.unavailable.action'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen testID="author-page">
      <StackHeader actions={profile && !isOwnPage && <AuthorActions author={profile} />} />
      {renderContent()}
    </Screen>
  );
}
