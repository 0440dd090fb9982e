import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import type { EventPost } from '../../utils/eventDays';
import { AppText } from '../common';
import { AgendaPressable } from './AgendaPressable';

interface ContinuingEventsRowProps {
  events: EventPost[];
  isToday: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Stands for the events that began on an earlier day, and expands to their rows. */
export function ContinuingEventsRow({
  events,
  isToday,
  isExpanded,
  onToggle,
}: ContinuingEventsRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;
  const title = events[0]!.title;
  const count = events.length - 1;
  const titles = count > 0 ? t('events.agenda.andMore', { title, count }) : title;
  return (
    <AgendaPressable aria-expanded={isExpanded} onPress={onToggle}>
      <AppText variant="excerpt" color="textTertiary" numberOfLines={2} style={styles.text}>
        {t(isToday ? 'events.agenda.alsoToday' : 'events.agenda.alsoOn', { titles })}
      </AppText>
      <CaretIcon size={16} color={colors.textTertiary} />
    </AgendaPressable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, marginVertical: spacing.sm } });
