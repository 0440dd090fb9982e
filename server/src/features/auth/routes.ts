import { codeRequestSchema, codeVerificationSchema } from '@quadwire/contract';

import { createSerialRunner } from '../../infrastructure/http/serial-transactions';
import type { Server } from '../../infrastructure/http/server';
import { idempotencyHeadersSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { sendSignInCode } from './send-code';
import { identifyClient } from './sign-in-client';
import { verifySignInCode } from './verify-code';

export function registerAuthRoutes(server: Server, services: Services): void {
  const { config } = services;
  // Each route counts rows against its limits and then adds one, which must not interleave.
  const runCodeRequest = createSerialRunner(services, 'request-sign-in-code');
  const runVerification = createSerialRunner(services, 'verify-sign-in-code');

  server.post(
    '/auth/code',
    {
      schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema },
      config: { access: 'public', success: [204] },
    },
    async ({ body, ip }, reply) => {
      await sendSignInCode(services, runCodeRequest, identifyClient(config, body.email, ip));
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a session',
        headers: idempotencyHeadersSchema,
        body: codeVerificationSchema,
      },
      config: { access: 'public', success: [200, 'SignInResponse'] },
    },
    ({ body, headers, ip }) => {
      const client = identifyClient(config, body.email, ip, headers['idempotency-key']);
      return verifySignInCode(config, runVerification, client, body.code);
    },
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
