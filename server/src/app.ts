import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import fastify from 'fastify';

import { addAccessControl } from './auth/access-control';
import { registerAuthRoutes } from './auth/routes';
import { registerBlockRoutes } from './blocks/routes';
import { registerBookmarkRoutes } from './bookmarks/routes';
import { registerFeedRoutes } from './feed/routes';
import { addBodyParsers } from './http/body-parsers';
import { addErrorHandlers, sendConnectionError, sendError } from './http/error-handler';
import { addResponseHeaders } from './http/response-headers';
import type { Server, YupTypeProvider } from './http/server';
import { compileValidator } from './http/validation';
import { registerLikeRoutes } from './likes/routes';
import { registerMediaRoutes } from './media/routes';
import { registerModerationRoutes } from './moderation/routes';
import { addLoadShedding } from './operations/load-shedding';
import { RequestLogController } from './operations/logging';
import { registerOpenApi } from './operations/openapi';
import { registerOperationsRoutes } from './operations/routes';
import { registerPageRoutes } from './pages/routes';
import { registerPostRoutes } from './posts/routes';
import { registerPushRoutes } from './push/routes';
import { registerSearchRoutes } from './search/routes';
import type { Services } from './services';
import { registerUserRoutes } from './users/routes';

/** Four times the longest post with every character written as a JSON surrogate escape. */
const MAX_JSON_BODY_BYTES = 256 * 1024;
const HEADERS_TIMEOUT_MS = 10_000;

/** Assembles the HTTP server without listening. */
export async function createServer(services: Services): Promise<Server> {
  const { config, logger } = services;
  const server = fastify({
    loggerInstance: logger,
    logController: new RequestLogController({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: config.requestTimeoutMs,
    http: {
      headersTimeout: Math.min(HEADERS_TIMEOUT_MS, config.requestTimeoutMs),
      connectionsCheckingInterval: 1000,
    },
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<YupTypeProvider>();
  server.setValidatorCompiler(compileValidator);
  addBodyParsers(server);
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await registerOpenApi(server, config);
  addErrorHandlers(server);
  addResponseHeaders(server);
  addLoadShedding(server, services);
  addAccessControl(server, services);

  registerAuthRoutes(server, services);
  registerBlockRoutes(server, services);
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
