import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';

import type { FakePushSender } from './fakes/server/push-sender';
import type { MailServer } from './mail-server';
import { registerSampleSourceRoutes } from './sources/routes';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];
const MAX_MAIL_COUNT = 20;

const pushQuerySchema = {
  type: 'object',
  required: ['token'],
  properties: { token: { type: 'string' }, after: { type: 'integer', minimum: 0 } },
};

/** Serves recorded push messages to the app's fake PushService, which polls for them. */
export function createPushRelay(pushSender: FakePushSender): FastifyInstance {
  return fastify({ forceCloseConnections: true }).get<{
    Querystring: { token: string; after?: number };
  }>('/push/messages', { schema: { querystring: pushQuerySchema } }, async ({ query }) => {
    const messages = pushSender.getMessages(query.token);
    return { messages: messages.slice(query.after ?? messages.length), nextIndex: messages.length };
  });
}

interface ToolsServerOptions {
  mailServer: MailServer;
  pushSender: FakePushSender;
  /** Only pages served from this loopback port may read the responses. */
  appPort: number;
  port: number;
}

interface ToolsServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the push relay, sample sources and received mail, on loopback: mail has sign-in codes. */
export async function startToolsServer({
  mailServer,
  pushSender,
  appPort,
  port,
}: ToolsServerOptions): Promise<ToolsServer> {
  const server = createPushRelay(pushSender);
  server.register(cors, {
    origin: LOOPBACK_HOSTNAMES.map((hostname) => `http://${hostname}:${appPort}`),
  });
  // CORS does not stop a site whose own name resolves to 127.0.0.1 (DNS rebinding).
  server.addHook('onRequest', async ({ hostname }, reply) => {
    if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
      await reply.code(403).send({ message: `Host must be a loopback name, got ${hostname}` });
    }
  });
  server.get('/mail', async () => mailServer.messages.slice(-MAX_MAIL_COUNT).reverse());
  registerSampleSourceRoutes(server);

  return { url: await server.listen({ host: '127.0.0.1', port }), close: () => server.close() };
}
