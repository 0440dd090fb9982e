import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={WarningCircleIcon}
      title={t('common.loadFailed')}
      description={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
