import { pageQuerySchema } from '@quadwire/contract';

import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { sendPostPage } from '../feed/page-response';
import { getPostAccess } from '../posts/post-sql';
import { insertBookmark, listBookmarkedPosts } from './bookmark-statements';

export function registerBookmarkRoutes(server: Server, services: Services): void {
  server.get(
    '/me/bookmarks',
    {
      schema: { summary: "List the caller's bookmarked posts", querystring: pageQuerySchema },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) => sendPostPage(services, reply, 'bookmarks', query, listBookmarkedPosts),
  );

  server.put(
    '/posts/:id/bookmark',
    { schema: { summary: 'Bookmark a post', params: idParamsSchema }, config: { success: [204] } },
    async ({ params, viewer }, reply) => {
      const [post] = await insertBookmark(services.pool, getPostAccess(viewer, params.id));
      if (post === undefined) throw createNotFoundError('post', params.id);
      return reply.code(204).send();
    },
  );

  // Succeeds whatever became of the post: the bookmark is the caller's own, and no response differs.
  server.delete(
    '/posts/:id/bookmark',
    {
      schema: { summary: 'Remove a bookmark', params: idParamsSchema },
      config: { success: [204] },
    },
    async ({ params, viewer }, reply) => {
      await services.database
        .deleteFrom('bookmarks')
        .where('userId', '=', viewer.id)
        .where('postId', '=', params.id)
        .execute();
      return reply.code(204).send();
    },
  );
}
