import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useEventState } from '../../hooks/feed/useEventState';
import type { EventPost } from '../../hooks/feed/useTodayEvents';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/dateFormat';
import { AppText, ScalePressable } from '../common';

const cardWidth = 164;

interface TodayEventsProps {
  events: EventPost[];
  onEndReached: () => void;
}

/** A horizontal row of the day's events. */
export function TodayEvents({ events, onEndReached }: TodayEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (events.length === 0) return null;

  return (
    <View testID="today-events" style={styles.section}>
      <AppText role="heading" variant="fieldLabel" style={styles.heading}>
        {t('feed.today.title')}
      </AppText>
      <FlatList
        horizontal
        data={events}
        renderItem={({ item }) => <TodayEventCard event={item} isAlone={events.length === 1} />}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

function TodayEventCard({ event, isAlone }: { event: EventPost; isAlone: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const maxWidth = windowWidth - 2 * sizes.screenMargin;
  const isOngoing = useEventState(event) !== 'upcoming';
  const timeText = useClock((nowMs) => {
    if (!isOngoing) return formatTime(event.eventStart);
    return event.eventEnd !== null && isSameDay(event.eventEnd, nowMs)
      ? t('feed.today.ongoingUntil', { time: formatTime(event.eventEnd) })
      : t('feed.today.ongoing');
  });

  return (
    <ScalePressable
      aria-label={[timeText, event.title, event.eventLocation].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('PostDetail', { postId: event.id })}
      style={[styles.card, { maxWidth, width: isAlone ? maxWidth : cardWidth * fontScale }]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isOngoing ? 'ongoingBadgeText' : 'eventChipText'}
      >
        {timeText}
      </AppText>
      <AppText variant="excerpt" weight="semibold" numberOfLines={2}>
        {event.title}
      </AppText>
      {event.eventLocation !== null && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.location}>
          {event.eventLocation}
        </AppText>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  heading: { paddingHorizontal: sizes.screenMargin },
  cards: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  card: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.group,
    backgroundColor: colors.controlBackground,
  },
  location: { marginTop: 'auto' },
}));
