import { showReminderOffer } from '../../store/notificationPromptStore';
import { getChannelPermission, usePushTokenSyncQuery } from './usePushTokenSync';

interface ReminderPermission {
  /** Reminders and changes can arrive on this device, whatever "New event notifications" says. */
  canRemind: boolean;
  /** The system's settings must be changed first. */
  isDenied: boolean;
  /** Offers notifications, once per member, if the permission is all that is missing. */
  offerNotifications: () => void;
}

export function useReminderPermission(): ReminderPermission {
  const { data: registration, isEnabled } = usePushTokenSyncQuery();
  const permission = isEnabled && registration && getChannelPermission(registration, 'activity');
  return {
    canRemind: permission === 'granted' && Boolean(registration?.token),
    isDenied: permission === 'denied',
    offerNotifications(): void {
      if (permission && permission !== 'granted') showReminderOffer();
    },
  };
}
