import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../store/networkStore';
import { Banner } from './Banner';

/** Says "No connection" while offline, or when the screen's last request timed out. */
export function ConnectionBanner({
  hasTimedOut = false,
}: {
  hasTimedOut?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !hasTimedOut) return null;
  return <Banner icon={WifiSlashIcon} message={t('errors.unreachable')} />;
}
