import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostModalProps } from '../../types/postModal';
import { ConfirmDialog } from '../common';

interface PostAgainDialogProps extends Omit<PostModalProps, 'post'> {
  onConfirm: () => void;
}

/** Asks before Post again replaces a draft. */
export function PostAgainDialog({
  isVisible,
  onClose,
  onConfirm,
}: PostAgainDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('events.postAgain.replaceTitle')}
      message={t('events.postAgain.replaceMessage')}
      confirmLabel={t('events.postAgain.replace')}
      cancelLabel={t('events.postAgain.keep')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onCancel={onClose}
    />
  );
}
