import { expectedNameSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema as params } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { changeMember } from './member-tools';
import { findSimilarNames } from './similar-names';
import { planVerification, planVerificationRemoval } from './verification';

export function registerVerificationRoutes(server: Server, services: Services): void {
  server.get(
    '/moderation/members/:id/similar-names',
    {
      schema: { summary: "List the members whose names resemble a member's", params },
      config: { access: 'moderator', success: [200, 'SimilarNames'] },
    },
    (request) => findSimilarNames(services.database, request.params.id),
  );

  server.put(
    '/moderation/members/:id/verification',
    {
      schema: { summary: 'Give a member the verified mark', params, body: expectedNameSchema },
      config: { access: 'moderator', success: [204] },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      await changeMember(services, viewer.id, id, planVerification, body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/moderation/members/:id/verification',
    {
      schema: { summary: "Remove a member's verified mark", params },
      config: { access: 'moderator', success: [204] },
    },
    async ({ viewer, params: { id } }, reply) => {
      await changeMember(services, viewer.id, id, planVerificationRemoval);
      return reply.code(204).send();
    },
  );
}
