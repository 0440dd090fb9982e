import { cancellationSchema, type CancellationInput, type Post } from '@quadwire/contract';

import { ApiError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { lockOwnPost } from '../posts/lock-post';
import { loadPost } from '../posts/post-sql';
import { setCancellation } from './cancellation';
import { isCurrentEvent } from './event-summary';

function setOwnCancellation(
  services: Services,
  viewer: Viewer,
  postId: string,
  cancellation: CancellationInput | null,
): Promise<Post> {
  return services.database.transaction().execute(async (transaction) => {
    const post = await lockOwnPost(transaction, viewer, postId);
    if (post.category !== 'event') {
      throw new ApiError('not_an_event', `post ${postId} has the category ${post.category}`);
    }
    if (cancellation && !post.cancelledAt && !isCurrentEvent(post)) {
      throw new ApiError('event_past', `event ${postId} has ended`);
    }
    await setCancellation(transaction, services, post, cancellation);
    return loadPost(transaction, viewer, postId);
  });
}

export function registerEventRoutes(server: Server, services: Services): void {
  server.put(
    '/posts/:id/cancellation',
    {
      schema: {
        summary: "Cancel one's own event",
        params: idParamsSchema,
        body: cancellationSchema,
      },
      config: { access: 'contributor', success: [200, 'Post'] },
    },
    ({ viewer, params, body }) => setOwnCancellation(services, viewer, params.id, body),
  );

  server.delete(
    '/posts/:id/cancellation',
    {
      schema: { summary: "Undo the cancellation of one's own event", params: idParamsSchema },
      config: { access: 'contributor', success: [200, 'Post'] },
    },
    ({ viewer, params }) => setOwnCancellation(services, viewer, params.id, null),
  );
}
