import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../store/networkStore';
import { Banner } from '../common';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOffline() ? <Banner icon={WifiSlashIcon} message={t('feed.offline.banner')} /> : null;
}
