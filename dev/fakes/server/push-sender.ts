import type { PushBatch, PushSender } from '../../../server/src/infrastructure/push/push-sender';

type PushMessage = Pick<PushBatch, 'title' | 'body' | 'data'>;

export interface FakePushSender extends PushSender {
  /** Returns the messages sent to the device `token`, oldest first. */
  getMessages(token: string): PushMessage[];
  batches: PushBatch[];
}

/** Records batches in memory instead of handing them to a push gateway. */
export function createFakePushSender(): FakePushSender {
  const batches: PushBatch[] = [];
  return {
    batches,
    async sendBatch(batch) {
      batches.push(batch);
      return { unregisteredTokens: [] };
    },
    getMessages: (token) =>
      batches
        .filter(({ tokens }) => tokens.includes(token))
        .map(({ title, body, data }) => ({ title, body, data })),
  };
}
