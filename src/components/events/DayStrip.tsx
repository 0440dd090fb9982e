import { daysInWeek } from 'date-fns/constants';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, sizes, spacing } from '../../theme';
import { listConsecutiveDays, shiftDay, type Agenda } from '../../utils/agendaDays';
import { DayButton } from './DayButton';

const horizontalPadding = 10;
const maxDayWidth = 64;
/** Beyond this, only days with events are listed, so a mistyped year adds one day. */
const maxConsecutiveDayCount = 366;

interface DayStripProps {
  agenda: Agenda;
  selectedDayMs: number;
  onSelectDay: (dayMs: number) => void;
  onEndReached?: () => void;
}

/** At least a week, and every day up to the last loaded event. */
function listStripDays({ todayMs, days }: Agenda): { dayMs: number; hasEvents: boolean }[] {
  const eventDays = new Set(days.map(({ dayMs }) => dayMs));
  const limitMs = shiftDay(todayMs, maxConsecutiveDayCount);
  const nearDays = [...eventDays].filter((dayMs) => dayMs < limitMs);
  const lastDayMs = Math.max(shiftDay(todayMs, daysInWeek - 1), ...nearDays);
  return [...new Set([...listConsecutiveDays(todayMs, lastDayMs), ...eventDays])].map((dayMs) => ({
    dayMs,
    hasEvents: eventDays.has(dayMs),
  }));
}

/** A horizontal list of days that keeps the selected one in view. */
export function DayStrip({
  agenda,
  selectedDayMs,
  onSelectDay,
  onEndReached,
}: DayStripProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList>(null);
  const animated = !useReducedMotion();
  const weekWidth = useWindowDimensions().width - 2 * horizontalPadding;
  const width = Math.min(Math.max(weekWidth / daysInWeek, sizes.touchTarget), maxDayWidth);
  const days = useMemo(() => listStripDays(agenda), [agenda]);
  const selectedIndex = days.findIndex(({ dayMs }) => dayMs === selectedDayMs);

  useEffect(() => {
    const offset = Math.max(0, (selectedIndex - Math.floor(daysInWeek / 2)) * width);
    listRef.current?.scrollToOffset({ offset, animated });
  }, [selectedIndex, width, animated]);

  return (
    <FlatList
      ref={listRef}
      testID="day-strip"
      horizontal
      data={days}
      keyExtractor={({ dayMs }) => String(dayMs)}
      getItemLayout={(_days, index) => ({ index, length: width, offset: index * width })}
      renderItem={({ item }) => (
        <DayButton
          {...item}
          width={width}
          isSelected={item.dayMs === selectedDayMs}
          onSelect={onSelectDay}
        />
      )}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  content: { paddingHorizontal: horizontalPadding, paddingTop: 6, paddingBottom: spacing.sm },
}));
