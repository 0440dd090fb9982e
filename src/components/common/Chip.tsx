import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';

export const toneColors = {
  neutral: { text: 'textSecondary', background: 'controlBackground' },
  news: { text: 'newsChipText', background: 'newsChipBackground' },
  event: { text: 'eventChipText', background: 'eventChipBackground' },
  ongoing: { text: 'ongoingBadgeText', background: 'ongoingBadgeBackground' },
  inverted: { text: 'textInverted', background: 'textPrimary' },
  error: { text: 'errorText', background: 'errorBackground' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type ChipTone = keyof typeof toneColors;

interface ChipProps {
  label: string;
  tone?: ChipTone;
}

export function Chip({ label, tone = 'neutral' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = toneColors[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <AppText variant="chip" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, borderRadius: radii.chip, paddingHorizontal: 6, paddingVertical: 2 },
});
