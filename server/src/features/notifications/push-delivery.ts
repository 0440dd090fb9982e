import { formatDisplayText, type NotificationKind, type PushPlatform } from '@quadwire/contract';

import { splitIntoBatches } from '../../infrastructure/batches';
import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { MAX_BATCH_TOKEN_COUNT, type PushMessage } from '../../infrastructure/push/push-sender';
import type { Job, Services } from '../../infrastructure/services';
import { listDevices } from './devices';
import { getKindDefinition } from './kinds';
import type { Content } from './kinds/kind-definition';

/** Names sessions, not tokens, so that a retry never reaches a device that another member now uses. */
interface BatchPayload {
  notificationId: string;
  timeZone: string | null;
  sessionIds: string[];
}

interface NotificationRow {
  id: string;
  kind: NotificationKind;
  postId: string | null;
  postTitle: string | null;
  details: object;
}

function findNotification(database: Database, id: string): Promise<NotificationRow | undefined> {
  return database
    .selectFrom('notifications')
    .leftJoin('posts', 'posts.id', 'postId')
    .select(['notifications.id', 'kind', 'postId', 'details', 'title as postTitle'])
    .where('notifications.id', '=', id)
    .executeTakeFirst();
}

function buildPushMessage(
  config: Config,
  { id: notificationId, kind, postId, postTitle, details }: NotificationRow,
  timeZone: string | null,
): PushMessage {
  const { buildPush, channel = 'activity', collapseGroup = kind } = getKindDefinition(kind);
  const { title = config.communityName, ...text } = buildPush({ ...details, kind } as Content, {
    postTitle: postTitle ?? '',
    deviceTimeZone: timeZone,
    communityTimeZone: config.communityTimeZone ?? null,
  });
  return {
    ...text,
    title: formatDisplayText(title),
    body: formatDisplayText(text.body),
    channel,
    collapseKey: `${collapseGroup}:${postId ?? notificationId}`,
    data: { notificationId, kind, ...(postId !== null && { postId }) },
  };
}

function createBatchJob(platform: PushPlatform): Job<BatchPayload> {
  return {
    name: `send-push-${platform}`,
    async run(services, payload): Promise<void> {
      const { config, database, jobQueue, logger, pushSender } = services;
      const notification = await findNotification(database, payload.notificationId);
      if (!notification || !pushSender) return;
      // A deleted post's notifications have no devices, and no `details` to build a message from.
      const devices = await listDevices(database, notification, payload.sessionIds);
      if (devices.length === 0) return;

      const message = buildPushMessage(config, notification, payload.timeZone);
      const tokens = devices.map(({ token }) => token);
      const result = await pushSender.sendBatch({ ...message, platform, tokens });
      const { unregisteredTokens, rejections = [], failures = [] } = result;
      if (failures.length === tokens.length) {
        throw new Error(`all ${tokens.length} ${platform} tokens failed: ${failures[0]?.reason}`);
      }
      if (failures.length > 0) {
        const failedTokens = new Set(failures.map(({ token }) => token));
        const sessionIds = devices
          .filter(({ token }) => failedTokens.has(token))
          .map(({ sessionId }) => sessionId);
        await jobQueue.enqueueJob(database, BATCH_JOBS[platform], { ...payload, sessionIds });
      }
      if (rejections[0]) {
        const details = { platform, tokenCount: rejections.length, reason: rejections[0].reason };
        logger.warn(details, 'push tokens rejected');
      }
      if (unregisteredTokens.length > 0) {
        await database.deleteFrom('pushTokens').where('token', 'in', unregisteredTokens).execute();
      }
    },
  };
}

/** A queue per platform, so that an outage of one never delays the other. */
export const BATCH_JOBS: Record<PushPlatform, Job<BatchPayload>> = {
  ios: createBatchJob('ios'),
  android: createBatchJob('android'),
};

/** Splits the devices into batches of one platform and time zone, each with its own retries. */
export async function enqueuePushBatches(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  notification: { id: string; kind: NotificationKind },
): Promise<void> {
  const devices = await listDevices(transaction, notification);
  for (const [platform, job] of Object.entries(BATCH_JOBS)) {
    for (const timeZone of new Set(devices.map((device) => device.timeZone))) {
      const sessionIds = devices
        .filter((device) => device.platform === platform && device.timeZone === timeZone)
        .map(({ sessionId }) => sessionId);
      for (const batch of splitIntoBatches(sessionIds, MAX_BATCH_TOKEN_COUNT)) {
        await jobQueue.enqueueJob(transaction, job, {
          notificationId: notification.id,
          timeZone,
          sessionIds: batch,
        });
      }
    }
  }
}
