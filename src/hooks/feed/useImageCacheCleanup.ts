import { IMAGE_SIZES } from '@quadwire/contract';
import { useEffect } from 'react';

import { getImageUrl } from '../../api/services/feed.service';
import { useServices } from '../../platform/services';
import { usePostStore } from '../../store/posts/postState';
import { useSessionStore } from '../../store/sessionStore';

/** Erases an image from the device once no stored post has it. */
export function useImageCacheCleanup(): void {
  const { imageCache } = useServices();
  useEffect(
    () =>
      usePostStore.subscribe(({ posts }, previousState) => {
        // The end of a session clears the whole cache.
        if (useSessionStore.getState().token === null) return;
        for (const { id, imagePath } of Object.values(previousState.posts)) {
          if (imagePath === null || posts[id]?.imagePath === imagePath) continue;
          const urls = IMAGE_SIZES.map((size) => getImageUrl(imagePath, size));
          void Promise.allSettled(urls.map((url) => imageCache.removeImage(url)));
        }
      }),
    [imageCache],
  );
}
