// Client of the HTTP API of gorush (https://github.com/appleboy/gorush).

import { array, number, object, string } from 'yup';

import type { Config } from '../config';
import type { PushBatch, PushResult, PushSender } from './push-sender';

/** Shorter than a job's expiry, so that a slow batch is never in flight twice. */
const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
/** The notification channel that the app creates. */
const ANDROID_CHANNEL_ID = 'events';
/**
 * gorush passes on the `reason` of APNs, whose status 410 has `Unregistered` and `ExpiredToken`.
 * Of FCM it passes on only the message, not the code `UNREGISTERED`.
 */
const UNREGISTERED_ERROR_PATTERN =
  /unregistered|not-?registered|ExpiredToken|Requested entity was not found/i;

type GatewayConfig = Pick<Config, 'pushGatewayUrl' | 'appBundleId'>;

const responseSchema = object({
  counts: number().required(),
  /** One entry per failure. */
  logs: array(object({ token: string().defined(), error: string().defined() })).required(),
});

/** The post's id is the collapse key, so a batch that is sent twice shows one notification. */
function buildNotification(batch: PushBatch, appBundleId: string | undefined): object {
  const { platform, tokens, title, body, postId } = batch;
  const platformFields =
    platform === 'ios'
      ? // expo-notifications reads an iOS notification's data from `body`.
        { topic: appBundleId, push_type: 'alert', collapse_id: postId, data: { body: { postId } } }
      : {
          android: { notification: { channel_id: ANDROID_CHANNEL_ID, tag: postId } },
          data: { postId },
        };
  return {
    platform: PLATFORM_CODES[platform],
    tokens,
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    ...platformFields,
  };
}

function parseResult({ platform, tokens }: PushBatch, responseBody: unknown): PushResult {
  // A validation error would quote the tokens in the log.
  if (!responseSchema.isValidSync(responseBody, { strict: true })) {
    throw new Error('push gateway response must have counts and logs');
  }
  const { counts, logs } = responseBody;
  if (counts === 0) throw new Error(`push gateway dropped the batch: ${platform}.enabled is false`);
  const batchFailure = logs.find(({ token }) => token === '');
  if (batchFailure) throw new Error(`push gateway failed the batch: ${batchFailure.error}`);

  // A token masked by `log.hide_token` matches nothing, and is neither removed nor retried.
  const errorsByToken = new Map(logs.map(({ token, error }) => [token, error]));
  const result: Required<PushResult> = { unregisteredTokens: [], failures: [] };
  for (const token of tokens) {
    const reason = errorsByToken.get(token);
    if (reason === undefined) continue;
    if (UNREGISTERED_ERROR_PATTERN.test(reason)) result.unregisteredTokens.push(token);
    else result.failures.push({ token, reason: reason.replaceAll(token, '<token>') });
  }
  return result;
}

async function requestGateway(
  gatewayUrl: string,
  path: string,
  options?: RequestInit,
): Promise<string> {
  const response = await fetch(`${gatewayUrl.replace(/\/$/, '')}${path}`, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`push gateway answered ${path} with ${response.status}`);
  return responseText;
}

/** Rejects unless the gateway is up and accepts requests without credentials. */
export async function checkGateway(gatewayUrl: string): Promise<void> {
  await requestGateway(gatewayUrl, '/api/stat/app');
}

/** Returns null if `config.pushGatewayUrl` is unset. */
export function createGatewaySender(config: GatewayConfig): PushSender | null {
  const { pushGatewayUrl, appBundleId } = config;
  if (!pushGatewayUrl) return null;
  return {
    async sendBatch(batch): Promise<PushResult> {
      const responseText = await requestGateway(pushGatewayUrl, '/api/push', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [buildNotification(batch, appBundleId)] }),
      });
      return parseResult(batch, JSON.parse(responseText));
    },
  };
}
