import type { Post } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii } from '../../theme';
import { ModalLayer, OpacityPressable } from '../common';
import { PostImage } from '../feed/PostImage';
import { ImageViewer } from './ImageViewer';

// Beyond these ratios an image is letterboxed: it would be too narrow or too flat to tap.
const minBoxAspectRatio = 9 / 16;
const maxBoxAspectRatio = 6;
/** Keeps the title and the byline on the first screen. */
const maxScreenHeightFraction = 0.45;

/** The whole image of a post, uncropped. A tap opens it full screen, at its full resolution. */
export function PostPhoto({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const maxHeight = Math.floor(useWindowDimensions().height * maxScreenHeightFraction);
  const { imageWidth, imageHeight, imageAltText: description } = post;
  if (imageWidth === null || imageHeight === null) return null;

  const aspectRatio = imageWidth / imageHeight;
  const boxAspectRatio = Math.min(Math.max(aspectRatio, minBoxAspectRatio), maxBoxAspectRatio);
  const closeViewer = (): void => setIsViewerVisible(false);
  return (
    <>
      <OpacityPressable
        aria-label={
          description ? t('post.openDescribedImage', { description }) : t('post.openImage')
        }
        onPress={() => setIsViewerVisible(true)}
        style={[styles.frame, { maxWidth: maxHeight * boxAspectRatio }]}
      >
        <PostImage
          post={post}
          size="medium"
          contentFit="contain"
          style={{ aspectRatio: boxAspectRatio }}
        />
      </OpacityPressable>
      <ModalLayer isVisible={isViewerVisible} label={t('post.image')} onClose={closeViewer}>
        <ImageViewer post={post} aspectRatio={aspectRatio} onClose={closeViewer} />
      </ModalLayer>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', borderRadius: radii.image, overflow: 'hidden' },
});
