import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnableNotifications } from '../../hooks/push/useEnableNotifications';
import { getChannelPermission, usePushTokenSyncQuery } from '../../hooks/push/usePushTokenSync';
import { SettingsRow } from '../common';

/** Offers a moderator the system permission that notifications of reports need, if it is missing. */
export function ReportNotificationRow(): ReactElement | null {
  const { t } = useTranslation();
  const { data: registration } = usePushTokenSyncQuery();
  const { mutate, isPending } = useEnableNotifications();
  if (!registration || getChannelPermission(registration, 'activity') === 'granted') return null;

  return (
    <SettingsRow
      icon={BellRingingIcon}
      label={t('moderation.notifications.label')}
      description={t('moderation.notifications.description')}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
