import { postInputSchema, postPatchSchema } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idempotencyHeadersSchema, idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { lockOwnPost } from '../posts/lock-post';
import { createPost } from './create-post';
import { deletePost } from './delete-post';
import { editPost } from './edit-post';

export function registerPostRoutes(server: Server, services: Services): void {
  server.post(
    '/posts',
    {
      schema: {
        summary: 'Publish a post',
        headers: idempotencyHeadersSchema,
        body: postInputSchema,
      },
      config: { access: 'contributor', success: [201, 'Post'] },
    },
    async ({ viewer, body, headers }, reply) => {
      const post = await createPost(services, viewer, body, headers['idempotency-key']);
      return reply.code(201).send(post);
    },
  );

  server.patch(
    '/posts/:id',
    {
      schema: { summary: "Edit one's own post", params: idParamsSchema, body: postPatchSchema },
      config: { access: 'contributor', success: [200, 'Post'] },
    },
    ({ viewer, params, body }) => editPost(services, viewer, params.id, body),
  );

  // Open to suspended members, who can always take their own content down.
  server.delete(
    '/posts/:id',
    {
      schema: { summary: "Delete one's own post", params: idParamsSchema },
      config: { success: [204] },
    },
    async ({ viewer, params }, reply) => {
      await services.database.transaction().execute(async (transaction) => {
        const post = await lockOwnPost(transaction, viewer, params.id);
        await deletePost(transaction, services.jobQueue, post);
      });
      return reply.code(204).send();
    },
  );
}
