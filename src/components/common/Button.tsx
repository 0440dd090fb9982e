import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const variantColors: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'textPrimary', content: 'textInverted' },
  secondary: { background: 'controlBackground', content: 'textPrimary' },
  destructive: { background: 'errorText', content: 'textInverted' },
  text: { content: 'textPrimary' },
};

/** The button of a component that chooses its appearance. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface ButtonProps extends Omit<ScalePressableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  /** Heights of 52, 44, 44 with less padding, and 36 pt. The touch target is never under 44 pt. */
  size?: 'large' | 'medium' | 'compact' | 'small';
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the label and ignores presses. */
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon: LeadingIcon,
  isDisabled = false,
  isLoading = false,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = variantColors[variant];
  const contentColor = isDisabled ? 'textTertiary' : content;
  const backgroundColor = background && colors[isDisabled ? 'controlBackground' : background];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled || isLoading}
      style={[styles.target, style]}
    >
      <View style={[styles.surface, styles[size], { backgroundColor }]}>
        <View style={[styles.content, isLoading && styles.invisible]}>
          {LeadingIcon && <LeadingIcon size={sizes.smallIcon} color={colors[contentColor]} />}
          <AppText
            variant={size === 'small' ? 'excerpt' : 'body'}
            weight="semibold"
            color={contentColor}
            isCentered
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[contentColor]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  surface: { justifyContent: 'center', borderRadius: radii.full, paddingVertical: spacing.xs },
  large: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.xxl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  small: { minHeight: 36, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
