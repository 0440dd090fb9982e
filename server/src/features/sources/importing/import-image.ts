import { hash } from 'node:crypto';

import { ApiError } from '../../../infrastructure/http/api-error';
import type { Services } from '../../../infrastructure/services';
import { releaseImage } from '../../media/image-attachment';
import { storeImage, type StoredImage } from '../../media/store-image';
import { downloadFile } from '../fetching/download';
import { IMAGE_TIMEOUT_MS, MAX_IMPORTED_IMAGE_BYTES, MIN_IMAGE_EDGE_PIXELS } from '../limits';
import type { ImageCandidate } from '../source-item';
import type { ImportRun } from './import-run';

export interface ImportedImage {
  imageHash: string;
  altText: string | null;
  /** Undefined if the file is the one that the post already shows. */
  image?: StoredImage;
}

async function importCandidate(
  services: Services,
  { source, signal }: ImportRun,
  { url, altText }: ImageCandidate,
  currentImageHash: string | null,
): Promise<ImportedImage | null> {
  const { bytes } = await downloadFile(url, {
    sourceUrl: source.url,
    headers: { Accept: 'image/webp, image/jpeg, image/png' },
    maxBytes: MAX_IMPORTED_IMAGE_BYTES,
    timeoutMs: IMAGE_TIMEOUT_MS,
    signal,
  });
  // A signed address changes with every response while its file does not.
  const imageHash = hash('sha256', bytes, 'base64');
  if (imageHash === currentImageHash) return { imageHash, altText };
  const image = await storeImage(services, source.authorId, bytes, ['JPEG', 'PNG', 'WebP']);
  if (Math.min(image.imageWidth, image.imageHeight) >= MIN_IMAGE_EDGE_PIXELS) {
    return { imageHash, altText, image };
  }
  await releaseImage(services.database, services.jobQueue, image.imagePath);
  return null;
}

/**
 * Stores the first of `candidates` that is a usable photo. Returns null if none is, and 'deferred'
 * if the import is out of time for images or the media pipeline is unavailable.
 */
export async function importImage(
  services: Services,
  run: ImportRun,
  candidates: ImageCandidate[],
  currentImageHash: string | null,
): Promise<ImportedImage | 'deferred' | null> {
  if (Date.now() > run.imageDeadlineMs) return 'deferred';
  for (const candidate of candidates) {
    try {
      const importedImage = await importCandidate(services, run, candidate, currentImageHash);
      if (importedImage) return importedImage;
    } catch (error) {
      run.signal?.throwIfAborted();
      services.logger.warn({ sourceId: run.source.id, err: error }, 'source image not imported');
      if (error instanceof ApiError && error.statusCode === 503) return 'deferred';
    }
  }
  return null;
}
