import { searchQuerySchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import type { Services } from '../../infrastructure/services';
import { sendPostPage } from '../feed/page-response';
import { loadSearchPage } from './search-page';

export function registerSearchRoutes(server: Server, services: Services): void {
  server.get(
    '/search',
    {
      schema: {
        summary: 'Search posts, title matches first, and their authors',
        querystring: searchQuerySchema,
      },
      config: { success: [200, 'SearchPage'] },
    },
    ({ query }, reply) => sendPostPage(services, reply, 'search', query, loadSearchPage),
  );
}
