import { createUserStore } from './persistedStore';

export const useNotificationPromptStore = createUserStore({
  name: 'notificationPrompt',
  version: 1,
  retention: 'account',
  initialState: { isDismissed: false },
});

export function dismissNotificationPrompt(): void {
  useNotificationPromptStore.setState({ isDismissed: true });
}
