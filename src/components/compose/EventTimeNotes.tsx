import { DEFAULT_EVENT_DURATION_HOURS, type Post } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useCampusTimeZone } from '../../store/communityConfig';
import { spacing } from '../../theme';
import { formatCampusRange, formatDeviceTimeZone } from '../../utils/eventTimeFormat';
import { AppText } from '../common';

/** Under the time fields: their zone, the campus time if it differs, and what no end means. */
export function EventTimeNotes({
  eventStart,
  eventEnd,
}: Pick<Post, 'eventStart' | 'eventEnd'>): ReactElement {
  const { t } = useTranslation();
  const campusTimeZone = useCampusTimeZone();
  const timeZone = useClock((nowMs) => formatDeviceTimeZone(eventStart ?? nowMs));
  const campusRange = useClock(
    () =>
      eventStart && formatCampusRange({ eventStart, eventEnd, isAllDay: false }, campusTimeZone),
  );
  return (
    <View style={styles.notes}>
      <AppText variant="caption" color="textTertiary">
        {t('events.form.timeZone', { timeZone })}
      </AppText>
      {campusRange && (
        <AppText variant="caption" weight="semibold" color="eventChipText" aria-live="polite">
          {t('events.form.campusTime', { campusRange })}
        </AppText>
      )}
      {eventEnd === null && (
        <AppText variant="caption" color="textTertiary">
          {t('events.form.noEnd', { hours: DEFAULT_EVENT_DURATION_HOURS })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 2, marginTop: -spacing.md } });
