import { profileUpdateSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { getUser } from './select-user';
import { updateProfile } from './update-profile';
import { serializeUser } from './user-json';

export function registerUserRoutes(server: Server, { database }: Services): void {
  server.get(
    '/me',
    { schema: { summary: 'Get the signed-in member' }, config: { success: [200, 'User'] } },
    async ({ viewer }) => serializeUser(await getUser(database, viewer.id)),
  );

  server.put(
    '/me',
    {
      schema: { summary: 'Update the profile', body: profileUpdateSchema },
      // `updateProfile` validates the body, since the rules exempt the stored values.
      validatorCompiler: () => (body: unknown) => ({ value: body ?? {} }),
      config: { success: [200, 'User'] },
    },
    async ({ viewer, body }) => serializeUser(await updateProfile(database, viewer.id, body)),
  );
}
