import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { JobQueue } from '../jobs/job-queue';
import { NO_IMAGE, releaseImage } from '../media/image-attachment';
import type { PostRow } from './lock-post';

/**
 * Erases the content of a locked post and releases its image. The row remains for its reports,
 * which keep their own copy of the text.
 */
export async function deletePost(
  transaction: Database,
  jobQueue: JobQueue,
  { id, imagePath }: PostRow,
): Promise<void> {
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
    .where('id', '=', id)
    .execute();
  await releaseImage(transaction, jobQueue, imagePath);
}
