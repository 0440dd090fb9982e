import { pageQuerySchema as querystring } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { listModerationLog } from './action-log';
import { getModerationItem, getModerationSummary, listQueueItems } from './queue';

export function registerQueueRoutes(server: Server, services: Services): void {
  for (const [queueName, itemType, summary] of [
    ['reports', 'ModerationItem', 'List posts with open reports, automatically hidden ones first'],
    ['hidden', 'ModerationItem', 'List hidden posts, those edited since first'],
    ['deleted', 'DeletedReportedPost', 'List reported posts that have since been deleted'],
  ] as const) {
    server.get(
      `/moderation/${queueName}`,
      {
        config: { access: 'moderator', success: [200, `Page<${itemType}>`] },
        schema: { summary, querystring },
      },
      ({ viewer, query }) => listQueueItems(services, viewer.id, queueName, query),
    );
  }

  server.get(
    '/moderation/posts/:id',
    {
      config: { access: 'moderator', success: [200, 'ModerationItem'] },
      schema: { summary: 'Get a post with its current reports', params: idParamsSchema },
    },
    ({ viewer, params }) => getModerationItem(services.database, viewer.id, params.id),
  );

  server.get(
    '/moderation/log',
    {
      config: { access: 'moderator', success: [200, 'Page<ModerationAction>'] },
      schema: { summary: 'List moderation actions, newest first', querystring },
    },
    ({ viewer, query }) => listModerationLog(services, viewer.id, query),
  );

  server.get(
    '/moderation/summary',
    {
      config: { access: 'moderator', success: [200, 'ModerationSummary'] },
      schema: { summary: 'Count the posts that await review' },
    },
    ({ viewer }) => getModerationSummary(services.database, viewer.id),
  );
}
