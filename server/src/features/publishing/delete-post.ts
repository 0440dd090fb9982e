import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { notifyOfDeletion } from '../events/event-deletion';
import { NO_IMAGE, releaseImage } from '../media/image-attachment';
import type { PostRow } from '../posts/lock-post';

/**
 * Erases the content of a locked post and releases its image. The row remains for its reports,
 * which keep their own copy of the text.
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
      previousEvent: null,
      cancellationNote: null,
    })
    .where('id', '=', id)
    .execute();
  await releaseImage(transaction, jobQueue, imagePath);
}
