import type { Post } from '@quadwire/contract';

import type { Viewer } from '../auth/sessions';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { loadPost } from './post-sql';

/** Returns the post, locked until `transaction` ends. Throws unless `viewer` is its author. */
export async function lockOwnPost(
  transaction: Database,
  viewer: Viewer,
  postId: string,
): Promise<Post> {
  await transaction
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where('authorId', '=', viewer.id)
    .forNoKeyUpdate()
    .execute();
  const post = await loadPost(transaction, viewer, postId);
  if (post.author.id !== viewer.id) {
    throw new ApiError('not_author', `user ${viewer.id} is not the author of post ${postId}`);
  }
  return post;
}
