import { pageQuerySchema } from '@quadwire/contract';
import { object } from 'yup';

import type { Server } from '../../infrastructure/http/server';
import { idField } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';

const params = object({ userId: idField });

export function registerBlockRoutes(server: Server, services: Services): void {
  server.get(
    '/me/blocks',
    {
      schema: { summary: 'List blocked members, newest first', querystring: pageQuerySchema },
      config: { success: [200, 'Page<BlockedMember>'] },
    },
    ({ viewer, query }) => listBlockedMembers(services, viewer.id, query),
  );

  for (const [method, summary, changeBlock] of [
    ['PUT', 'Block a member', blockMember],
    ['DELETE', 'Unblock a member', unblockMember],
  ] as const) {
    server.route({
      method,
      url: '/me/blocks/:userId',
      schema: { summary, params },
      config: { success: [204] },
      handler: async (request, reply) => {
        await changeBlock(services.database, request.viewer.id, request.params.userId);
        return reply.code(204).send();
      },
    });
  }
}
