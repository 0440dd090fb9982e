import pLimit from 'p-limit';

import type { Services } from '../../../infrastructure/services';
import { NO_IMAGE } from '../../media/image-attachment';
import type { StoredImage } from '../../media/store-image';
import type { SourceItem } from '../source-item';
import { importImage } from './import-image';
import type { ImportRun } from './import-run';
import type { StoredItem } from './stored-items';

export interface ImageOutcome {
  /** The post's image fields; absent if the post keeps those that it has. */
  postFields?: (StoredImage | typeof NO_IMAGE) & { imageAltText: string | null };
  itemColumns: Pick<StoredItem, 'contentHash' | 'imageUrls' | 'imageHash'>;
}

/** Leaves most of the media pipeline's queue to members' uploads. */
const limitImages = pLimit(2);

/** Downloads the image of a new or changed item, unless its addresses were already tried. */
export async function resolveItemImage(
  services: Services,
  run: ImportRun,
  { images, contentHash }: SourceItem,
  storedItem?: StoredItem,
): Promise<ImageOutcome> {
  const { imageUrls: triedUrls = [], imageHash = null } = storedItem ?? {};
  const imageUrls = images.map(({ url }) => url);
  if (imageUrls.join() === triedUrls.join()) {
    return { itemColumns: { contentHash, imageUrls, imageHash } };
  }
  if (imageUrls.length === 0) {
    const postFields = { ...NO_IMAGE, imageAltText: null };
    return { postFields, itemColumns: { contentHash, imageUrls, imageHash: null } };
  }
  const imported = await limitImages(importImage, services, run, images, imageHash);
  if (imported === 'deferred') {
    return { itemColumns: { contentHash: null, imageUrls: triedUrls, imageHash } };
  }
  return {
    postFields: imported?.image && { ...imported.image, imageAltText: imported.altText },
    itemColumns: { contentHash, imageUrls, imageHash: imported?.imageHash ?? imageHash },
  };
}
