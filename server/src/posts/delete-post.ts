import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/api-error';
import type { JobQueue } from '../jobs/job-queue';
import { NO_IMAGE, releaseImage } from '../media/image-attachment';

/**
 * Erases a post's content and releases its image, whoever its author is. The row remains for its
 * reports, which keep their own copy of the text. Throws `not_found` if it is absent or deleted.
 */
export async function deletePost(
  transaction: Database,
  jobQueue: JobQueue,
  postId: string,
): Promise<{ authorId: string }> {
  const { authorId, imagePath } = await transaction
    .selectFrom('posts')
    .select(['authorId', 'imagePath'])
    .where('id', '=', postId)
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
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
    })
    .where('id', '=', postId)
    .execute();
  await releaseImage(transaction, jobQueue, imagePath);
  return { authorId };
}
