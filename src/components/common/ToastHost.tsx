import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { presentVisibleToast } from '../../utils/toast';
import { AppText } from './AppText';

const toastConfig: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  message: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} />,
};

/** Draws toasts. One is mounted at the root, and one in each modal, which covers the root's. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => presentVisibleToast, []);
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + sizes.tabBar + spacing.md}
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
