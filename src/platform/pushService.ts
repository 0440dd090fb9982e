import { PUSH_CHANNELS, type PushChannel, type PushPlatform } from '@quadwire/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

/** `undetermined`: not granted, but the system will show its prompt on request. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

/** `postId` is null for a notification that concerns no post. */
export type OpenHandler = (postId: string | null, kind?: string) => void;

export interface PushService {
  platform: PushPlatform;
  /** Never shows a prompt. */
  getPermission: () => Promise<PushPermission>;
  /** The Android channels that the member has turned off. */
  listBlockedChannels: () => Promise<PushChannel[]>;
  /** Shows the system prompt if it is still available. Returns true if permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Returns the device's APNs or FCM token, or null if the platform issues none. */
  register: () => Promise<string | null>;
  /** Calls `handler` when the platform replaces the token that `register` returned. */
  onTokenChange: (handler: () => void) => Unsubscribe;
  /** Calls `handler` once for each tapped notification, including one that launched the app. */
  onOpen: (handler: OpenHandler) => Unsubscribe;
}

/** Without a connection to APNs, iOS never responds to a token request. */
const tokenTimeoutMs = 10_000;

let currentToken: string | null = null;
let lastOpenedKey: string | undefined;

/** For an existing channel, Android keeps the importance that the member chose. */
async function createAndroidChannels(): Promise<(Notifications.NotificationChannel | null)[]> {
  if (Platform.OS !== 'android') return [];
  return Promise.all(
    PUSH_CHANNELS.map((channelId) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t(`push.channelNames.${channelId}`),
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

async function listBlockedChannels(): Promise<PushChannel[]> {
  const channels = await createAndroidChannels();
  return PUSH_CHANNELS.filter(
    (_channelId, index) => channels[index]?.importance === Notifications.AndroidImportance.NONE,
  );
}

async function getPermission(): Promise<PushPermission> {
  // Android 13 reports `denied` before its first prompt, so `canAskAgain` decides.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the prompt only to an app that has a channel.
  await createAndroidChannels();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getPermission()) === 'granted';
}

async function register(): Promise<string | null> {
  currentToken = await new Promise<string | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), tokenTimeoutMs);
    void Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data))
      // Android rejects without Google Play services or a Firebase configuration.
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  return currentToken;
}

function onTokenChange(handler: () => void): Unsubscribe {
  // The listener also fires after each token request, so an unchanged token must be ignored.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data === currentToken) return;
    currentToken = data;
    handler();
  });
  return () => subscription.remove();
}

function onOpen(handler: OpenHandler): Unsubscribe {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    const { notificationId, kind, postId } = content.data ?? {};
    // A cold start can deliver one tap both as the last response and to the listener. On iOS the
    // identifier is the collapse key, which a later notification of the same event shares.
    const key = `${identifier}:${notificationId}`;
    if (key === lastOpenedKey) return;
    lastOpenedKey = key;
    if (typeof kind === 'string') handler(typeof postId === 'string' ? postId : null, kind);
    else if (typeof postId === 'string') handler(postId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const nativePushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission,
  listBlockedChannels,
  requestPermission,
  register,
  onTokenChange,
  onOpen,
};
