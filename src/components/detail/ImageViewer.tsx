import type { Post } from '@quadwire/contract';
import { StatusBar } from 'expo-status-bar';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton } from '../common';
import { PostImage } from '../feed/PostImage';

const zoomStepFactor = 2;

interface ImageViewerProps {
  post: Post;
  aspectRatio: number;
  onClose: () => void;
}

/** A post's image on black. It zooms by pinch, double tap or buttons; a swipe down closes it. */
export function ImageViewer({ post, aspectRatio, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const imageSize = fitContainer(aspectRatio, useWindowDimensions());
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const controlProps = { color: 'mediaText', style: styles.control } as const;

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  function closeOnSwipeDown(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'down') scheduleOnRN(onClose);
  }

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton
          {...controlProps}
          icon={XIcon}
          label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.control, styles.close]}
        />
        <IconButton
          {...controlProps}
          icon={MagnifyingGlassMinusIcon}
          label={t('post.zoomOut')}
          onPress={() => multiplyScale(1 / zoomStepFactor)}
        />
        <IconButton
          {...controlProps}
          icon={MagnifyingGlassPlusIcon}
          label={t('post.zoomIn')}
          onPress={() => multiplyScale(zoomStepFactor)}
        />
      </View>
      <ResumableZoom ref={zoomRef} extendGestures onSwipe={closeOnSwipeDown}>
        <View>
          <PostImage post={post} size="medium" contentFit="contain" style={imageSize} />
          <PostImage
            post={post}
            size="full"
            isOverlay
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </ResumableZoom>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  control: { backgroundColor: colors.mediaOverlay },
  close: { marginRight: 'auto' },
}));
