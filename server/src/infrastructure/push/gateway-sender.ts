// Client of the HTTP API of gorush (https://github.com/appleboy/gorush).

import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import { array, number, object, string } from 'yup';

import type { Config } from '../config';
import type { PushBatch, PushResult, PushSender } from './push-sender';

/** Shorter than a job's expiry, so that a slow batch is never in flight twice. */
const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
/** Earlier versions report a batch that FCM failed as sent. */
const MIN_GATEWAY_VERSION = '1.23.0';
/**
 * gorush passes on the `reason` of APNs, whose status 410 has `Unregistered` and `ExpiredToken`.
 * Of FCM it passes on only the message, not the code `UNREGISTERED`.
 */
const UNREGISTERED_ERROR_PATTERN =
  /unregistered|not-?registered|ExpiredToken|Requested entity was not found/i;
/** The token is malformed, or belongs to another app or APNs environment. */
const REJECTED_ERROR_PATTERN =
  /BadDeviceToken|DeviceTokenNotForTopic|not a valid FCM registration token|SenderId mismatch/i;

type GatewayConfig = Pick<Config, 'pushGatewayUrl' | 'appBundleId'>;

const responseSchema = object({
  counts: number().required(),
  /** One entry per failure. */
  logs: array(object({ token: string().defined(), error: string().defined() })).required(),
});

function buildIosFields({ collapseKey, data, expirationTime }: PushBatch, topic?: string): object {
  return {
    topic,
    push_type: 'alert',
    collapse_id: collapseKey,
    expiration: expirationTime && getUnixTime(expirationTime),
    // expo-notifications reads an iOS notification's data from `body`.
    data: { body: data },
  };
}

function buildAndroidFields({ channel, collapseKey, data, expirationTime }: PushBatch): object {
  const ttl = expirationTime && `${Math.max(0, differenceInSeconds(expirationTime, Date.now()))}s`;
  return { android: { ttl, notification: { channel_id: channel, tag: collapseKey } }, data };
}

function buildNotification(batch: PushBatch, appBundleId: string | undefined): object {
  const { platform, tokens, title, body } = batch;
  return {
    platform: PLATFORM_CODES[platform],
    tokens,
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    ...(platform === 'ios' ? buildIosFields(batch, appBundleId) : buildAndroidFields(batch)),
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
  const result: Required<PushResult> = { unregisteredTokens: [], rejections: [], failures: [] };
  for (const token of tokens) {
    const reason = errorsByToken.get(token)?.replaceAll(token, '<token>');
    if (reason === undefined) continue;
    if (UNREGISTERED_ERROR_PATTERN.test(reason)) result.unregisteredTokens.push(token);
    else if (REJECTED_ERROR_PATTERN.test(reason)) result.rejections.push({ token, reason });
    else result.failures.push({ token, reason });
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
  if (!response.ok) throw new Error(`push gateway responded to ${path} with ${response.status}`);
  return responseText;
}

/** Rejects unless the gateway is up, is recent enough and accepts requests without credentials. */
export async function checkGateway(gatewayUrl: string): Promise<void> {
  const { version } = JSON.parse(await requestGateway(gatewayUrl, '/api/stat/app'));
  // A release binary reports `1.23.0`, and a container image `v1.23.0` or `v1.23.0-4-gc829e2d`.
  const versionNumber = /\d+\.\d+\.\d+/.exec(version)?.[0] ?? '0';
  if (versionNumber.localeCompare(MIN_GATEWAY_VERSION, 'en', { numeric: true }) < 0) {
    const actualVersion = JSON.stringify(version);
    throw new Error(`gorush must be ${MIN_GATEWAY_VERSION} or later, got ${actualVersion}`);
  }
}

/** Returns null if `config.pushGatewayUrl` is unset. */
export function createGatewaySender(config: GatewayConfig): PushSender | null {
  const { pushGatewayUrl, appBundleId } = config;
  if (!pushGatewayUrl) return null;
  let isGatewayChecked = false;
  return {
    async sendBatch(batch): Promise<PushResult> {
      if (!isGatewayChecked) await checkGateway(pushGatewayUrl);
      isGatewayChecked = true;
      const responseText = await requestGateway(pushGatewayUrl, '/api/push', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [buildNotification(batch, appBundleId)] }),
      });
      return parseResult(batch, JSON.parse(responseText));
    },
  };
}
