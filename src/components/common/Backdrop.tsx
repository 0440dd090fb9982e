import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

/** Dims the screen behind a modal. It is not focusable: each modal has its own close control. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
