import { pushTokenSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { registerPushToken } from './register-push-token';

export function registerPushRoutes(server: Server, { database }: Services): void {
  server.put(
    '/me/push-token',
    {
      schema: { summary: "Register this device's push token", body: pushTokenSchema },
      config: { success: [204] },
    },
    async ({ viewer, body }, reply) => {
      await database
        .transaction()
        .execute((transaction) => registerPushToken(transaction, viewer, body));
      return reply.code(204).send();
    },
  );
}
