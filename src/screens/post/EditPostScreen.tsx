import type { Post, PostInput } from '@quadwire/contract';
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePost } from '../../api/services/publishing.service';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  StackHeader,
  UnsavedChangesGuard,
} from '../../components/common';
import { PostForm } from '../../components/compose/PostForm';
import { usePostForm } from '../../hooks/usePostForm';
import { useServices } from '../../platform/services';
import { upsertPosts, usePost } from '../../store/posts';
import { useCurrentUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import type { RootStackScreenProps } from '../../types/navigation';
import { getFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';

export function EditPostScreen({ route }: RootStackScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation();
  // A snapshot: the member's changes must outlast a refresh or removal of the stored post.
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
  const { draftImageStorage } = useServices();
  const imageDirectory = `${useCurrentUser().id}/edit`;
  const [isSaved, setIsSaved] = useState(false);
  const form = usePostForm({
    initialValues: getFormValues(post),
    imageDirectory,
    storedEventStart: post.eventStart,
  });
  const { dirty: hasChanges, isSubmitting } = form.formik;

  useEffect(
    () => () => void draftImageStorage.removeImages(imageDirectory),
    [draftImageStorage, imageDirectory],
  );

  async function savePost(input: PostInput): Promise<void> {
    upsertPosts([await updatePost(post.id, input)]);
    showToast(t('compose.edit.saved'));
    setIsSaved(true);
  }

  return (
    <Screen>
      <StackHeader
        title={t('compose.edit.title')}
        actions={
          <Button
            size="small"
            label={t('common.save')}
            isDisabled={!form.canSubmit || !hasChanges}
            isLoading={isSubmitting}
            onPress={() => form.submitForm(savePost)}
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
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSaved} />
    </Screen>
  );
}
