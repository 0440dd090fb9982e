import type { Icon } from 'phosphor-react-native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useEventTimeText } from '../../hooks/events/useEventTimeText';
import { useEventState } from '../../hooks/feed/useEventState';
import { useCampusTimeZone } from '../../store/communityConfig';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import type { EventPost } from '../../utils/eventDays';
import { formatCampusRange, formatEventRange } from '../../utils/eventTimeFormat';
import { AppText, DetailRow, detailRowLeadingSize } from '../common';
import { CancellationNotice } from './CancellationNotice';
import { EventActions } from './EventActions';

export function EventDetails({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const rangeText = useEventTimeText(post, formatEventRange);
  const campusTimeZone = useCampusTimeZone();
  const campusRangeText = useClock(() => formatCampusRange(post, campusTimeZone));
  const isOver = useEventState(post) === 'past' || post.isCancelled;
  const { time: previousTime, location: previousLocation } = post.previousEvent ?? {};
  const previousRangeText = useClock((nowMs) =>
    previousTime ? formatEventRange(previousTime, nowMs, campusTimeZone) : null,
  );
  const describeChange = (value: string | null | undefined): string | null =>
    value && !isOver ? t('activity.was', { value }) : null;
  return (
    <>
      <EventField
        icon={CalendarBlankIcon}
        label={t('post.event.when')}
        value={rangeText}
        change={describeChange(previousRangeText)}
        note={campusRangeText}
        isStruckThrough={post.isCancelled}
      />
      {post.eventLocation !== null && (
        <EventField
          icon={MapPinIcon}
          label={t('post.event.where')}
          value={post.eventLocation}
          change={describeChange(previousLocation)}
        />
      )}
      {post.isCancelled ? <CancellationNotice post={post} /> : <EventActions event={post} />}
    </>
  );
}

interface EventFieldProps {
  icon: Icon;
  label: string;
  value: string | null;
  /** Highlighted after the value, such as "was Union Hall". */
  change?: string | null;
  /** A line under the value. */
  note?: string | null;
  isStruckThrough?: boolean;
}

function EventField({
  icon: FieldIcon,
  label,
  value,
  change,
  note,
  isStruckThrough,
}: EventFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <DetailRow
      leading={
        <View style={styles.iconBox}>
          <FieldIcon size={sizes.smallIcon} color={colors.textPrimary} />
        </View>
      }
    >
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText
        selectable
        weight="semibold"
        color={isStruckThrough ? 'textTertiary' : 'textPrimary'}
        isStruckThrough={isStruckThrough}
      >
        {value}
        {change && <AppText color="eventChipText">{` · ${change}`}</AppText>}
      </AppText>
      {note && (
        <AppText
          selectable
          variant="footnote"
          color="textSecondary"
          isStruckThrough={isStruckThrough}
        >
          {note}
        </AppText>
      )}
    </DetailRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconBox: {
    width: detailRowLeadingSize,
    height: detailRowLeadingSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    backgroundColor: colors.controlBackground,
  },
}));
