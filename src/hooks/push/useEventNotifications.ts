import type { User } from '@quadwire/contract';
import { useMutation } from '@tanstack/react-query';

import { findUpdatedProfile, updateProfile } from '../../api/services/account.service';
import { sendWrite } from '../../api/writeConfirmation';
import { useServices } from '../../platform/services';
import { dismissNotificationPrompt } from '../../store/notificationPromptStore';
import { setCurrentUser, useCurrentUser } from '../../store/sessionStore';
import { useCommunityConfig } from '../app/useCommunityConfig';
import { showErrorToast } from '../common/useWrite';
import { getChannelPermission, usePushTokenSyncQuery } from './usePushTokenSync';

/** Why notifications cannot arrive on this device. Each value is a key of `push.errorReasons`. */
type NotificationErrorReason = 'unsupported' | 'denied' | 'undetermined' | 'unavailable';

interface EventNotifications {
  /** The preference is enabled, and this device can receive them. */
  isOn: boolean;
  isUpdating: boolean;
  errorReason: NotificationErrorReason | null;
  /** Turning on asks for permission first. */
  setIsOn: (isOn: boolean) => void;
}

/** `onSaved` is called once the server has stored a new preference. */
export function useEventNotifications(onSaved?: () => void): EventNotifications {
  const { pushService } = useServices();
  const { notifyEvents } = useCurrentUser();
  const { data: config } = useCommunityConfig();
  const { data: registration, isError, refetch } = usePushTokenSyncQuery();

  function handleSaved(user: User): void {
    setCurrentUser(user);
    dismissNotificationPrompt();
    onSaved?.();
  }

  async function savePreference(isOn: boolean): Promise<'saved' | 'denied' | 'unavailable'> {
    if (isOn) {
      const isGranted = await pushService.requestPermission();
      const { data } = await refetch({ throwOnError: true });
      if (!isGranted || data?.blockedChannels.includes('events')) return 'denied';
      if (!data?.token) return 'unavailable';
    }
    const user = await sendWrite({
      key: ['notifyEvents'],
      sendRequest: () => updateProfile({ notifyEvents: isOn }),
      findResult: () => findUpdatedProfile({ notifyEvents: isOn }),
      onLateResult: handleSaved,
    });
    handleSaved(user);
    return 'saved';
  }

  const mutation = useMutation({
    mutationFn: savePreference,
    onError: showErrorToast,
  });

  function findErrorReason(): NotificationErrorReason | null {
    if (config?.isPushEnabled === false) return 'unsupported';
    // The server has not received a token.
    if (isError && !registration?.token) return 'unavailable';
    if (registration === undefined) return null;
    const permission = getChannelPermission(registration, 'events');
    if (permission === 'granted') return registration.token === null ? 'unavailable' : null;
    // After a first denial, Android can prompt again and so still reports `undetermined`.
    if (permission === 'denied' || mutation.data === 'denied') return 'denied';
    return notifyEvents ? 'undetermined' : null;
  }

  const errorReason = findErrorReason();
  return {
    isOn: notifyEvents && errorReason === null,
    isUpdating: mutation.isPending,
    errorReason,
    setIsOn: mutation.mutate,
  };
}
