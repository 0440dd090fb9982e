import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventNotifications } from '../../hooks/push/useEventNotifications';
import { useServices } from '../../platform/services';
import { SettingsRow, SwitchRow } from '../common';

/** Rows for a `RowGroup`: the switch and, if permission is missing, a link to the settings. */
export function NotificationToggleRow(): ReactElement {
  const { t } = useTranslation();
  const { settingsLauncher } = useServices();
  const { isOn, isUpdating, errorReason, setIsOn } = useEventNotifications();
  return (
    <>
      <SwitchRow
        icon={BellIcon}
        label={t('push.toggle')}
        description={errorReason === null ? undefined : t(`push.errorReasons.${errorReason}`)}
        value={isOn}
        isDisabled={isUpdating || errorReason === 'unsupported'}
        onChange={setIsOn}
      />
      {(errorReason === 'denied' || errorReason === 'undetermined') && (
        <SettingsRow
          icon={GearSixIcon}
          label={t('common.openSettings')}
          onPress={() => void settingsLauncher.openAppSettings()}
        />
      )}
    </>
  );
}
