import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';

export const toneColors = {
  neutral: { text: 'textSecondary', background: 'controlBackground' },
  news: { text: 'newsChipText', background: 'newsChipBackground' },
  event: { text: 'eventChipText', background: 'eventChipBackground' },
  ongoing: { text: 'ongoingBadgeText', background: 'ongoingBadgeBackground' },
  outlined: { text: 'textSecondary', background: 'screenBackground' },
  inverted: { text: 'textInverted', background: 'textPrimary' },
  error: { text: 'errorText', background: 'errorBackground' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type ChipTone = keyof typeof toneColors;

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: Icon;
}

export function Chip({ label, tone = 'neutral', icon: LeadingIcon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = toneColors[tone];
  const borderColor = colors[tone === 'outlined' ? 'inputBorder' : background];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background], borderColor }]}>
      {LeadingIcon && <LeadingIcon size={12} weight="bold" color={colors[text]} />}
      <AppText variant="chip" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
});
