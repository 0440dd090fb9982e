import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { sizes, spacing } from '../../theme';
import { formatDayHeading } from '../../utils/eventTimeFormat';
import { AppText } from '../common';

export function AgendaDayHeading({ dayMs }: { dayMs: number }): ReactElement {
  return (
    <AppText role="heading" variant="fieldLabel" weight="bold" style={styles.heading}>
      {useClock((nowMs) => formatDayHeading(dayMs, nowMs))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
});
