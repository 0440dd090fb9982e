import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { DraftImageStorage } from '../../../src/platform/draftImageStorage';

const imageStore = createStore('quadwire-draft-images', 'images');

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readImage(imageKey: string): Promise<Blob | null> {
  return (await get<Blob>(imageKey, imageStore)) ?? null;
}

/** Keeps the images in IndexedDB, since a `blob:` URL ends with its page. */
export const browserDraftImageStorage: DraftImageStorage = {
  getByteCount: async (sourceUri) => (await fetchBlob(sourceUri)).size,
  saveImage: async (imageKey, sourceUri) => set(imageKey, await fetchBlob(sourceUri), imageStore),
  async getImageUri(imageKey) {
    const image = await readImage(imageKey);
    return image && URL.createObjectURL(image);
  },
  getFormPart: readImage,
  removeImage: (imageKey) => del(imageKey, imageStore),
  async removeImages(directory) {
    const imageKeys = await keys<string>(imageStore);
    await delMany(
      imageKeys.filter((imageKey) => imageKey.startsWith(`${directory}/`)),
      imageStore,
    );
  },
};
