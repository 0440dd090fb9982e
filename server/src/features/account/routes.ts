import { mixed, object } from 'yup';

import type { Server } from '../../infrastructure/http/server';
import { runWithinDailyLimit } from '../../infrastructure/rate-limits/daily-limits';
import type { Services } from '../../infrastructure/services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { createExportArchive } from './export-archive';

// Ignoring `include=images` would give a caller no photos, and no sign of that.
const exportQuerySchema = object({
  include: mixed().oneOf([undefined], '${path} is replaced by GET /me/export.zip'),
});

export function registerAccountRoutes(server: Server, services: Services): void {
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
      const archive = await runWithinDailyLimit(services, viewer, 'exports', () =>
        createExportArchive(services, viewer.id),
      );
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
