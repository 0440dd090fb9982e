import cors from '@fastify/cors';
import fastify from 'fastify';

import { addAccessControl } from './auth/access-control';
import { addErrorHandlers } from './http/error-handler';
import type { Server, YupTypeProvider } from './http/server';
import { compileValidator } from './http/validation';
import type { Services } from './services';
import { registerAuthRoutes } from './auth/routes';
import { registerBookmarkRoutes } from './bookmarks/routes';
import { registerFeedRoutes } from './feed/routes';
import { registerLikeRoutes } from './likes/routes';
import { registerMediaRoutes } from './media/routes';
import { registerModerationRoutes } from './moderation/routes';
import { registerOperationsRoutes } from './operations/routes';
import { registerPageRoutes } from './pages/routes';
import { registerPostRoutes } from './posts/routes';
import { registerPushRoutes } from './push/routes';
import { registerSearchRoutes } from './search/routes';
import { registerUserRoutes } from './users/routes';

/** Assembles the HTTP server without listening. */
export async function createServer(services: Services): Promise<Server> {
  const server = fastify({ loggerInstance: services.logger }).withTypeProvider<YupTypeProvider>();
  server.setValidatorCompiler(compileValidator);
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  addErrorHandlers(server);
  addAccessControl(server, services);

  registerAuthRoutes(server, services);
  registerBookmarkRoutes(server, services);
  registerFeedRoutes(server, services);
  registerLikeRoutes(server, services);
  registerMediaRoutes(server, services);
  registerModerationRoutes(server, services);
  registerOperationsRoutes(server, services);
  registerPageRoutes(server, services);
  registerPostRoutes(server, services);
  registerPushRoutes(server, services);
  registerSearchRoutes(server, services);
  registerUserRoutes(server, services);
  return server;
}
