import { randomUUID } from 'node:crypto';

import { ApiError } from '../../infrastructure/http/api-error';
import type { Services } from '../../infrastructure/services';
import { buildImagePath } from '../../infrastructure/storage/media-storage';
import { processImage, type ImageFormat } from './process-image';

/** The image columns of a post. */
export interface StoredImage {
  imagePath: string;
  imageWidth: number;
  imageHeight: number;
  imageThumbhash: string;
}

export function throwMediaUnavailable(cause: unknown): never {
  throw new ApiError('media_unavailable', 'the media directory is unavailable', {
    cause,
    retryAfterSeconds: 30,
  });
}

/** Processes and stores an image, which `uploaderId` can then attach to one post. */
export async function storeImage(
  { database, mediaStorage }: Pick<Services, 'database' | 'mediaStorage'>,
  uploaderId: string,
  bytes: Buffer,
  formats?: ImageFormat[],
): Promise<StoredImage> {
  const { files, width, height, thumbhash } = await processImage(bytes, formats);
  const path = buildImagePath(randomUUID());
  // The row precedes the files, so whatever a crash or a failed write leaves on disk is an
  // unattached image and expires. The path is disclosed only once the files are complete.
  await database
    .insertInto('images')
    .values({ path, uploaderId, width, height, thumbhash })
    .execute();
  await mediaStorage.writeImage(path, files).catch(throwMediaUnavailable);
  return { imagePath: path, imageWidth: width, imageHeight: height, imageThumbhash: thumbhash };
}
