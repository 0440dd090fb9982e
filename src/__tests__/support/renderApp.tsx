import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../../App';
import { setApiToken } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { nativeServices } from '../../nativeServices';
import { useNetworkStore } from '../../store/networkStore';
import { startSession } from '../../store/sessionLifecycle';
import { useSessionStore } from '../../store/sessionStore';
import { flushUserStores } from '../../store/userStores';
import { stubApi, testConfig, testUser } from './apiStub';

export const testToken = 'test-token';
const emptyPage = { body: { items: [], nextCursor: null } };

/** The content of secure storage. It survives `restart` and is cleared between tests. */
export const secureItems = new Map<string, string>();

const memoryTokenStorage = {
  getItem: async (key) => secureItems.get(key) ?? null,
  setItem: async (key, value) => void secureItems.set(key, value),
  removeItem: async (key) => void secureItems.delete(key),
};

// Garbage collection timers would keep the Jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

async function closeApp() {
  await cleanupAsync();
  await flushUserStores();
  setApiToken(null);
  useSessionStore.setState(useSessionStore.getInitialState());
  useNetworkStore.setState(useNetworkStore.getInitialState());
  onlineManager.setOnline(true);
  queryClient.clear();
}

// The whole app updates itself from timers and responses, which no test can wrap in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await closeApp();
  secureItems.clear();
});

/**
 * Renders the real App on the native services, with HTTP stubbed. It starts signed in as `user`,
 * or at Sign-in if `user` is null. `routes` and `services` override the defaults.
 */
export async function renderApp({ user = testUser, routes = {}, services = {} } = {}) {
  const api = stubApi({
    'GET /health': {},
    'GET /config': { body: testConfig },
    'GET /me': () => ({ body: useSessionStore.getState().user }),
    'PUT /me': ({ body }) => ({ body: { ...useSessionStore.getState().user, ...body } }),
    'DELETE /auth/session': { status: 204 },
    'GET /posts': emptyPage,
    'GET /events': emptyPage,
    'GET /me/notifications': emptyPage,
    ...routes,
  });
  if (user) await startSession(memoryTokenStorage, { token: testToken, user });
  const appServices = {
    ...nativeServices,
    apiUrl: 'http://127.0.0.1',
    tokenStorage: memoryTokenStorage,
    ...services,
  };

  async function launchApp() {
    render(<App services={appServices} />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  }
  await launchApp();

  return {
    api,
    /** Simulates a cold start: only AsyncStorage and secure storage are kept. */
    async restart() {
      await closeApp();
      await launchApp();
    },
    /** Switches the network off or on, as airplane mode does. */
    async setOffline(isOffline: boolean) {
      api.isReachable = !isOffline;
      await emitNetInfoState({ isConnected: !isOffline, isInternetReachable: !isOffline });
      await waitFor(() => expect(useNetworkStore.getState().isOffline).toBe(isOffline));
    },
  };
}

export async function emitNetInfoState(state) {
  await act(async () => jest.mocked(addNetInfoListener).mock.lastCall[0](state));
}
