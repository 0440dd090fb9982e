import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../hooks/detail/usePostWrites';
import type { PostModalProps } from '../../types/postModal';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common';

interface DeletePostDialogProps extends PostModalProps {
  onDeleted: () => void;
  /** If given, and anyone else is going, the dialog offers this before deleting. */
  onCancelEvent?: () => void;
}

export function DeletePostDialog({
  post,
  isVisible,
  onClose,
  onDeleted,
  onCancelEvent,
}: DeletePostDialogProps): ReactElement {
  const { t } = useTranslation();
  const { startWrite, isPending } = useDeletePost(post.id, () => {
    onDeleted();
    showToast(t('post.delete.done'));
  });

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
      title={t('post.delete.title')}
      message={t('post.delete.message')}
      confirmLabel={t('post.actions.delete.short')}
      isDestructive
      isLoading={isPending}
      onConfirm={startWrite}
      onCancel={onClose}
    />
  );
}
