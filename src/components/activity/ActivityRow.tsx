import type { Notification } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useCampusTimeZone } from '../../store/communityConfig';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { formatRelativeTime } from '../../utils/dateFormat';
import { AppText, OpacityPressable, SkeletonBlock } from '../common';
import { toneColors } from '../common/Chip';
import { NewDot } from '../feed/NewDot';
import { describeNotification } from './describeNotification';

const iconCircleSize = 40;

interface ActivityRowProps {
  notification: Notification;
  isUnread: boolean;
  isSuperseded: boolean;
}

/** A notification. It opens its post or the screen that it concerns, if it has either. */
export function ActivityRow({
  notification,
  isUnread,
  isSuperseded,
}: ActivityRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { postId, postTitle, createdAt } = notification;
  const timeZone = useCampusTimeZone();
  const nowMs = useClock((timeMs) => startOfMinute(timeMs).getTime());
  const age = useClock((timeMs) => formatRelativeTime(createdAt, timeMs));
  const spokenAge = useClock((timeMs) => formatRelativeTime(createdAt, timeMs, 'long'));
  const description = describeNotification(notification, { nowMs, timeZone, isSuperseded });
  if (description === null) return null;

  const { icon: KindIcon, tone, title, details = [], screenName } = description;
  const detail = [postTitle, ...details].filter(Boolean).join(' · ');
  const label = [isUnread && t('activity.unread'), title, detail, spokenAge];
  const rowProps = {
    'aria-label': label.filter(Boolean).join('. '),
    testID: 'activity-row',
    style: styles.row,
  };
  const content = (
    <>
      <View style={[styles.iconCircle, { backgroundColor: colors[toneColors[tone].background] }]}>
        <KindIcon size={sizes.smallIcon} color={colors[toneColors[tone].text]} />
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText weight="semibold" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.age}>
            <AppText variant="caption" color="textTertiary">
              {age}
            </AppText>
            {isUnread && <NewDot />}
          </View>
        </View>
        {detail !== '' && (
          <AppText variant="excerpt" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  function openSubject(): void {
    if (postId !== null) navigation.navigate('PostDetail', { postId });
    else if (screenName) navigation.navigate(screenName);
  }

  return postId === null && screenName === undefined ? (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  ) : (
    <OpacityPressable {...rowProps} onPress={openSubject}>
      {content}
    </OpacityPressable>
  );
}

export function ActivitySkeletonRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={iconCircleSize} height={iconCircleSize} radius={radii.full} />
      <View style={styles.skeletonText}>
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="75%" height={14} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  iconCircle: {
    width: iconCircleSize,
    height: iconCircleSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
  skeletonText: { flex: 1, gap: spacing.sm },
  age: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
