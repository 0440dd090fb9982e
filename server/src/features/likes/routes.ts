import type { LikeState } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { getPostAccess } from '../posts/post-sql';
import { setLike } from './set-like';

const LIKE_ROUTES = [
  { method: 'PUT', summary: 'Like a post', isLiked: true },
  { method: 'DELETE', summary: 'Remove a like', isLiked: false },
] as const;

export function registerLikeRoutes(server: Server, { pool }: Services): void {
  for (const { method, summary, isLiked } of LIKE_ROUTES) {
    server.route({
      method,
      url: '/posts/:id/like',
      schema: { summary, params: idParamsSchema },
      config: { access: 'contributor', success: [200, 'LikeState'] },
      handler: async ({ params, viewer }): Promise<LikeState> => ({
        likeCount: await setLike(pool, getPostAccess(viewer, params.id), isLiked),
        isLiked,
      }),
    });
  }
}
