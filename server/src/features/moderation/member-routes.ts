import { expectedNameSchema, suspensionLiftSchema, suspensionSchema } from '@quadwire/contract';
import type { FastifyContextConfig } from 'fastify';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema as params } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import {
  changeMember,
  getMemberRecord,
  planNameReset,
  planSuspension,
  planSuspensionLift,
} from './member-tools';

export function registerMemberToolRoutes(server: Server, services: Services): void {
  const config: FastifyContextConfig = { access: 'moderator', success: [200, 'MemberRecord'] };

  server.get(
    '/moderation/members/:id',
    { config, schema: { summary: "Read a member's address and moderation history", params } },
    (request) => getMemberRecord(services.database, request.params.id),
  );

  server.post(
    '/moderation/members/:id/reset-name',
    {
      config,
      schema: {
        summary: "Replace a member's name with a neutral one",
        params,
        body: expectedNameSchema,
      },
    },
    ({ viewer, params: { id }, body }) =>
      changeMember(services, viewer.id, id, planNameReset, body),
  );

  server.put(
    '/moderation/members/:id/suspension',
    { config, schema: { summary: 'Suspend a member', params, body: suspensionSchema } },
    ({ viewer, params: { id }, body }) =>
      changeMember(services, viewer.id, id, () => planSuspension(body), body),
  );

  server.delete(
    '/moderation/members/:id/suspension',
    { config, schema: { summary: 'Lift a suspension', params, querystring: suspensionLiftSchema } },
    ({ viewer, params: { id }, query }) =>
      changeMember(services, viewer.id, id, planSuspensionLift, query),
  );
}
