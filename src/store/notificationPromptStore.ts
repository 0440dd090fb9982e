import { createUserStore } from './userStore';

export const useNotificationPromptStore = createUserStore({
  name: 'notificationPrompt',
  version: 1,
  initialState: { isDismissed: false },
});

export function dismissNotificationPrompt(): void {
  useNotificationPromptStore.setState({ isDismissed: true });
}
