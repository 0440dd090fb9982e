import { pageQuerySchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema as params } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { buildNewestFirstSql } from '../feed/chronological-lists';
import { sendPostPage } from '../feed/page-response';
import { preparePostList } from '../feed/post-page';
import { IS_LISTED_SQL } from '../posts/post-sql';
import { getAuthorProfile } from './author-profile';

const listAuthorPosts = preparePostList<{ authorId: string }>(
  'list-author-posts',
  buildNewestFirstSql(`author_id = (select $authorId::uuid) and ${IS_LISTED_SQL}`),
);

export function registerAuthorRoutes(server: Server, services: Services): void {
  server.get(
    '/members/:id',
    {
      schema: { summary: "Get a member's public profile", params },
      config: { success: [200, 'AuthorProfile'] },
    },
    (request) => getAuthorProfile(services, request.params.id),
  );

  server.get(
    '/members/:id/posts',
    {
      schema: { summary: "List a member's visible posts", params, querystring: pageQuerySchema },
      config: { success: [200, 'FeedPage'] },
    },
    ({ params: { id: authorId }, query }, reply) =>
      sendPostPage(services, reply, 'author', { ...query, authorId }, async (pool, request) => {
        const page = await listAuthorPosts(pool, request);
        // Throws for an unknown member, whom only an empty page can name.
        if (page.itemCount === 0) await getAuthorProfile(services, authorId);
        return page;
      }),
  );
}
