import { File } from 'expo-file-system';
import { Image } from 'expo-image';

export interface ImageCache {
  removeImage: (cacheKey: string) => Promise<void>;
  removeAllImages: () => Promise<void>;
}

export const nativeImageCache: ImageCache = {
  // expo-image cannot remove one entry. On both platforms, an entry without its file is a miss.
  async removeImage(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    if (path !== null) new File(`file://${path}`).delete();
  },

  async removeAllImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
