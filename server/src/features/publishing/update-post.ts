import {
  postInputSchema,
  type Post,
  type PostInput,
  type PostPatch,
  type PostValidationContext,
} from '@quadwire/contract';
import { sql } from 'kysely';

import { validateInput } from '../../infrastructure/http/validation';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { releaseImage, reserveImage } from '../media/image-attachment';
import { lockOwnPost } from '../posts/lock-post';
import { loadPost, selectPostJson } from '../posts/post-sql';

/** Applies `patch` and validates the merged post. Status and `createdAt` never change. */
export function updatePost(
  { database, jobQueue }: Services,
  viewer: Viewer,
  postId: string,
  patch: PostPatch,
): Promise<Post> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnPost(transaction, viewer, postId);
    const storedPost = await loadPost(transaction, viewer, postId);
    const context: PostValidationContext = { storedEventStart: storedPost.eventStart };
    const input = validateInput(postInputSchema, { ...storedPost, ...patch }, context);
    const fieldNames = Object.keys(input) as (keyof PostInput)[];
    if (fieldNames.every((name) => input[name] === storedPost[name])) return storedPost;

    const isImageChanged = input.imagePath !== storedPost.imagePath;
    const image = isImageChanged && (await reserveImage(transaction, viewer.id, input.imagePath));
    const { post } = await transaction
      .updateTable('posts')
      .set({
        ...input,
        ...image,
        editedAt: sql`now()`,
        isEditedWhileHidden: storedPost.status === 'hidden',
      })
      .where('id', '=', postId)
      .returning(selectPostJson(viewer.id).as('post'))
      .executeTakeFirstOrThrow();
    if (isImageChanged) await releaseImage(transaction, jobQueue, storedPost.imagePath);
    return post;
  });
}
