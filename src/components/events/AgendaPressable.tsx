import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';

type AgendaPressableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A full-width row above a hairline, which is highlighted while pressed. */
export function AgendaPressable({ style, ...pressableProps }: AgendaPressableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  pressed: { backgroundColor: colors.controlBackground },
}));
