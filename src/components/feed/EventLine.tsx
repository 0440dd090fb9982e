import type { Post } from '@quadwire/contract';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventTimeText } from '../../hooks/events/useEventTimeText';
import { useIsLargeText, useTheme } from '../../theme';
import { formatEventStart } from '../../utils/eventTimeFormat';
import { AppText } from '../common';

/** Keeps the separator beside the date when the location is written right to left. */
const leftToRightMark = '\u200E';

/** An event's start and location. The location is shortened, and left out in large text. */
export function EventLine({ event }: { event: Post }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const startText = useEventTimeText(event, formatEventStart);
  const { eventLocation, isCancelled } = event;
  const color = isCancelled ? 'textTertiary' : 'textPrimary';
  const textProps = {
    variant: 'footnote',
    weight: 'semibold',
    color,
    isStruckThrough: isCancelled,
  } as const;
  return (
    <View style={styles.line}>
      <View>
        <CalendarBlankIcon size={16} color={colors[color]} />
      </View>
      <AppText {...textProps} style={styles.start}>
        {startText}
      </AppText>
      {eventLocation !== null && !isLargeText && (
        <AppText {...textProps} numberOfLines={1} style={styles.location}>
          {`${leftToRightMark} · ${eventLocation}`}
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
