import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { createThemedStyles, sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { AppText } from './AppText';

export interface SettingsRowProps extends Omit<PressableProps, 'children' | 'style' | 'disabled'> {
  label: string;
  icon?: Icon;
  description?: string;
  /** Replaces the chevron. A string is drawn as the row's value, and `null` draws nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  label,
  icon: LeadingIcon,
  description,
  trailing,
  isDestructive = false,
  isDisabled = false,
  ...pressableProps
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const enabledColor = isDestructive ? 'errorText' : 'textPrimary';
  const color = isDisabled ? 'textTertiary' : enabledColor;
  const hasValue = typeof trailing === 'string';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {LeadingIcon && !isLargeText && <LeadingIcon size={sizes.smallIcon} color={colors[color]} />}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText color={color} style={styles.label}>
            {label}
          </AppText>
          {hasValue && <AppText color="textTertiary">{trailing}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing === undefined && <CaretRightIcon size={16} color={colors.textTertiary} />}
      {!hasValue && trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  pressed: { backgroundColor: colors.separator },
  text: { flex: 1 },
  // At large text sizes the value wraps beneath the label.
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, maxWidth: '100%' },
}));
