import type { Author } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockMember } from '../../hooks/profile/useBlocks';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common';

interface BlockDialogProps {
  author: Author;
  isVisible: boolean;
  onClose: () => void;
  onBlocked: () => void;
}

export function BlockDialog({
  author,
  isVisible,
  onClose,
  onBlocked,
}: BlockDialogProps): ReactElement {
  const { t } = useTranslation();
  const name = author.displayName;
  const { startWrite, isPending } = useBlockMember(author.id, () => {
    onBlocked();
    showToast(t('post.block.done', { name }));
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('post.block.title', { name })}
      message={t('post.block.message')}
      confirmLabel={t('post.actions.block.short')}
      isDestructive
      isLoading={isPending}
      onConfirm={startWrite}
      onCancel={onClose}
    />
  );
}
