import type { EventTime } from '@quadwire/contract';
import { daysInWeek } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useCampusTimeZone } from '../../store/communityConfig';
import { spacing, useIsLargeText } from '../../theme';
import { shiftDay } from '../../utils/agendaDays';
import { formatTime, uses24HourClock } from '../../utils/dateFormat';
import { getEventDays } from '../../utils/eventDays';
import { AppText } from '../common';

/** A shorter event shows its end time even if that falls after midnight. */
const minMultiDayDurationHours = 12;

interface AgendaTimeColumnProps {
  event: EventTime;
  /** The day under which the row stands. */
  dayMs: number;
}

/** The start, then the end. An event that began on an earlier day reads "Until" before its end. */
export function AgendaTimeColumn({ event, dayMs }: AgendaTimeColumnProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const width = (useClock(uses24HourClock) ? 50 : 68) * fontScale;
  const { firstDayMs, lastDayMs } = getEventDays(event, useCampusTimeZone());
  const { eventStart, eventEnd, isAllDay } = event;

  function formatEnd(): string | null {
    if (eventEnd === null) return null;
    const isShort = differenceInHours(eventEnd, eventStart) < minMultiDayDurationHours;
    if (isShort || lastDayMs <= dayMs) return isAllDay ? null : formatTime(eventEnd);
    return format(lastDayMs, lastDayMs < shiftDay(dayMs, daysInWeek) ? 'EEE' : 'd MMM');
  }

  function formatStart(): string {
    if (isAllDay) return t('events.allDay');
    if (firstDayMs === dayMs) return formatTime(eventStart);
    return t(eventEnd === null ? 'events.agenda.now' : 'events.agenda.until');
  }

  const startText = useClock(formatStart);
  const endText = useClock(formatEnd);
  return (
    <View style={isLargeText ? styles.line : { width }}>
      <AppText variant="excerpt" weight="bold" style={{ marginTop: 1 }}>
        {startText}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {isLargeText && endText && (isAllDay || firstDayMs === dayMs) ? `– ${endText}` : endText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
