import { decisionSchema, hideSchema, reportSchema } from '@quadwire/contract';
import type { FastifyContextConfig } from 'fastify';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema as params } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { registerMemberToolRoutes } from './member-routes';
import { applyPostDecision } from './post-decisions';
import { registerQueueRoutes } from './queue-routes';
import { reportPost } from './report-post';
import { registerVerificationRoutes } from './verification-routes';

export function registerModerationRoutes(server: Server, services: Services): void {
  server.post(
    '/posts/:id/report',
    {
      config: { access: 'contributor', success: [204] },
      schema: { summary: "Report another member's post", params, body: reportSchema },
    },
    async (request, reply) => {
      await reportPost(services, request.viewer, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  const config: FastifyContextConfig = { access: 'moderator', success: [200, 'Post'] };

  server.post(
    '/moderation/posts/:id/hide',
    { config, schema: { summary: 'Hide a post and close its reports', params, body: hideSchema } },
    (request) =>
      applyPostDecision(services, request.viewer, request.params.id, 'hide', request.body),
  );

  for (const [decision, summary] of [
    ['restore', 'Make a post visible and dismiss its reports'],
    ['dismiss', "Dismiss a post's reports and undo an automatic hide"],
  ] as const) {
    server.post(
      `/moderation/posts/:id/${decision}`,
      { config, schema: { summary, params, body: decisionSchema } },
      (request) =>
        applyPostDecision(services, request.viewer, request.params.id, decision, request.body),
    );
  }

  registerQueueRoutes(server, services);
  registerMemberToolRoutes(server, services);
  registerVerificationRoutes(server, services);
}
