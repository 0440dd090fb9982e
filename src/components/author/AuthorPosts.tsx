import type { AuthorProfile } from '@quadwire/contract';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked, useUnblockMember } from '../../hooks/profile/useBlocks';
import { createAuthorSource } from '../../store/posts/sources/authorSource';
import { EmptyState } from '../common';
import { PostList } from '../feed/PostList';
import { AuthorHeader } from './AuthorHeader';

interface AuthorPostsProps {
  profile: AuthorProfile;
  onRefresh: () => void;
}

export function AuthorPosts({ profile, onRefresh }: AuthorPostsProps): ReactElement {
  const { t } = useTranslation();
  const source = useMemo(() => createAuthorSource(profile.id), [profile.id]);
  const unblock = useUnblockMember(profile);
  const emptyState = useIsBlocked(profile.id) ? (
    <EmptyState
      icon={ProhibitIcon}
      title={t('author.blockedTitle', { name: profile.displayName })}
      description={t('author.blockedDescription')}
      action={{
        label: t('post.actions.unblock.short'),
        isLoading: unblock.isPending,
        onPress: unblock.startWrite,
      }}
    />
  ) : (
    <EmptyState
      icon={NotePencilIcon}
      title={t('author.emptyTitle')}
      description={t('author.emptyDescription')}
    />
  );
  return (
    <PostList
      source={source}
      header={<AuthorHeader profile={profile} />}
      emptyState={emptyState}
      onRefresh={onRefresh}
    />
  );
}
