import { exportQuerySchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { listDailyLimitHits } from '../../infrastructure/rate-limits/daily-limits';
import { consumeRateLimits } from '../../infrastructure/rate-limits/rate-limit';
import type { Services } from '../../infrastructure/services';
import { deleteAccount } from '../account/delete-account';
import { exportAccount } from '../account/export-account';

/** Both the server and the phone hold the whole export in memory. */
const MAX_EXPORTED_IMAGE_BYTES = 10 * 1024 * 1024;

export function registerAccountRoutes(server: Server, services: Services): void {
  const { config, database } = services;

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
