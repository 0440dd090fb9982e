import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { notifyOfDeletion } from '../events/event-deletion';
import { NO_IMAGE, releaseImage } from '../media/image-attachment';
import { executeWithoutCounting } from '../posts/count-triggers';
import type { PostRow } from '../posts/lock-post';

/** Deletes a post's likes and bookmarks, and the hash of its text. */
async function deleteDependentData(transaction: Database, postId: string): Promise<void> {
  const statement = sql`
    with deleted_likes as (delete from likes where post_id = ${postId}),
      deleted_bookmarks as (delete from bookmarks where post_id = ${postId})
    update idempotency_keys set content_hash = null where post_id = ${postId}`;
  await executeWithoutCounting(transaction, statement);
}

/**
 * Erases the content of a locked post and releases its image. The row remains for its reports
 * and log entries, which keep their own copy of the text or title for a time.
 */
export async function deletePost(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  post: PostRow,
): Promise<void> {
  const { id, imagePath } = post;
  await notifyOfDeletion(transaction, jobQueue, post);
  await transaction
    .updateTable('posts')
    .set({
      status: 'deleted',
      deletedAt: sql`now()`,
      title: '',
      body: '',
      ...NO_IMAGE,
      imageAltText: null,
      eventStart: null,
      eventEnd: null,
      eventLocation: null,
      hiddenReason: null,
      likeCount: 0,
      previousEvent: null,
      cancellationNote: null,
      sourceUrl: null,
    })
    .where('id', '=', id)
    .execute();
  await deleteDependentData(transaction, id);
  await transaction
    .updateTable('moderationActions')
    .set({ deletedPostTitle: post.title })
    .where('postId', '=', id)
    .execute();
  await releaseImage(transaction, jobQueue, imagePath);
}
