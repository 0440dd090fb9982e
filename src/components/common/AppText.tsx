import { formatDisplayText } from '@quadwire/contract';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: 'regular' | 'semibold' | 'bold';
  isCentered?: boolean;
  isStruckThrough?: boolean;
}

function formatChildren(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return Children.map(children, formatChildren);
  return typeof children === 'string' ? formatDisplayText(children) : children;
}

/** All text is drawn by this component, so no member's text can disturb the layout around it. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered = false,
  isStruckThrough = false,
  style,
  children,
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
        isStruckThrough && styles.struckThrough,
        { color: colors[color] },
        style,
      ]}
    >
      {formatChildren(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...typography,
  regular: { fontFamily: fontFamilies.regular },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
  struckThrough: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
