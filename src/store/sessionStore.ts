import type { User } from '@quadwire/contract';
import { create } from 'zustand';

import { fetchCurrentUser } from '../api/services/account.service';
import { createDeviceStore } from './persistedStore';

interface SessionState {
  token: string | null;
  user: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

/** The member whose token is in secure storage, so that a cold start works offline. */
export const savedUserStore = createDeviceStore<User | null>({
  name: 'currentUser',
  version: 1,
  initialState: null,
});

/** Returns the signed-in member. Only for components that are unmounted when the session ends. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (user === null) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function setCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  savedUserStore.setState(user, true);
}

export async function refreshCurrentUser(): Promise<User> {
  const initialUser = useSessionStore.getState().user;
  const user = await fetchCurrentUser();
  // A profile update that finished in the meantime is newer than this response.
  if (useSessionStore.getState().user === initialUser) setCurrentUser(user);
  return user;
}
