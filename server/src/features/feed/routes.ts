import { eventRangeQuerySchema, feedQuerySchema, pageQuerySchema } from '@quadwire/contract';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { IS_READABLE_SQL, POST_JSON_SQL, type PostAccess, getPostAccess } from '../posts/post-sql';
import { listAgendaEvents } from './agenda-list';
import { categoryLists, listOwnPosts } from './chronological-lists';
import { eventStateLists } from './event-lists';
import { listHomePosts } from './home-list';
import { sendJsonText, sendPostPage } from './page-response';

const selectPost = prepareStatement<PostAccess, { json: string }>(
  'select-post',
  `select ${POST_JSON_SQL}::text as json from posts where id = $postId and ${IS_READABLE_SQL}`,
);

export function registerFeedRoutes(server: Server, services: Services): void {
  server.get(
    '/posts',
    {
      schema: { summary: 'List Home, News, Events or Extra', querystring: feedQuerySchema },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) => {
      const { feed, eventState } = query;
      const listFeedPosts = feed === 'home' ? listHomePosts : categoryLists[feed];
      const listPosts = eventState === undefined ? listFeedPosts : eventStateLists[eventState];
      return sendPostPage(services, reply, 'feed', query, listPosts);
    },
  );

  server.get(
    '/posts/:id',
    {
      schema: { summary: 'Get one post', params: idParamsSchema },
      config: { success: [200, 'Post'] },
    },
    async ({ params, viewer }, reply) => {
      const [post] = await selectPost(services.pool, getPostAccess(viewer, params.id));
      if (post === undefined) throw createNotFoundError('post', params.id);
      return sendJsonText(reply, post.json);
    },
  );

  server.get(
    '/events',
    {
      schema: {
        summary: 'List the events that have not ended or that overlap a range, by start',
        querystring: eventRangeQuerySchema,
      },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) => sendPostPage(services, reply, 'events', query, listAgendaEvents),
  );

  server.get(
    '/me/posts',
    {
      schema: {
        summary: "List the caller's posts, hidden ones included",
        querystring: pageQuerySchema,
      },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) => sendPostPage(services, reply, 'own-posts', query, listOwnPosts),
  );
}
