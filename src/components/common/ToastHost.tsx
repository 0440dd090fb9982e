import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { presentVisibleToast } from '../../utils/toast';
import { AppText } from './AppText';

const instantAnimation = { type: 'timing', duration: 0 } as const;

const toastConfig: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  message: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} />,
};

/** Draws toasts. One is mounted at the root, and one in each modal, which covers the root's. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isMotionReduced = useReducedMotion();
  useEffect(() => presentVisibleToast, []);
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={Math.max(keyboardHeight, insets.bottom + sizes.tabBar) + spacing.md}
      animationConfig={isMotionReduced ? instantAnimation : undefined}
    />
  );
}

function ToastMessage({ message }: { message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <AppText variant="excerpt" color="brandText">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    backgroundColor: colors.toastBackground,
  },
}));
