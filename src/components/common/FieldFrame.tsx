import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

interface FieldFrameProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  label?: string;
  /** Text opposite the label: a counter, or "Optional". */
  hint?: string;
  error?: string;
  isFocused?: boolean;
  hasUnderline?: boolean;
  children: ReactNode;
}

/** The label, underline and error around any form control. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  hasUnderline = true,
  children,
  ...viewProps
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="fieldLabel">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="chip" weight="regular" color="textTertiary">
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {hasUnderline && (
        <View style={[styles.underline, isFocused && styles.focused, !!error && styles.invalid]} />
      )}
      {!!error && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  underline: { height: sizes.hairline, backgroundColor: colors.inputBorder },
  focused: { backgroundColor: colors.textPrimary, transform: [{ scaleY: 2 }] },
  invalid: { backgroundColor: colors.errorText },
  error: { marginTop: spacing.xs },
}));
