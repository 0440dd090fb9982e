import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { useDeletePost } from '../../hooks/detail/usePostDetail';
import { useBlockMember } from '../../hooks/profile/useBlocks';
import type { PostModalProps } from '../../types/postModal';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common';

interface PostRemovalDialogProps extends PostModalProps {
  action: 'delete' | 'block';
}

/** Confirms an action that removes the post from the viewer's lists, then leaves its screen. */
export function PostRemovalDialog({
  action,
  post,
  isVisible,
  onClose,
}: PostRemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeletePost(post.id);
  const block = useBlockMember();
  const name = post.author.displayName;

  async function performAction(): Promise<void> {
    try {
      await (action === 'delete' ? deletion.mutateAsync() : block.mutateAsync(post.author.id));
      navigation.goBack();
      showToast(t(`post.${action}.done`, { name }));
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`post.${action}.title`, { name })}
      message={t(`post.${action}.message`)}
      confirmLabel={t(`post.actions.${action}.short`)}
      isDestructive
      isLoading={deletion.isPending || block.isPending}
      onConfirm={performAction}
      onCancel={onClose}
    />
  );
}
