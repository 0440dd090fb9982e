import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { showToast } from '../../utils/toast';
import { showErrorToast } from '../common/useWrite';
import { usePushTokenSyncQuery } from './usePushTokenSync';
import { useReminderPermission } from './useReminderPermission';

/** Requests the permission and registers the device, or opens the settings if it is denied. */
export function useEnableNotifications(
  onSettled?: () => void,
): UseMutationResult<void, Error, void> {
  const { pushService, settingsLauncher } = useServices();
  const { isDenied } = useReminderPermission();
  const { refetch } = usePushTokenSyncQuery();

  async function enableNotifications(): Promise<void> {
    if (isDenied) return settingsLauncher.openAppSettings();
    const isGranted = await pushService.requestPermission();
    const { data } = await refetch({ throwOnError: true });
    if (isGranted && !data?.token) showToast(i18n.t('push.errorReasons.unavailable'));
  }

  return useMutation({ mutationFn: enableNotifications, onError: showErrorToast, onSettled });
}
