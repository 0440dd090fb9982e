import { createUserStore } from './persistedStore';

interface NotificationPromptState {
  /** The row that offers "New event notifications". */
  isDismissed: boolean;
  /** The dialog that follows the first tap on Going. */
  reminderOffer: 'unseen' | 'visible' | 'dismissed';
}

export const useNotificationPromptStore = createUserStore<NotificationPromptState>({
  name: 'notificationPrompt',
  version: 1,
  retention: 'account',
  initialState: { isDismissed: false, reminderOffer: 'unseen' },
});

export function dismissNotificationPrompt(): void {
  useNotificationPromptStore.setState({ isDismissed: true });
}

export function showReminderOffer(): void {
  if (useNotificationPromptStore.getState().reminderOffer !== 'unseen') return;
  useNotificationPromptStore.setState({ reminderOffer: 'visible' });
}

export function dismissReminderOffer(): void {
  useNotificationPromptStore.setState({ reminderOffer: 'dismissed' });
}
