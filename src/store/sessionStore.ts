import type { SignInResponse, User } from '@quadwire/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create } from 'zustand';

import { setApiToken } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { fetchCurrentUser } from '../api/services/account.service';
import type { TokenStorage } from '../platform/tokenStorage';
import { readStoredValue, writeStoredValue } from './storedValue';
import { scheduleRevocation } from './tokenRevocation';
import { loadUserStores, unloadUserStores, type Retention } from './userStore';

const userStorageKey = 'quadwire:currentUser';
const userStorageVersion = 1;

interface SessionState {
  token: string | null;
  user: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

/** Returns the signed-in member. Only for components that are unmounted when the session ends. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (user === null) throw new Error('useCurrentUser was called without a session');
  return user;
}

export function setCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  void writeStoredValue(userStorageKey, userStorageVersion, user);
}

export async function refreshCurrentUser(): Promise<User> {
  const initialUser = useSessionStore.getState().user;
  const user = await fetchCurrentUser();
  // A profile update that finished in the meantime is newer than this response.
  if (useSessionStore.getState().user === initialUser) setCurrentUser(user);
  return user;
}

async function activateSession({ token, user }: SignInResponse): Promise<void> {
  await loadUserStores(user.id);
  setApiToken(token);
  useSessionStore.setState({ token, user });
}

/** Resumes the stored session without a request, so that a cold start works offline. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token, user] = await Promise.all([
    tokenStorage.getItem('sessionToken'),
    readStoredValue<User>(userStorageKey, userStorageVersion),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (token !== null && user?.id !== undefined) await activateSession({ token, user });
}

export async function startSession(
  tokenStorage: TokenStorage,
  session: SignInResponse,
): Promise<void> {
  // If the token cannot be stored, the session lasts until the app closes.
  await Promise.allSettled([
    tokenStorage
      .setItem('sessionToken', session.token)
      .then(() => writeStoredValue(userStorageKey, userStorageVersion, session.user)),
  ]);
  await activateSession(session);
}

/** Returns to Sign-in at once, then erases the device's data that lasts for `endedPeriod`. */
export async function endSession(
  tokenStorage: TokenStorage,
  endedPeriod: Retention = 'session',
): Promise<void> {
  setApiToken(null);
  useSessionStore.setState({ token: null, user: null });
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.config[0] });
  await Promise.allSettled([
    unloadUserStores(endedPeriod),
    tokenStorage.removeItem('sessionToken'),
    AsyncStorage.removeItem(userStorageKey),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return;
  await scheduleRevocation(tokenStorage, token);
  await endSession(tokenStorage);
}
