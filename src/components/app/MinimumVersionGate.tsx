import { compare } from 'compare-versions';
import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { useServices } from '../../platform/services';
import { openLink } from '../../utils/openLink';
import { EmptyState, Screen } from '../common';

/** Replaces the app while the server names a later version. The session and the draft stay. */
export function MinimumVersionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { data: config } = useCommunityConfig();
  if (!config?.minimumAppVersion || compare(appVersion, config.minimumAppVersion, '>=')) {
    return children;
  }

  const storeUrl = Platform.OS === 'ios' ? config.appStoreUrl : config.playStoreUrl;

  return (
    <Screen hasBottomInset>
      <EmptyState
        role="alert"
        icon={ArrowCircleUpIcon}
        title={t('common.update.title')}
        description={t('common.update.description')}
        action={
          storeUrl
            ? { label: t('common.update.action'), onPress: () => openLink(storeUrl) }
            : undefined
        }
      />
    </Screen>
  );
}
