import { mixed, object } from 'yup';

import type { Server } from '../../infrastructure/http/server';
import { listDailyLimitHits } from '../../infrastructure/rate-limits/daily-limits';
import { consumeRateLimits, refundRateLimits } from '../../infrastructure/rate-limits/rate-limit';
import type { Services } from '../../infrastructure/services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { createExportArchive } from './export-archive';

// Ignoring `include=images` would give a caller no photos, and no sign of that.
const exportQuerySchema = object({
  include: mixed().oneOf([undefined], '${path} is replaced by GET /me/export.zip'),
});

export function registerAccountRoutes(server: Server, services: Services): void {
  const { config, database } = services;

  server.get(
    '/me/export',
    {
      schema: {
        summary: "Export the member's data without images",
        querystring: exportQuerySchema,
      },
      config: { success: [200, 'object'] },
    },
    ({ viewer }) => exportAccount(services, viewer.id),
  );

  server.get(
    '/me/export.zip',
    {
      schema: { summary: "Export the member's data and every image" },
      config: { success: [200, 'application/zip'] },
      exposeHeadRoute: false,
    },
    async ({ viewer }, reply) => {
      const hits = listDailyLimitHits(config, viewer, 'exports');
      const hitTime = await consumeRateLimits(database, hits);
      const archive = await createExportArchive(services, viewer.id).catch(async (error) => {
        await refundRateLimits(database, hits, hitTime);
        throw error;
      });
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="quadwire-export.zip"')
        .send(archive);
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
