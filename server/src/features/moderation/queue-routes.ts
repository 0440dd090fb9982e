import { pageQuerySchema as querystring, type ModerationSummary } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { listModerationLog } from './action-log';
import { isLastModerator } from './moderators';
import { countWaitingPosts, listDeletedReportedPosts, listModerationItems } from './queue';

export function registerQueueRoutes(server: Server, services: Services): void {
  for (const [queueName, summary] of [
    ['reports', 'List posts with open reports, automatically hidden ones first'],
    ['hidden', 'List hidden posts, those edited since first'],
  ] as const) {
    server.get(
      `/moderation/${queueName}`,
      {
        config: { access: 'moderator', success: [200, 'Page<ModerationItem>'] },
        schema: { summary, querystring },
      },
      ({ viewer, query }) => listModerationItems(services, viewer.id, queueName, query),
    );
  }

  server.get(
    '/moderation/deleted',
    {
      config: { access: 'moderator', success: [200, 'Page<DeletedReportedPost>'] },
      schema: { summary: 'List reported posts that have since been deleted', querystring },
    },
    ({ viewer, query }) => listDeletedReportedPosts(services, viewer.id, query),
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
    async ({ viewer }): Promise<ModerationSummary> => ({
      ...(await countWaitingPosts(services)),
      isLastModerator: await isLastModerator(services.database, viewer.id),
    }),
  );
}
