import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { barMaxFontScale, createThemedStyles, radii, useTheme } from '../../theme';
import { formatDayHeading } from '../../utils/eventTimeFormat';
import { AppText, OpacityPressable } from '../common';

interface DayButtonProps {
  dayMs: number;
  width: number;
  hasEvents: boolean;
  isSelected: boolean;
  onSelect: (dayMs: number) => void;
}

/** One day of the strip. The first day of a month shows the month instead of the weekday. */
export const DayButton = memo(function DayButton({
  dayMs,
  width,
  hasEvents,
  isSelected,
  onSelect,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const day = useClock((nowMs) => formatDayHeading(dayMs, nowMs));
  const dayOfMonth = new Date(dayMs).getDate();
  const unselectedColor = hasEvents ? 'textPrimary' : 'textTertiary';
  const color = isSelected ? 'textInverted' : unselectedColor;
  return (
    <OpacityPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasEvents ? day : t('events.agenda.emptyDay', { day })}
      disabled={!hasEvents}
      onPress={() => onSelect(dayMs)}
      style={{ width }}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <AppText
          variant="chip"
          weight={dayOfMonth === 1 ? 'bold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={barMaxFontScale}
        >
          {format(dayMs, dayOfMonth === 1 ? 'MMM' : 'EEE')}
        </AppText>
        <AppText
          variant="rowTitle"
          weight="bold"
          color={color}
          maxFontSizeMultiplier={barMaxFontScale}
        >
          {dayOfMonth}
        </AppText>
        <View style={[styles.dot, hasEvents && { backgroundColor: colors[color] }]} />
      </View>
    </OpacityPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.group,
  },
  selectedDay: { backgroundColor: colors.textPrimary },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: radii.full },
}));
