import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { OpacityPressable } from './OpacityPressable';

const slideDistance = 320;
const slideTiming = { duration: 240, easing: Easing.out(Easing.cubic) };
const closeDragDistance = 96;
const closeDragVelocity = 800;

interface BottomSheetProps extends Omit<ModalLayerProps, 'label'> {
  title: string;
  description?: string;
  /** Keeps `title` as the accessible name only, as a menu does. */
  isTitleHidden?: boolean;
}

/** A sheet with a drag handle. Its content is padded, scrolls, and stays above the keyboard. */
export function BottomSheet(panelProps: BottomSheetProps): ReactElement {
  const { isVisible, title, onClose } = panelProps;
  return (
    <ModalLayer isVisible={isVisible} label={title} onClose={onClose}>
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

function SheetPanel({
  isVisible,
  title,
  description,
  isTitleHidden = false,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(slideDistance);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(isVisible ? 0 : offsetY.get() + slideDistance, slideTiming));
  }, [isVisible, offsetY]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The sheet returns to rest unless its owner responds to `onClose` by hiding it.
      offsetY.set(withTiming(0, slideTiming));
      if (translationY > closeDragDistance || velocityY > closeDragVelocity) scheduleOnRN(onClose);
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onPress={onClose} />
      <Animated.View style={[styles.panel, { marginTop: insets.top + spacing.xxl }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <OpacityPressable
              aria-label={t('common.close')}

              onPress={() => onClose()}
              style={styles.handleTarget}
            >
              <View style={styles.handle} />
            </OpacityPressable>
            {!isTitleHidden && (
              <AppText role="heading" variant="rowTitle" style={styles.title}>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {description !== undefined && (
            <AppText color="textSecondary" style={styles.description}>
              {description}
            </AppText>
          )}
          <View style={[styles.body, !isTitleHidden && styles.bodyBelowTitle]}>{children}</View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  handleTarget: { alignSelf: 'center', height: sizes.touchTarget, padding: spacing.md },
  handle: { width: 36, height: 4, borderRadius: radii.full, backgroundColor: colors.separator },
  title: { marginTop: -spacing.lg, paddingHorizontal: sizes.screenMargin, pointerEvents: 'none' },
  content: { paddingHorizontal: sizes.screenMargin },
  description: { marginTop: spacing.xs },
  body: { gap: spacing.lg },
  bodyBelowTitle: { marginTop: spacing.lg },
}));
