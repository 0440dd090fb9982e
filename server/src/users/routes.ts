import { profileUpdateSchema } from '@quadwire/contract';

import type { Server } from '../http/server';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { getUser, updateProfile } from './profile';
import { serializeUser } from './user-json';

export function registerUserRoutes(server: Server, services: Services): void {
  const { database } = services;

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
    async ({ viewer, body }) => serializeUser(await updateProfile(database, viewer, body)),
  );

  server.get(
    '/me/export',
    { schema: { summary: "Export the member's data" }, config: { success: [200, 'object'] } },
    ({ viewer }) => exportAccount(database, viewer.id),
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
