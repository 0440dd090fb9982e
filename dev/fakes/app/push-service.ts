import type { PushData } from '@quadwire/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { OpenHandler, PushPermission, PushService } from '../../../src/platform/pushService';

const tokenStorageKey = 'quadwire-dev:pushToken';
const permissionStorageKey = 'quadwire-dev:pushPermission';
const pollIntervalMs = 1000;

interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

/** The notification that `FakeNotificationBanner` shows. */
export const useNotificationStore = create<{ message: PushMessage | null }>(() => ({
  message: null,
}));

let openHandler: OpenHandler | null = null;
let launchTap: Parameters<OpenHandler> | null = null;

/** Acts as the operating system. Browser tests reach it as `window.fakePush`. */
export const fakePush = {
  setPermission: (permission: PushPermission): Promise<void> =>
    AsyncStorage.setItem(permissionStorageKey, permission),
  /** Taps a notification. Before the app subscribes, this is the tap that launched it. */
  fireOpen(...tap: Parameters<OpenHandler>): void {
    if (openHandler === null) launchTap = tap;
    else openHandler(...tap);
  },
};

async function getPermission(): Promise<PushPermission> {
  const permission = (await AsyncStorage.getItem(permissionStorageKey)) as PushPermission | null;
  return permission ?? 'undetermined';
}

/** The token is fixed for one browser profile or one installation. */
async function getToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(tokenStorageKey)) ?? `fake-${randomUUID()}`;
  await AsyncStorage.setItem(tokenStorageKey, token);
  return token;
}

/** Shows each message that the server's fake sender records from now on. Returns the token. */
async function startPolling(toolsUrl: string): Promise<string> {
  const token = await getToken();
  const query = new URLSearchParams({ token });

  async function fetchMessages(): Promise<void> {
    const response = await fetch(`${toolsUrl}/push/messages?${query}`);
    const page: { messages: PushMessage[]; nextIndex: number } = await response.json();
    query.set('after', String(page.nextIndex));
    const message = page.messages.at(-1);
    if (message && (await getPermission()) === 'granted')
      useNotificationStore.setState({ message });
  }

  async function pollMessages(): Promise<void> {
    // A failed request, as when offline, is repeated by the next poll.
    await Promise.allSettled([fetchMessages()]);
    setTimeout(() => void pollMessages(), pollIntervalMs);
  }

  await pollMessages();
  return token;
}

export function createFakePushService(toolsUrl: string): PushService {
  Object.assign(globalThis, { fakePush });
  let registration: Promise<string> | undefined;

  return {
    platform: 'android',
    getPermission,
    listBlockedChannels: async () => [],
    async requestPermission() {
      if ((await getPermission()) === 'denied') return false;
      await fakePush.setPermission('granted');
      return true;
    },
    register: () => (registration ??= startPolling(toolsUrl)),
    // The token never changes, so there is no subscription to end.
    onTokenChange: () => () => {},
    onOpen(handler) {
      openHandler = handler;
      if (launchTap !== null) handler(...launchTap);
      launchTap = null;
      return () => {
        openHandler = null;
      };
    },
  };
}
