import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAttendance } from '../../hooks/events/useAttendance';
import { useEventTimeText } from '../../hooks/events/useEventTimeText';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import type { EventPost } from '../../utils/eventDays';
import { formatEventRange } from '../../utils/eventTimeFormat';
import { AppText } from '../common';
import { PostImage } from '../feed/PostImage';
import { AgendaPressable } from './AgendaPressable';
import { AgendaTimeColumn } from './AgendaTimeColumn';
import { AttendanceChip } from './AttendanceChip';

const thumbnailSize = 48;

interface AgendaEventRowProps {
  event: EventPost;
  dayMs: number;
}

export const AgendaEventRow = memo(function AgendaEventRow({
  event,
  dayMs,
}: AgendaEventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isAttending, attendeeCount: count } = useAttendance(event);
  const { title, eventLocation, isCancelled } = event;
  const countText = count > 0 && !isCancelled && t('events.going.count', { count });
  const status = isCancelled ? t('events.cancelled') : isAttending && t('events.going.label');
  const rangeText = useEventTimeText(event, formatEventRange);

  return (
    <AgendaPressable
      testID="agenda-event"
      aria-label={[title, status, rangeText, eventLocation, countText].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('PostDetail', { postId: event.id })}
      style={[styles.row, isLargeText && styles.stackedRow]}
    >
      <AgendaTimeColumn event={event} dayMs={dayMs} />
      <View style={[styles.text, isLargeText && styles.stackedText]}>
        <AppText variant="agendaTitle">{title}</AppText>
        <View style={styles.details}>
          <AttendanceChip event={event} />
          <View style={styles.facts}>
            <AppText
              variant="footnote"
              color="textTertiary"
              numberOfLines={1}
              style={styles.location}
            >
              {eventLocation}
            </AppText>
            {countText && (
              <AppText variant="footnote" color="textTertiary" style={styles.count}>
                {eventLocation === null ? countText : ` · ${countText}`}
              </AppText>
            )}
          </View>
        </View>
      </View>
      {!isLargeText && <PostImage post={event} size="thumbnail" style={styles.thumbnail} />}
    </AgendaPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingVertical: 11 },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1, gap: 2 },
  stackedText: { minWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  facts: { flexDirection: 'row', maxWidth: '100%' },
  location: { flexShrink: 1 },
  count: { flexShrink: 0 },
  thumbnail: {
    width: thumbnailSize,
    height: thumbnailSize,
    borderRadius: radii.input,
    backgroundColor: colors.controlBackground,
  },
}));
