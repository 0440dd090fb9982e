import type { PushPlatform } from '@quadwire/contract';

export interface PushBatch {
  platform: PushPlatform;
  tokens: string[];
  title: string;
  body: string;
  postId: string;
}

export interface PushResult {
  /** Tokens that the platform no longer knows. */
  unregisteredTokens: string[];
}

export interface PushSender {
  /** Rejects if the batch was not accepted and should be retried. */
  sendBatch(batch: PushBatch): Promise<PushResult>;
}
