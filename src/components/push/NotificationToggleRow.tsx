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
  const { isOn, isUpdating, problem, setIsOn } = useEventNotifications();
  return (
    <>
      <SwitchRow
        icon={BellIcon}
        label={t('push.toggle')}
        description={problem === null ? undefined : t(`push.problems.${problem}`)}
        value={isOn}
        isDisabled={isUpdating || problem === 'unsupported'}
        onChange={setIsOn}
      />
      {(problem === 'denied' || problem === 'undetermined') && (
        <SettingsRow
          icon={GearSixIcon}
          label={t('common.openSettings')}
          onPress={() => void settingsLauncher.openAppSettings()}
        />
      )}
    </>
  );
}
