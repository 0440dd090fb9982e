import type { PushPlatform } from '@quadwire/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

/** `undetermined`: not granted, but the system will show its prompt on request. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

export interface PushService {
  platform: PushPlatform;
  /** Never shows a prompt. */
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt if it is still available. Returns true if permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Returns the device's APNs or FCM token, or null if the platform issues none. */
  register: () => Promise<string | null>;
  /** Calls `handler` when the platform replaces the token that `register` returned. */
  onTokenChange: (handler: () => void) => Unsubscribe;
  /** Calls `handler` once for each tapped notification, including one that launched the app. */
  onOpen: (handler: (postId: string) => void) => Unsubscribe;
}

/** Equals `defaultChannel` in app.config.ts, which FCM uses while the app is in the background. */
const androidChannelId = 'events';
/** Without a connection to APNs, iOS never answers a token request. */
const tokenTimeoutMs = 10_000;

let currentToken: string | null = null;
let lastOpenedIdentifier: string | undefined;

async function createAndroidChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  // For an existing channel, Android keeps the importance that the member chose.
  return Notifications.setNotificationChannelAsync(androidChannelId, {
    name: i18n.t('push.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const channel = await createAndroidChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  // Android 13 reports `denied` before its first prompt, so `canAskAgain` decides.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the prompt only to an app that has a channel.
  await createAndroidChannel();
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

function onOpen(handler: (postId: string) => void): Unsubscribe {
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
    // A cold start can deliver one tap both as the last response and to the listener.
    if (identifier === lastOpenedIdentifier) return;
    lastOpenedIdentifier = identifier;
    const postId = content.data?.postId;
    if (typeof postId === 'string') handler(postId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const nativePushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission,
  requestPermission,
  register,
  onTokenChange,
  onOpen,
};
