import type { PostInput } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { getEventChangeColumns, notifyOfEdit } from '../events/event-changes';
import { EVENT_COLUMNS } from '../events/event-summary';
import { releaseImage, reserveImage } from '../media/image-attachment';
import type { PostRow } from '../posts/lock-post';
import type { PostContent } from './insert-posts';

/** Returns `post` with its event times as `PostInput` has them. */
export function formatEventTimes(post: PostRow): Omit<PostRow, keyof PostInput> & PostInput {
  return {
    ...post,
    eventStart: post.eventStart?.toISOString() ?? null,
    eventEnd: post.eventEnd?.toISOString() ?? null,
  };
}

/**
 * Writes valid `content` to a locked post of any author, unless it is the stored content, and
 * tells those going of a new time or place. Status and `createdAt` never change.
 */
export async function updatePost(
  transaction: Database,
  { jobQueue }: Services,
  storedPost: PostRow,
  content: PostContent,
): Promise<void> {
  const storedContent = formatEventTimes(storedPost);
  const fieldNames = Object.keys(content) as (keyof PostContent)[];
  if (fieldNames.every((name) => content[name] === storedContent[name])) return;

  const isImageChanged = content.imagePath !== storedPost.imagePath;
  const image =
    isImageChanged && (await reserveImage(transaction, storedPost.authorId, content.imagePath));
  const editedPost = await transaction
    .updateTable('posts')
    .set({
      ...content,
      ...image,
      ...getEventChangeColumns(storedPost, content),
      editedAt: sql`now()`,
      isEditedWhileHidden: storedPost.status === 'hidden',
    })
    .where('id', '=', storedPost.id)
    .returning(EVENT_COLUMNS)
    .executeTakeFirstOrThrow();
  await notifyOfEdit(transaction, jobQueue, storedPost, editedPost);
  if (isImageChanged) await releaseImage(transaction, jobQueue, storedPost.imagePath);
}
