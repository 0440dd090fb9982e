import { pageQuerySchema, readNotificationsSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { listNotifications, markNotificationsRead } from './activity';

export function registerNotificationRoutes(server: Server, services: Services): void {
  server.get(
    '/me/notifications',
    {
      schema: { summary: "List one's notifications, newest first", querystring: pageQuerySchema },
      config: { success: [200, 'Page<Notification>'] },
    },
    ({ viewer, query }) => listNotifications(services, viewer, query),
  );

  server.put(
    '/me/notifications/read',
    {
      schema: { summary: "Mark one's notifications as read", body: readNotificationsSchema },
      config: { success: [204] },
    },
    async ({ viewer, body }, reply) => {
      await markNotificationsRead(services.database, viewer.id, body.newestId);
      return reply.code(204).send();
    },
  );
}
