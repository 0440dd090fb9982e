import type { Selectable } from 'kysely';

import type { Viewer } from '../auth/sessions';
import type { Database, Tables } from '../database/connection';
import { createNotFoundError } from '../http/api-error';
import { isPostReadable } from '../posts/post-sql';

export type PostRow = Selectable<Tables['posts']>;

/** Serializes the reports and decisions on one post. Throws unless `viewer` may read it. */
export async function lockPost(
  transaction: Database,
  viewer: Viewer,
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
