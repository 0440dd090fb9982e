import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { isConnectionError, isGatewayError } from '../../api/apiError';
import { useNetworkStore } from '../../store/networkStore';
import { Banner } from './Banner';

interface ConnectionBannerProps extends Pick<ViewProps, 'style'> {
  /** Defaults to a sentence that says whether the network or the server failed. */
  message?: string;
  /** The failure of the screen's last request. */
  error?: Error | null;
}

/** Shows `message` while offline, or when the screen's last request got no API response. */
export function ConnectionBanner({
  message,
  error,
  style,
}: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline, isServerDown } = useNetworkStore();
  if (!isOffline && !isConnectionError(error)) return null;
  const isServerFault = isOffline ? isServerDown : isGatewayError(error);
  return (
    <Banner
      icon={isServerFault ? CloudSlashIcon : WifiSlashIcon}
      message={message ?? t(isServerFault ? 'errors.gateway' : 'errors.unreachable')}
      style={style}
    />
  );
}
