import { codeRequestSchema, codeVerificationSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { sendSignInCode, verifySignInCode } from './sign-in';

export function registerAuthRoutes(server: Server, services: Services): void {
  server.post(
    '/auth/code',
    {
      schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema },
      config: { access: 'public', success: [204] },
    },
    async ({ body, ip }, reply) => {
      await sendSignInCode(services, { email: body.email, ipAddress: ip });
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: { summary: 'Exchange a sign-in code for a session', body: codeVerificationSchema },
      config: { access: 'public', success: [200, 'SignInResponse'] },
    },
    ({ body, ip }) => verifySignInCode(services, { email: body.email, ipAddress: ip }, body.code),
  );

  server.delete(
    '/auth/session',
    { schema: { summary: 'Revoke this session and its push token' }, config: { success: [204] } },
    async ({ viewer }, reply) => {
      await services.database.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
      return reply.code(204).send();
    },
  );
}
