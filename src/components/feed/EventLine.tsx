import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useIsLargeText, useTheme } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText } from '../common';

interface EventLineProps {
  start: string;
  location: string | null;
}

/** Keeps the separator beside the date when the location is written right to left. */
const leftToRightMark = '\u200E';

/** An event's start and location. The location is shortened, and left out in large text. */
export function EventLine({ start, location }: EventLineProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const startText = useClock((nowMs) => formatDateTime(start, nowMs));
  return (
    <View style={styles.line}>
      <View>
        <CalendarBlankIcon size={16} color={colors.textPrimary} />
      </View>
      <AppText variant="footnote" weight="semibold" style={styles.start}>
        {startText}
      </AppText>
      {location !== null && !isLargeText && (
        <AppText variant="footnote" weight="semibold" numberOfLines={1} style={styles.location}>
          {`${leftToRightMark} · ${location}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  start: { flexShrink: 1, marginLeft: 5 },
  location: { flex: 1 },
});
