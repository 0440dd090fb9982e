import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import fastify from 'fastify';

import { registerAccountRoutes } from './features/account/routes';
import { registerAttendanceRoutes } from './features/attendance/routes';
import { addAccessControl } from './features/auth/access-control';
import { registerAuthRoutes } from './features/auth/routes';
import { registerAuthorRoutes } from './features/authors/routes';
import { registerBlockRoutes } from './features/blocks/routes';
import { registerBookmarkRoutes } from './features/bookmarks/routes';
import { registerEventRoutes } from './features/events/routes';
import { registerFeedRoutes } from './features/feed/routes';
import { registerLikeRoutes } from './features/likes/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerNoticeRoutes } from './features/notices/routes';
import { registerNotificationRoutes } from './features/notifications/routes';
import { registerPageRoutes } from './features/pages/routes';
import { registerPostRoutes } from './features/publishing/routes';
import { registerPushRoutes } from './features/push/routes';
import { registerSearchRoutes } from './features/search/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerUserRoutes } from './features/users/routes';
import { addBodyParsers } from './infrastructure/http/body-parsers';
import {
  addErrorHandlers,
  sendConnectionError,
  sendError,
} from './infrastructure/http/error-handler';
import { addResponseHeaders } from './infrastructure/http/response-headers';
import type { Server, YupTypeProvider } from './infrastructure/http/server';
import { compileValidator } from './infrastructure/http/validation';
import { addLoadShedding } from './infrastructure/operations/load-shedding';
import { RequestLogController } from './infrastructure/operations/logging';
import { registerOpenApi } from './infrastructure/operations/openapi';
import { registerOperationsRoutes } from './infrastructure/operations/routes';
import type { Services } from './infrastructure/services';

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
    // Some messaging apps append a slash to a shared link.
    routerOptions: { ignoreTrailingSlash: true },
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

  registerAccountRoutes(server, services);
  registerAttendanceRoutes(server, services);
  registerAuthRoutes(server, services);
  registerAuthorRoutes(server, services);
  registerBlockRoutes(server, services);
  registerBookmarkRoutes(server, services);
  registerEventRoutes(server, services);
  registerFeedRoutes(server, services);
  registerLikeRoutes(server, services);
  registerMediaRoutes(server, services);
  registerModerationRoutes(server, services);
  registerNoticeRoutes(server, services);
  registerNotificationRoutes(server, services);
  registerOperationsRoutes(server, services);
  registerPageRoutes(server, services);
  registerPostRoutes(server, services);
  registerPushRoutes(server, services);
  registerSearchRoutes(server, services);
  registerSyncRoutes(server, services);
  registerUserRoutes(server, services);
  return server;
}
