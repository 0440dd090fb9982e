import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useIsOffline } from '../../store/networkStore';
import { EmptyState } from './EmptyState';
import { OfflineState } from './OfflineState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return useIsOffline() && isConnectionError(error) ? (
    <OfflineState onRetry={onRetry} />
  ) : (
    <FailureState error={error} onRetry={onRetry} />
  );
}

function FailureState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      role="alert"
      icon={WarningCircleIcon}
      title={t('common.loadFailed')}
      description={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
