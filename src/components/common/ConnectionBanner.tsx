import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useIsOffline } from '../../store/networkStore';
import { Banner } from './Banner';

interface ConnectionBannerProps extends Pick<ViewProps, 'style'> {
  /** Defaults to "No connection". */
  message?: string;
  hasTimedOut?: boolean;
}

/** Shows `message` while offline, or when the screen's last request timed out. */
export function ConnectionBanner({
  message,
  hasTimedOut = false,
  style,
}: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && !hasTimedOut) return null;
  return <Banner icon={WifiSlashIcon} message={message ?? t('errors.unreachable')} style={style} />;
}
