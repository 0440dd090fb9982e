import { exportQuerySchema, profileUpdateSchema } from '@quadwire/contract';

import type { Server } from '../http/server';
import { listDailyLimitHits } from '../rate-limits/daily-limits';
import { consumeRateLimits } from '../rate-limits/rate-limit';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { getUser } from './select-user';
import { updateProfile } from './update-profile';
import { serializeUser } from './user-json';

/** Both the server and the phone hold the whole export in memory. */
const MAX_EXPORTED_IMAGE_BYTES = 10 * 1024 * 1024;

export function registerUserRoutes(server: Server, services: Services): void {
  const { config, database } = services;

  server.get(
    '/me',
    { schema: { summary: 'Get the signed-in member' }, config: { success: [200, 'User'] } },
    async ({ viewer }) => serializeUser(await getUser(database, viewer.id)),
  );

  server.put(
    '/me',
    {
      schema: { summary: 'Update the profile', body: profileUpdateSchema },
      config: { success: [200, 'User'] },
    },
    async ({ viewer, body }) => serializeUser(await updateProfile(database, viewer.id, body)),
  );

  server.get(
    '/me/export',
    {
      schema: { summary: "Export the member's data", querystring: exportQuerySchema },
      config: { success: [200, 'object'] },
    },
    async ({ viewer, query }) => {
      if (query.include !== 'images') return exportAccount(services, viewer.id, 0);
      await consumeRateLimits(database, listDailyLimitHits(config, viewer, 'exports'));
      return exportAccount(services, viewer.id, MAX_EXPORTED_IMAGE_BYTES);
    },
  );

  server.delete(
    '/me',
    { schema: { summary: 'Delete the account and its content' }, config: { success: [204] } },
    async ({ viewer }, reply) => {
      await deleteAccount(services, viewer.id);
      return reply.code(204).send();
    },
  );
}
