import { searchQuerySchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { sendPostPage } from '../feed/page-response';
import { searchPosts } from './search-posts';

export function registerSearchRoutes(server: Server, services: Services): void {
  server.get(
    '/search',
    {
      schema: {
        summary: 'Search titles, bodies and locations, title matches first',
        querystring: searchQuerySchema,
      },
      config: { success: [200, 'FeedPage'] },
    },
    ({ query }, reply) =>
      sendPostPage(services, reply, 'search', { category: undefined, ...query }, searchPosts),
  );
}
