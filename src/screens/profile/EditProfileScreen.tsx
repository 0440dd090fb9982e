import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  ConnectionBanner,
  Screen,
  ScreenScrollView,
  StackHeader,
  UnsavedChangesGuard,
} from '../../components/common';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { showToast } from '../../utils/toast';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(() => showToast(t('profile.saved')));
  return (
    <Screen>
      <StackHeader title={t('profile.edit')} />
      <ConnectionBanner />
      <ScreenScrollView>
        <ProfileFields form={form} submitLabel={t('common.save')} />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={form.isAwaitingConfirmation}
        title={t('verification.nameChange.title')}
        message={t('verification.nameChange.message')}
        confirmLabel={t('verification.nameChange.confirm')}
        isDestructive
        onConfirm={() => form.resolveConfirmation(true)}
        onCancel={() => form.resolveConfirmation(false)}
      />
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} write={form.write} />
    </Screen>
  );
}
