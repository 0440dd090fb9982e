import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startPushGateway } from '../../../dev/push-gateway';
import { createMember } from '../support/factories';
import { insertAttendedEvent, listActivity, listPushes } from '../support/notifications';
import { createSubscriber, getGatewayEnvironment } from '../support/push';
import { startTestServer } from '../support/test-server';

export const EVENT = {
  eventStart: '2099-06-06T19:00:00.000Z',
  eventEnd: '2099-06-06T22:00:00.000Z',
  eventLocation: 'Union Hall',
  isAllDay: false,
};

/**
 * Starts a server for the file. Before each test, it creates an event that its author and another
 * member are going to. Both have a device, and "New event notifications" off.
 */
export function setUpAttendedEvent() {
  const context = {
    createDeviceOwner: () => createSubscriber(context.testServer, 'ios', { notifyEvents: false }),
    sendAsAuthor: (method, suffix, body = undefined) =>
      context.testServer.sendRequest(
        context.author,
        method,
        `/posts/${context.post.id}${suffix}`,
        body,
      ),
    async moderatePost(decision) {
      const moderator = await createMember(context.testServer, { isModerator: true });
      const url = `/moderation/posts/${context.post.id}/${decision}`;
      await context.testServer.sendRequest(moderator, 'POST', url);
    },
    listActivity: (member = context.attendee) => listActivity(context.testServer, member),
    listPushes: (member = context.attendee) => listPushes(context.gateway, member),
  };
  beforeAll(async () => {
    context.gateway = await startPushGateway();
    const environment = getGatewayEnvironment(context.gateway.url);
    context.testServer = await startTestServer({
      environment: { ...environment, COMMUNITY_TIME_ZONE: 'Europe/London' },
    });
  });
  afterAll(async () => {
    await context.testServer.close();
    await context.gateway.close();
  });
  beforeEach(async () => {
    const author = await context.createDeviceOwner();
    const attendee = await context.createDeviceOwner();
    const post = await insertAttendedEvent(
      context.testServer,
      author,
      [author, attendee],
      0,
      EVENT,
    );
    Object.assign(context, { author, attendee, post });
  });
  return context;
}
