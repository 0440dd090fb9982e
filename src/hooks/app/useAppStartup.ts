import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from '../../api/client';
import { i18n } from '../../i18n';
import type { AppServices } from '../../platform/services';
import { restoreCommunityConfig } from '../../store/communityConfig';
import { checkConnection, recordApiResponse, startNetworkMonitor } from '../../store/networkStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { endSession, eraseDeletedAccount, restoreSession } from '../../store/sessionLifecycle';
import { refreshCurrentUser, useSessionStore } from '../../store/sessionStore';
import { useSignInStore } from '../../store/signInStore';
import { revokeQueuedTokens } from '../../store/tokenRevocation';
import { flushUserStores } from '../../store/userStores';
import { fontSources } from '../../theme/fonts';
import { showToast } from '../../utils/toast';

/** Connects the API client and the stores. Returns true once fonts and stored state are loaded. */
export function useAppStartup({
  apiUrl,
  draftImageStorage,
  imageCache,
  shareService,
  tokenStorage,
}: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    configureApiClient(apiUrl, {
      onResponse: recordApiResponse,
      onUnreachable: () => void checkConnection(),
      onSessionExpired: ({ isAccountDeleted }) => {
        if (isAccountDeleted) return void eraseDeletedAccount({ draftImageStorage, tokenStorage });
        void endSession(tokenStorage);
        showToast(i18n.t('errors.reasons.invalid_session'));
      },
      loadSuspension: async () => (await refreshCurrentUser()).suspension,
    });
    const stopNetworkMonitor = startNetworkMonitor(() => void revokeQueuedTokens(tokenStorage));
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      void (appState === 'active' ? revokeQueuedTokens(tokenStorage) : flushUserStores());
    });

    // Unreadable storage must not hold the splash screen: the app then starts at Sign-in.
    void Promise.allSettled([
      usePreferencesStore.load(),
      useSignInStore.load(),
      restoreCommunityConfig(),
      restoreSession(tokenStorage),
    ]).then(() => {
      setIsStateLoaded(true);
      return revokeQueuedTokens(tokenStorage);
    });

    return () => {
      stopNetworkMonitor();
      appStateSubscription.remove();
    };
  }, [apiUrl, draftImageStorage, tokenStorage]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token !== null) return;
        void Promise.allSettled([imageCache.removeAllImages(), shareService.removeSharedFiles()]);
      }),
    [imageCache, shareService],
  );

  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
