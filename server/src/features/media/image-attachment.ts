import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { Services } from '../../infrastructure/services';
import { removeReleasedImagesJob } from './jobs';
import type { StoredImage } from './store-image';

export const NO_IMAGE = {
  imagePath: null,
  imageWidth: null,
  imageHeight: null,
  imageThumbhash: null,
};

function createAttachmentError(imagePath: string, errorReason: string): ApiError {
  return new ApiError('invalid_image', `imagePath ${JSON.stringify(imagePath)} ${errorReason}`, {
    fieldErrors: { imagePath: 'This photo is no longer available. Add it again.' },
  });
}

/**
 * Returns the post columns for an unattached upload of `uploaderId`, and locks the image against
 * removal and other posts until `transaction` ends.
 */
export async function reserveImage(
  transaction: Database,
  uploaderId: string,
  imagePath: string | null,
): Promise<StoredImage | typeof NO_IMAGE> {
  if (imagePath === null) return NO_IMAGE;
  const image = await transaction
    .selectFrom('images')
    .select(['width as imageWidth', 'height as imageHeight', 'thumbhash as imageThumbhash'])
    .where('path', '=', imagePath)
    .where('uploaderId', '=', uploaderId)
    .forUpdate()
    .executeTakeFirst();
  if (!image) throw createAttachmentError(imagePath, 'is not an unexpired upload of this member');
  const otherPost = await transaction
    .selectFrom('posts')
    .select('id')
    .where('imagePath', '=', imagePath)
    .executeTakeFirst();
  if (otherPost) throw createAttachmentError(imagePath, 'is already attached to another post');
  return { imagePath, ...image };
}

/** Makes a detached image unreachable once `transaction` commits, and has its files removed. */
export async function releaseImage(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  imagePath: string | null,
): Promise<void> {
  if (imagePath === null) return;
  await transaction
    .updateTable('images')
    .set({ uploaderId: null })
    .where('path', '=', imagePath)
    .execute();
  await jobQueue.enqueueJob(transaction, removeReleasedImagesJob, {});
}
