import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { usePushTokenSyncQuery } from '../../hooks/push/usePushTokenSync';
import { useReminderPermission } from '../../hooks/push/useReminderPermission';
import { useServices } from '../../platform/services';
import {
  dismissReminderOffer,
  useNotificationPromptStore,
} from '../../store/notificationPromptStore';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from '../common';

/** Shown by `offerNotifications`. Accepting leaves "New event notifications" as it is. */
export function ReminderOfferDialog(): ReactElement {
  const { t } = useTranslation();
  const { pushService, settingsLauncher } = useServices();
  const isVisible = useNotificationPromptStore((state) => state.reminderOffer === 'visible');
  const { isDenied } = useReminderPermission();
  const { refetch } = usePushTokenSyncQuery();

  async function enableNotifications(): Promise<void> {
    if (isDenied) return settingsLauncher.openAppSettings();
    const isGranted = await pushService.requestPermission();
    const { data } = await refetch({ throwOnError: true });
    if (isGranted && !data?.token) showToast(t('push.errorReasons.unavailable'));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: enableNotifications,
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: dismissReminderOffer,
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('push.reminderOffer.title')}
      message={t(isDenied ? 'push.reminderOffer.deniedMessage' : 'push.reminderOffer.message')}
      confirmLabel={t(isDenied ? 'common.openSettings' : 'push.reminderOffer.enable')}
      cancelLabel={t('push.prompt.dismiss')}
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={dismissReminderOffer}
    />
  );
}
