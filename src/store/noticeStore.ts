import { createUserStore } from './persistedStore';

export const useNoticeStore = createUserStore<{ dismissedId: string | null }>({
  name: 'notice',
  version: 1,
  retention: 'account',
  initialState: { dismissedId: null },
});

export function dismissNotice(dismissedId: string): void {
  useNoticeStore.setState({ dismissedId });
}
