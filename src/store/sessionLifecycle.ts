import type { SignInResponse } from '@quadwire/contract';

import { setApiToken } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { i18n } from '../i18n';
import type { PlatformServices } from '../platform/services';
import type { TokenStorage } from '../platform/tokenStorage';
import { showToast } from '../utils/toast';
import type { Retention } from './persistedStore';
import { savedUserStore, useSessionStore } from './sessionStore';
import { scheduleRevocation } from './tokenRevocation';
import { loadUserStores, unloadUserStores } from './userStores';

async function activateSession({ token, user }: SignInResponse): Promise<void> {
  await loadUserStores(user.id);
  setApiToken(token);
  useSessionStore.setState({ token, user });
}

/** Resumes the stored session without a request, so that a cold start works offline. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const [token, user] = await Promise.all([
    tokenStorage.getItem('sessionToken'),
    savedUserStore.load(),
  ]);
  // The iOS keychain persists after an uninstall, so a token alone is not a session.
  if (token !== null && user?.id !== undefined) await activateSession({ token, user });
  else await unloadUserStores('session');
}

export async function startSession(
  tokenStorage: TokenStorage,
  session: SignInResponse,
): Promise<void> {
  // If the token cannot be stored, the session lasts until the app closes.
  await Promise.allSettled([
    tokenStorage
      .setItem('sessionToken', session.token)
      .then(() => savedUserStore.setState(session.user, true)),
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
  savedUserStore.setState(null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.config[0] });
  await Promise.allSettled([
    unloadUserStores(endedPeriod),
    tokenStorage.removeItem('sessionToken'),
  ]);
}

export async function signOut(tokenStorage: TokenStorage): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return;
  await scheduleRevocation(tokenStorage, token);
  await endSession(tokenStorage);
}

/** Erases all that this device keeps for an account that the server has deleted, and says so. */
export async function eraseDeletedAccount({
  draftImageStorage,
  tokenStorage,
}: Pick<PlatformServices, 'draftImageStorage' | 'tokenStorage'>): Promise<void> {
  const { user } = useSessionStore.getState();
  if (user === null) return;
  await Promise.allSettled([
    endSession(tokenStorage, 'account'),
    draftImageStorage.removeImages(user.id),
  ]);
  showToast(i18n.t('profile.account.deleted'));
}
