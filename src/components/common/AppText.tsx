import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: 'regular' | 'semibold' | 'bold';
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        weight && styles[weight],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});
