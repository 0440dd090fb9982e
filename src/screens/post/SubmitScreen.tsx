import type { Post, PostCategory } from '@quadwire/contract';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Screen, TabHeader } from '../../components/common';
import { PostForm } from '../../components/compose/PostForm';
import { useDraftForm } from '../../hooks/compose/useDraftForm';
import { useDraftGeneration, useDraftWriteStatus } from '../../store/draftStore';
import { addPublishedPost } from '../../store/posts';
import { barMaxFontScale } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';
import { hasContent } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';

const tabsByCategory: Record<PostCategory, 'News' | 'Events' | 'Extra'> = {
  news: 'News',
  event: 'Events',
  extra: 'Extra',
};

export function SubmitScreen(props: TabScreenProps<'Submit'>): ReactElement {
  // No error or other state of one draft's form carries over to the next.
  return <DraftEditor key={useDraftGeneration()} {...props} />;
}

function DraftEditor({ navigation }: TabScreenProps<'Submit'>): ReactElement {
  const { t } = useTranslation();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const hasWriteFailed = useDraftWriteStatus((status) => status.hasFailed);

  function showPublishedPost(post: Post): void {
    addPublishedPost(post);
    // A member who went on reading during a slow upload is not interrupted.
    if (!navigation.isFocused()) return showToast(t('compose.submit.published'));
    navigation.navigate(tabsByCategory[post.category], { publishedPostId: post.id });
    navigation.navigate('PostDetail', { postId: post.id });
  }

  const { form, discardDraft, earlierPost, hasConflict, resolveConflict } =
    useDraftForm(showPublishedPost);
  const { isSubmitting } = form;
  const hasDraft = hasContent(form.formik.values);
  const draftStatus = t(hasWriteFailed ? 'compose.draft.notSaved' : 'compose.draft.saved');

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Submit')}
        status={hasDraft ? draftStatus : undefined}
        action={
          <Button
            size="small"
            label={t('compose.submit.publish')}
            maxFontSizeMultiplier={barMaxFontScale}
            isDisabled={!form.canSubmit}
            isLoading={isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
      <PostForm form={form} offlineMessage={t('compose.submit.offline')}>
        {hasDraft && (
          <Button
            variant="text"
            size="small"
            icon={TrashIcon}
            label={t('compose.draft.discard')}
            isDisabled={isSubmitting || form.picker.isBusy}
            onPress={() => setIsDiscardDialogVisible(true)}
          />
        )}
      </PostForm>
      <ConfirmDialog
        isVisible={isDiscardDialogVisible}
        isDestructive
        title={t('compose.draft.discardTitle')}
        message={t('compose.draft.discardMessage')}
        confirmLabel={t('compose.draft.confirmDiscard')}
        cancelLabel={t('compose.draft.keep')}
        onConfirm={() => {
          setIsDiscardDialogVisible(false);
          discardDraft();
        }}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
      <ConfirmDialog
        isVisible={hasConflict}
        title={t('compose.conflict.title')}
        message={t(
          earlierPost?.editedAt ? 'compose.conflict.editedMessage' : 'compose.conflict.message',
          { title: earlierPost?.title ?? '' },
        )}
        confirmLabel={t('compose.conflict.update')}
        alternative={{
          label: t('compose.conflict.publishAsNew'),
          onPress: () => resolveConflict('publishAsNew'),
        }}
        onConfirm={() => resolveConflict('update')}
        onCancel={() => resolveConflict('cancel')}
      />
    </Screen>
  );
}
