import type { Post } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Screen, StackHeader, UnsavedChangesGuard } from '../../components/common';
import { PostForm } from '../../components/compose/PostForm';
import { RemoteChangesNotice } from '../../components/compose/RemoteChangesNotice';
import { PostDetailPlaceholder } from '../../components/detail/PostDetailPlaceholder';
import { NoticeEditWarning } from '../../components/notice/NoticeEditWarning';
import { useFrozenValue } from '../../hooks/common/useFrozenValue';
import { useEditForm } from '../../hooks/compose/useEditForm';
import { usePostDetail } from '../../hooks/detail/usePostDetail';
import { barMaxFontScale, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';

export function EditPostScreen({
  navigation,
  route,
}: RootStackScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation();
  const { post, error, isFetching, refetch } = usePostDetail(route.params.postId);
  // The member's text must stay on screen if the post is deleted on another device.
  const lastPost = useFrozenValue(post, post === undefined);
  if (lastPost) return <PostEditor post={lastPost} />;
  return (
    <Screen>
      <StackHeader title={t('compose.edit.title')} />
      <PostDetailPlaceholder
        error={error}
        isFetching={isFetching}
        onRetry={refetch}
        onLeave={navigation.goBack}
      />
    </Screen>
  );
}

function PostEditor({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { form, hasChanges, isSaved, remoteChanges, eraseStoredChanges } = useEditForm(post);
  const hasConflict = remoteChanges.conflictingGroups.length > 0;
  // Until a save is confirmed, a newer version of the post may be the member's own.
  const isSaveSettled = !form.isSubmitting && !form.mutation.isUnconfirmed;
  const hasRemoteChanges = isSaveSettled && !isSaved && remoteChanges.changedGroups.length > 0;
  return (
    <Screen>
      <StackHeader
        title={t('compose.edit.title')}
        actions={
          <Button
            size="small"
            label={t('common.save')}
            isDisabled={!form.canSubmit || !hasChanges || hasConflict}
            isLoading={form.isSubmitting}
            maxFontSizeMultiplier={barMaxFontScale}
            onPress={form.submitForm}
            style={{ marginRight: spacing.sm }}
          />
        }
      />
      <PostForm
        form={form}
        editedPost={post}
        offlineMessage={t('compose.edit.offline')}
        hasConflict={hasConflict}
        notice={
          <>
            {(hasConflict || hasRemoteChanges) && (
              <RemoteChangesNotice post={post} {...remoteChanges} />
            )}
            <NoticeEditWarning postId={post.id} />
          </>
        }
      >
        {post.status === 'hidden' && (
          <AppText variant="footnote" color="textSecondary">
            {t('compose.edit.hidden')}
          </AppText>
        )}
      </PostForm>
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={isSaved}
        write={form.mutation}
        onDiscard={eraseStoredChanges}
      />
    </Screen>
  );
}
