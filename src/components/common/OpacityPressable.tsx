import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type OpacityPressableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button that dims while pressed, for content that should not shrink. */
export function OpacityPressable({
  style,
  ...pressableProps
}: OpacityPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
