import type { PushPlatform } from '@quadwire/contract';

/** The most tokens that Firebase Cloud Messaging takes in one call. */
export const MAX_BATCH_TOKEN_COUNT = 500;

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
  /** Tokens that failed for another reason and should be retried. */
  failures?: { token: string; reason: string }[];
}

export interface PushSender {
  /** Rejects if the batch was not accepted and should be retried. */
  sendBatch(batch: PushBatch): Promise<PushResult>;
}
