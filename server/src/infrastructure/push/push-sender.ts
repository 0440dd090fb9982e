import type { PushChannel, PushData, PushPlatform } from '@quadwire/contract';

/** The most tokens that Firebase Cloud Messaging takes in one call. */
export const MAX_BATCH_TOKEN_COUNT = 500;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
  channel: PushChannel;
  /** On the phone, a message replaces an earlier one with the same key. APNs allows 64 bytes. */
  collapseKey: string;
  /** A phone that is offline until then does not get the message. */
  expirationTime?: Date;
}

export interface PushBatch extends PushMessage {
  platform: PushPlatform;
  tokens: string[];
}

interface TokenError {
  token: string;
  reason: string;
}

export interface PushResult {
  /** Tokens that the platform no longer knows. */
  unregisteredTokens: string[];
  /** Tokens that a retry cannot reach. They are kept, since the gateway may be misconfigured. */
  rejections?: TokenError[];
  /** Tokens that failed for another reason and should be retried. */
  failures?: TokenError[];
}

export interface PushSender {
  /** Rejects if the batch was not accepted and should be retried. */
  sendBatch(batch: PushBatch): Promise<PushResult>;
}
