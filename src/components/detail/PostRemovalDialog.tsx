import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../hooks/detail/usePostWrites';
import { useBlockMember } from '../../hooks/profile/useBlocks';
import type { PostModalProps } from '../../types/postModal';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common';

interface PostRemovalDialogProps extends PostModalProps {
  action: 'delete' | 'block';
  /** If given, and anyone else is going, the dialog offers this before deleting. */
  onCancelEvent?: () => void;
}

/** Confirms an action that removes the post from the viewer's lists, then leaves its screen. */
export function PostRemovalDialog({
  action,
  post,
  isVisible,
  onClose,
  onCancelEvent,
}: PostRemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeletePost(post.id, leavePost);
  const block = useBlockMember(post.author.id, leavePost);
  const name = post.author.displayName;
  const { startWrite, isPending } = action === 'delete' ? deletion : block;

  function leavePost(): void {
    if (navigation.isFocused()) navigation.goBack();
    showToast(t(`post.${action}.done`, { name }));
  }

  const otherAttendeeCount = post.attendeeCount - Number(post.isAttending);
  if (onCancelEvent && otherAttendeeCount > 0) {
    return (
      <ConfirmDialog
        isVisible={isVisible}
        title={t('cancellation.beforeDeletion.title', { count: otherAttendeeCount })}
        message={t('cancellation.beforeDeletion.message')}
        confirmLabel={t('cancellation.beforeDeletion.cancel')}
        alternative={{
          label: t('cancellation.beforeDeletion.delete'),
          onPress: () => startWrite(),
        }}
        isLoading={isPending}
        onConfirm={onCancelEvent}
        cancelLabel={t('cancellation.keep')}
        onCancel={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`post.${action}.title`, { name })}
      message={t(`post.${action}.message`)}
      confirmLabel={t(`post.actions.${action}.short`)}
      isDestructive
      isLoading={isPending}
      onConfirm={startWrite}
      onCancel={onClose}
    />
  );
}
