import { randomUUID } from 'node:crypto';

import { createMember } from './factories';

export function getGatewayEnvironment(gatewayUrl) {
  return { PUSH_GATEWAY_URL: gatewayUrl, APP_BUNDLE_ID: 'edu.example.quadwire' };
}

/** Inserts a member who has event notifications on and one device. */
export async function createSubscriber(testServer, platform = 'ios', columns = {}) {
  const member = await createMember(testServer, { notifyEvents: true, ...columns });
  const pushToken = randomUUID();
  await testServer.database
    .insertInto('pushTokens')
    .values((expression) => ({
      token: pushToken,
      platform,
      userId: member.id,
      sessionId: expression.selectFrom('sessions').select('id').where('userId', '=', member.id),
    }))
    .execute();
  return { ...member, pushToken };
}

/** Returns the tokens that were notified of a post, sorted and with any repeats. */
export function listNotifiedTokens(gateway, postId) {
  return gateway.deliveries
    .filter(({ data }) => (data.postId ?? data.body.postId) === postId)
    .flatMap(({ tokens }) => tokens)
    .sort();
}
