import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

/** Distance kept between the caret and the keyboard: room for a field's error and a button. */
const keyboardGap = 120;

/** The scrolling body of a stack screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardGap}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xxl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.lg, gap: spacing.lg },
});
