import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../platform/services';
import { signOut } from '../../store/sessionLifecycle';
import { ConfirmDialog, SettingsRow } from '../common';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon={SignOutIcon}
        label={t('profile.signOut.label')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.label')}
        onConfirm={() => {
          setIsConfirming(false);
          void signOut(tokenStorage);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
