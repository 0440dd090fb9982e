import type { Selectable } from 'kysely';

import type { Database, Tables } from '../../infrastructure/database/connection';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error';
import { isPostReadable, type PostViewer } from './post-sql';

export type PostRow = Selectable<Tables['posts']>;

/** Locks the post until `transaction` ends. Throws `not_found` unless `viewer` may read it. */
export async function lockPost(
  transaction: Database,
  viewer: PostViewer,
  postId: string,
): Promise<PostRow> {
  // Account deletion locks the user before any post. Reports and log entries reference these two
  // users, so locking them in the same order avoids a deadlock.
  const authorId = transaction.selectFrom('posts').select('authorId').where('id', '=', postId);
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [viewer.id, authorId])
    .forKeyShare()
    .execute();
  return transaction
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .where(isPostReadable(viewer))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
}

/** Like `lockPost`, but also throws unless `viewer` is the author. */
export async function lockOwnPost(
  transaction: Database,
  viewer: PostViewer,
  postId: string,
): Promise<PostRow> {
  const post = await lockPost(transaction, viewer, postId);
  if (post.authorId !== viewer.id) {
    throw new ApiError('not_author', `user ${viewer.id} is not the author of post ${postId}`);
  }
  return post;
}
