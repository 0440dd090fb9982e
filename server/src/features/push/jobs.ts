import { PUSH_PLATFORMS, type PushPlatform } from '@quadwire/contract';

import { MAX_BATCH_TOKEN_COUNT } from '../../infrastructure/push/push-sender';
import type { Job } from '../../infrastructure/services';
import { listRecipients } from './recipients';

/** Names sessions, not tokens, so that a retry never reaches a device that another member now uses. */
interface BatchPayload {
  postId: string;
  platform: PushPlatform;
  sessionIds: string[];
}

const sendEventBatchJob: Job<BatchPayload> = {
  name: 'send-event-batch',
  async run({ config, database, jobQueue, pushSender }, payload): Promise<void> {
    const { postId, platform, sessionIds } = payload;
    const recipients = await listRecipients(database, postId, platform, sessionIds);
    if (!recipients[0] || !pushSender) return;

    const { unregisteredTokens, failures = [] } = await pushSender.sendBatch({
      platform,
      tokens: recipients.map(({ token }) => token),
      title: config.communityName,
      body: `New event: ${recipients[0].title}`,
      postId,
    });
    if (failures.length === recipients.length) {
      throw new Error(`all ${failures.length} ${platform} tokens failed: ${failures[0]?.reason}`);
    }
    if (failures.length > 0) {
      const failedTokens = new Set(failures.map(({ token }) => token));
      await jobQueue.enqueueJob(database, BATCH_JOBS[platform], {
        ...payload,
        sessionIds: recipients
          .filter(({ token }) => failedTokens.has(token))
          .map(({ sessionId }) => sessionId),
      });
    }
    if (unregisteredTokens.length > 0) {
      await database.deleteFrom('pushTokens').where('token', 'in', unregisteredTokens).execute();
    }
  },
};

/** A queue per platform, so that an outage of one never delays the other. */
const BATCH_JOBS: Record<PushPlatform, Job<BatchPayload>> = {
  ios: sendEventBatchJob,
  android: { ...sendEventBatchJob, name: 'send-event-batch-android' },
};

/** Splits an event's recipients into batches, each a job with its own retries. */
export const announceEventJob: Job<{ postId: string }> = {
  name: 'announce-event',
  run: ({ database, jobQueue }, { postId }) =>
    database.transaction().execute(async (transaction) => {
      for (const platform of PUSH_PLATFORMS) {
        const recipients = await listRecipients(transaction, postId, platform);
        const sessionIds = recipients.map(({ sessionId }) => sessionId);
        for (let offset = 0; offset < sessionIds.length; offset += MAX_BATCH_TOKEN_COUNT) {
          await jobQueue.enqueueJob(transaction, BATCH_JOBS[platform], {
            postId,
            platform,
            sessionIds: sessionIds.slice(offset, offset + MAX_BATCH_TOKEN_COUNT),
          });
        }
      }
    }),
};

export const pushJobs: Job[] = [announceEventJob, ...Object.values(BATCH_JOBS)];
