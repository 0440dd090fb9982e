import { afterEach, beforeEach, expect, test } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { checkGateway, createGatewaySender } from '../../src/infrastructure/push/gateway-sender';

let gateway;

beforeEach(async () => {
  gateway = await startPushGateway();
});
afterEach(() => gateway.close());

function sendBatch(platform, tokens = ['token']) {
  const config = { pushGatewayUrl: `${gateway.url}/`, appBundleId: 'edu.example.quadwire' };
  const content = { title: 'Example University', body: 'New event: Concert', postId: 'post-1' };
  return createGatewaySender(config).sendBatch({ platform, tokens, ...content });
}

test('addresses iOS by bundle id and nests the post id under body', async () => {
  await sendBatch('ios');
  expect(gateway.deliveries).toMatchObject([
    {
      platform: 1,
      topic: 'edu.example.quadwire',
      message: 'New event: Concert',
      collapse_id: 'post-1',
      data: { body: { postId: 'post-1' } },
    },
  ]);
});

test('sends Android a flat post id and no topic, which would be a broadcast', async () => {
  await sendBatch('android');
  const [notification] = gateway.deliveries;
  expect(notification).not.toHaveProperty('topic');
  expect(notification.data).toEqual({ postId: 'post-1' });
  expect(notification.android.notification).toEqual({ channel_id: 'events', tag: 'post-1' });
});

test.each([
  ['ios', 'Unregistered', true],
  ['ios', 'ExpiredToken', true],
  ['android', 'Requested entity was not found.', true],
  ['android', 'NotRegistered', true],
  // APNs also says this of every valid token when `ios.production` is wrong.
  ['ios', 'BadDeviceToken', false],
  ['android', 'The service is currently unavailable.', false],
])('%s error "%s" marks the token unregistered: %s', async (platform, reason, isUnregistered) => {
  gateway.tokenErrors.set('failing', reason);
  expect(await sendBatch(platform, ['working', 'failing'])).toEqual({
    unregisteredTokens: isUnregistered ? ['failing'] : [],
    failures: isUnregistered ? [] : [{ token: 'failing', reason }],
  });
});

test('rejects a batch for a disabled platform, which the gateway answers with 200', async () => {
  gateway.enabledPlatforms.delete(1);
  await expect(sendBatch('ios')).rejects.toThrow('ios.enabled is false');
});

test('checkGateway tells the gateway from another address', async () => {
  await expect(checkGateway(gateway.url)).resolves.toBeUndefined();
  await expect(checkGateway(`${gateway.url}/api/push`)).rejects.toThrow('404');
});
