// Stand-in for gorush with `core.sync: true` and `log.hide_token: false`. It follows
// router/server.go and notify/notification.go, and contacts no platform.

import type { PushData } from '@quadwire/contract';
import fastify from 'fastify';

const MAX_NOTIFICATION_COUNT = 100;
const MAX_ANDROID_TOKEN_COUNT = 500;
const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;

export interface GatewayNotification {
  platform: number;
  tokens: string[];
  title?: string;
  message?: string;
  topic?: string;
  data?: PushData | { body: PushData };
}

export interface PushGateway {
  /** The value for PUSH_GATEWAY_URL. */
  url: string;
  /** Oldest first, each with the tokens that the platform would have accepted. */
  deliveries: GatewayNotification[];
  /** The platform's error by token, such as `Unregistered`. */
  tokenErrors: Map<string, string>;
  enabledPlatforms: Set<number>;
  /** Every notification that was posted, oldest first. */
  requests: GatewayNotification[];
  /** Awaited before each notification. A returned error fails all of its tokens. */
  hooks: { beforeSend?(notification: GatewayNotification): Promise<string | void> };
  close(): Promise<void>;
}

function findRequestError(notifications: GatewayNotification[] = []): string | undefined {
  if (notifications.length === 0) return 'Notifications field is empty.';
  if (notifications.length > MAX_NOTIFICATION_COUNT) {
    return `Number of notifications(${notifications.length}) over limit(${MAX_NOTIFICATION_COUNT})`;
  }
  const index = notifications.findIndex(({ tokens }) => !tokens?.length);
  return index === -1 ? undefined : `Notification ${index} has no target.`;
}

function findNotificationError(notification: GatewayNotification): string | undefined {
  const { platform, tokens, topic } = notification;
  if (platform === IOS_PLATFORM) return topic ? undefined : 'MissingTopic';
  // gorush itself would broadcast to the topic's subscribers.
  if (topic) return `topic must be absent on Android, got ${topic}`;
  return tokens.length > MAX_ANDROID_TOKEN_COUNT
    ? `you can specify up to ${MAX_ANDROID_TOKEN_COUNT} device registration tokens per invocation`
    : undefined;
}

/** Starts the gateway on an ephemeral loopback port. */
export async function startPushGateway(version = 'v1.23.0'): Promise<PushGateway> {
  const deliveries: GatewayNotification[] = [];
  const requests: GatewayNotification[] = [];
  const hooks: PushGateway['hooks'] = {};
  const tokenErrors = new Map<string, string>();
  const enabledPlatforms = new Set([IOS_PLATFORM, ANDROID_PLATFORM]);

  async function deliverNotification(notification: GatewayNotification): Promise<object[]> {
    requests.push(notification);
    const notificationError =
      (await hooks.beforeSend?.(notification)) ?? findNotificationError(notification);
    // gorush logs a failed call to FCM once, without a token.
    if (notificationError?.startsWith('fcm service')) {
      return [{ type: 'failed-push', platform: 'android', token: '', error: notificationError }];
    }
    const getError = (token: string): string | undefined =>
      notificationError ?? tokenErrors.get(token);
    const tokens = notification.tokens.filter((token) => !getError(token));
    if (tokens.length > 0) deliveries.push({ ...notification, tokens });
    return notification.tokens.filter(getError).map((token) => ({
      type: 'failed-push',
      platform: notification.platform === IOS_PLATFORM ? 'ios' : 'android',
      token,
      message: notification.message,
      error: getError(token),
    }));
  }

  const server = fastify({ forceCloseConnections: true });
  server.get('/api/stat/app', async () => ({ version, submitted_tasks: requests.length }));
  server.post<{ Body: { notifications: GatewayNotification[] } }>(
    '/api/push',
    async ({ body }, reply) => {
      const message = findRequestError(body.notifications);
      if (message) return reply.code(400).send({ code: 400, message });
      const accepted = body.notifications.filter(({ platform }) => enabledPlatforms.has(platform));
      return {
        success: 'ok',
        counts: accepted.reduce((count, { tokens }) => count + tokens.length, 0),
        logs: (await Promise.all(accepted.map(deliverNotification))).flat(),
      };
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    deliveries,
    tokenErrors,
    enabledPlatforms,
    requests,
    hooks,
    close: () => server.close(),
  };
}
