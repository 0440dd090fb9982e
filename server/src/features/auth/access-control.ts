import DataLoader from 'dataloader';

import {
  ApiError,
  createSessionError,
  createSuspensionError,
} from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { findSessionError } from './deleted-account-sessions';
import { findViewers } from './sessions';

/**
 * - `public`: no session.
 * - `member`, the default: any session.
 * - `contributor`: a member with a complete profile who is not suspended.
 * - `moderator`: a contributor who is a moderator.
 */
type AccessLevel = 'public' | 'member' | 'contributor' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
  }
}

function assertAccess(viewer: Viewer, access: AccessLevel): void {
  if (access === 'member') return;
  if (viewer.isSuspended) throw createSuspensionError(viewer.id);
  if (access === 'moderator' && !viewer.isModerator) {
    throw new ApiError('not_moderator', `user ${viewer.id} is not a moderator`);
  }
  if (!viewer.isProfileComplete) {
    throw new ApiError('profile_incomplete', 'displayName must be set with PUT /me first');
  }
}

export function addAccessControl(server: Server, { database, pool }: Services): void {
  // The requests of one turn of the event loop share a query, which starts after all of them.
  const viewerLoader = new DataLoader(
    async (tokens: readonly string[]) => {
      const viewers = await findViewers(pool, [...tokens]);
      return tokens.map((token) => viewers.get(token));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  server.decorateRequest('viewer');
  server.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined) throw createSessionError();
    const viewer = await viewerLoader.load(token);
    if (viewer === undefined) throw await findSessionError(database, token);
    assertAccess(viewer, access);
    request.viewer = viewer;
  });
}
