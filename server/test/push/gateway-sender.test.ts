import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { checkGateway, createGatewaySender } from '../../src/infrastructure/push/gateway-sender';

let gateway;

beforeEach(async () => {
  gateway = await startPushGateway();
});
afterEach(() => gateway.close());

const MESSAGE = {
  title: 'Example University',
  body: 'New event: Concert',
  channel: 'events',
  collapseKey: 'new_event:post-1',
  data: { notificationId: '1', kind: 'new_event', postId: 'post-1' },
};

function sendBatch(platform, tokens = ['token'], fields = {}, { url } = gateway) {
  const config = { pushGatewayUrl: `${url}/`, appBundleId: 'edu.example.quadwire' };
  return createGatewaySender(config).sendBatch({ platform, tokens, ...MESSAGE, ...fields });
}

test('addresses iOS by bundle id and nests the data under body', async () => {
  await sendBatch('ios');
  expect(gateway.deliveries).toMatchObject([
    {
      platform: 1,
      topic: 'edu.example.quadwire',
      message: 'New event: Concert',
      collapse_id: 'new_event:post-1',
      data: { body: MESSAGE.data },
    },
  ]);
});

test('sends Android flat data and no topic, which would be a broadcast', async () => {
  await sendBatch('android');
  const [notification] = gateway.deliveries;
  expect(notification).not.toHaveProperty('topic');
  expect(notification.data).toEqual(MESSAGE.data);
  expect(notification.android).toEqual({
    notification: { channel_id: 'events', tag: 'new_event:post-1' },
  });
});

test('gives iOS an expiration time, and Android a lifetime that is never negative', async () => {
  for (const platform of ['ios', 'android']) {
    await sendBatch(platform, ['token'], { expirationTime: new Date(5000) });
  }
  expect(gateway.deliveries).toMatchObject([{ expiration: 5 }, { android: { ttl: '0s' } }]);
});

test.each([
  ['ios', 'Unregistered', 'unregisteredTokens'],
  ['ios', 'ExpiredToken', 'unregisteredTokens'],
  ['android', 'Requested entity was not found.', 'unregisteredTokens'],
  ['android', 'NotRegistered', 'unregisteredTokens'],
  // APNs also says this of every valid token when `ios.production` is wrong.
  ['ios', 'BadDeviceToken', 'rejections'],
  ['ios', 'DeviceTokenNotForTopic', 'rejections'],
  ['android', 'The registration token is not a valid FCM registration token', 'rejections'],
  ['ios', 'TooManyRequests', 'failures'],
  ['android', 'The service is currently unavailable.', 'failures'],
])('%s error "%s" puts the token in %s', async (platform, reason, listName) => {
  gateway.tokenErrors.set('failing', reason);
  expect(await sendBatch(platform, ['working', 'failing'])).toEqual({
    unregisteredTokens: [],
    rejections: [],
    failures: [],
    [listName]: [listName === 'unregisteredTokens' ? 'failing' : { token: 'failing', reason }],
  });
});

test.each([
  ['1.23.0', true],
  ['v1.23.0-4-gc829e2d', true],
  ['v1.100.2', true],
  ['v1.22.0', false],
  ['1.9.9', false],
  ['No Version Provided', false],
])('gorush version "%s" is used: %s', async (version, isSupported) => {
  const otherGateway = await startPushGateway(version);
  onTestFinished(otherGateway.close);
  const result = sendBatch('android', ['token'], {}, otherGateway);
  await (isSupported ? result : expect(result).rejects.toThrow(`or later, got "${version}"`));
  expect(otherGateway.requests).toHaveLength(Number(isSupported));
});

test('rejects a batch for a disabled platform, which the gateway responds to with 200', async () => {
  gateway.enabledPlatforms.delete(1);
  await expect(sendBatch('ios')).rejects.toThrow('ios.enabled is false');
});

test('checkGateway tells the gateway from another address', async () => {
  await expect(checkGateway(gateway.url)).resolves.toBeUndefined();
  await expect(checkGateway(`${gateway.url}/api/push`)).rejects.toThrow('404');
});
