import type { ImageSize, Post } from '@quadwire/contract';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { getAuthorizationHeaders } from '../../api/client';
import { getImageUrl } from '../../api/services/feed.service';
import { useImageRetry } from '../../hooks/feed/useImageRetry';
import { useNetworkStore } from '../../store/networkStore';
import { useSessionStore } from '../../store/sessionStore';

const fadeDurationMs = 150;

interface PostImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'priority'> {
  post: Pick<Post, 'imagePath' | 'imageThumbhash' | 'imageAltText'>;
  size: ImageSize;
  /** Drawn over a smaller size of the image, which replaces its placeholder, fallback and label. */
  isOverlay?: boolean;
}

/**
 * A post's image, fetched with the session's token and cached on disk. `style` must give it a size.
 * Offline, a size that is not cached falls back to the thumbnail, and loads on reconnection.
 */
export function PostImage({
  post: { imagePath, imageThumbhash, imageAltText },
  size,
  isOverlay = false,
  contentFit = 'cover',
  ...imageProps
}: PostImageProps): ReactElement | null {
  const token = useSessionStore((state) => state.token);
  const { hasFailed, retryCount, reportFailure } = useImageRetry(imagePath);
  const isUnavailable = useNetworkStore(({ isOffline }) => isOffline && hasFailed);
  const requestedSize = isUnavailable && !isOverlay ? 'thumbnail' : size;
  const label = isOverlay ? null : imageAltText;
  const source = useMemo(() => {
    if (imagePath === null || token === null) return null;
    const uri = getImageUrl(imagePath, requestedSize);
    return { uri, cacheKey: uri, headers: getAuthorizationHeaders(token) };
  }, [imagePath, requestedSize, token]);
  if (source === null) return null;

  return (
    <Image
      // A new key repeats the request for an unchanged source.
      key={`${isUnavailable}:${retryCount}`}
      testID="post-image"
      {...imageProps}
      source={source}
      recyclingKey={imagePath}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      placeholder={isOverlay || imageThumbhash === null ? null : { thumbhash: imageThumbhash }}
      placeholderContentFit={contentFit}
      transition={fadeDurationMs}
      accessible={label !== null}
      accessibilityLabel={label ?? ''}
      onError={reportFailure}
    />
  );
}
