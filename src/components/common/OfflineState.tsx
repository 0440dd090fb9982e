import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { EmptyState } from './EmptyState';

/** Replaces content that is not saved on the device. Its owner reloads it on reconnection. */
export function OfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('common.offline.title');
  useAnnouncement(title);
  return (
    <EmptyState
      role="alert"
      icon={WifiSlashIcon}
      title={title}
      description={t('common.offline.description')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
