import {
  MAX_CHECKED_POST_COUNT,
  recentPostsQuerySchema,
  type PostChanges,
} from '@quadwire/contract';
import { array, number, object } from 'yup';

import type { Server } from '../../infrastructure/http/server';
import { idField } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { pollChanges } from './poll';
import { comparePosts, listAuthors } from './post-changes';

const MAX_VERSION = 2 ** 31 - 1;

const knownPostSchema = object({
  id: idField.typeError('${path} must be a string'),
  version: number()
    .typeError('${path} must be an integer')
    .required()
    .integer()
    .min(0)
    .max(MAX_VERSION),
});

const knownPostsSchema = object({
  posts: array(knownPostSchema.typeError('${path} must be an object').required())
    .typeError('${path} must be an array')
    .required()
    .max(MAX_CHECKED_POST_COUNT),
}).strict();

export function registerSyncRoutes(server: Server, services: Services): void {
  server.get(
    '/posts/recent',
    {
      schema: {
        summary: 'List the new posts and the changes since the previous poll',
        querystring: recentPostsQuerySchema,
      },
      config: { success: [200, 'RecentPosts'] },
    },
    ({ query, viewer }) => pollChanges(services, viewer, query),
  );

  server.post(
    '/posts/changes',
    {
      schema: { summary: 'Get the current state of stored posts', body: knownPostsSchema },
      config: { success: [200, 'PostChanges'] },
    },
    async ({ body, viewer }): Promise<PostChanges> => {
      const { authorIds, ...changes } = await comparePosts(services.pool, viewer, body.posts);
      return { ...changes, authors: await listAuthors(services.pool, viewer, authorIds) };
    },
  );
}
