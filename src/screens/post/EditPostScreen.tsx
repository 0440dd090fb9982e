import type { Post } from '@quadwire/contract';
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  EmptyState,
  Screen,
  StackHeader,
  UnsavedChangesGuard,
} from '../../components/common';
import { PostForm } from '../../components/compose/PostForm';
import { useEditForm } from '../../hooks/compose/useEditForm';
import { usePost } from '../../store/posts';
import { barMaxFontScale, spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';

export function EditPostScreen({ route }: RootStackScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation();
  // A snapshot: the member's changes must survive a refresh or removal of the stored post.
  const [post] = useState(usePost(route.params.postId));
  if (post) return <PostEditor post={post} />;
  return (
    <Screen>
      <StackHeader title={t('compose.edit.title')} />
      <EmptyState icon={FileDashedIcon} title={t('errors.reasons.not_found')} />
    </Screen>
  );
}

function PostEditor({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { form, hasChanges, isSaved, eraseStoredChanges } = useEditForm(post);
  return (
    <Screen>
      <StackHeader
        title={t('compose.edit.title')}
        actions={
          <Button
            size="small"
            label={t('common.save')}
            isDisabled={!form.canSubmit || !hasChanges}
            isLoading={form.isSubmitting}
            maxFontSizeMultiplier={barMaxFontScale}
            onPress={form.submitForm}
            style={{ marginRight: spacing.sm }}
          />
        }
      />
      <PostForm form={form} editedPost={post} offlineMessage={t('compose.edit.offline')}>
        {post.status === 'hidden' && (
          <AppText variant="footnote" color="textSecondary">
            {t('compose.edit.hidden')}
          </AppText>
        )}
      </PostForm>
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={isSaved}
        onDiscard={eraseStoredChanges}
      />
    </Screen>
  );
}
