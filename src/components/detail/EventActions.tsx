import { getReminderTimeMs } from '@quadwire/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useAddToCalendar } from '../../hooks/detail/usePostExport';
import { useAttendance } from '../../hooks/events/useAttendance';
import { useEventState } from '../../hooks/feed/useEventState';
import { useReminderPermission } from '../../hooks/push/useReminderPermission';
import { spacing } from '../../theme';
import type { EventPost } from '../../utils/eventDays';
import { AppText, Button } from '../common';
import { DisabledReason } from '../common/DisabledReason';

/** Fits either label at the default text size, so that a tap moves nothing. */
const attendanceButtonWidth = 140;

/** Going and Add to calendar, above the number of attendees. */
export function EventActions({ event }: { event: EventPost }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { mutate: addToCalendar, isPending } = useAddToCalendar();
  const { isAttending, attendeeCount: count, disabledReason, toggleValue } = useAttendance(event);
  const canAttend = useEventState(event) !== 'past' && event.status === 'visible';
  const { canRemind, offerNotifications } = useReminderPermission();
  const isReminderAhead = useClock((nowMs) => nowMs < getReminderTimeMs(event));
  const reminderKey = event.isAllDay ? 'allDayReminder' : 'reminder';
  const willRemind = isAttending && canRemind && isReminderAhead;
  const note = t(`events.going.${willRemind ? reminderKey : 'privacy'}`);
  const hasTappedRef = useRef(false);

  // The offer waits for the server, which may reject the attendance.
  const offerAfterTap = useEffectEvent(() => {
    if (hasTappedRef.current && isAttending) offerNotifications();
  });
  useEffect(() => {
    if (event.isAttending) offerAfterTap();
  }, [event.isAttending]);

  function toggleAttendance(): void {
    if (!toggleValue()) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    hasTappedRef.current = true;
  }

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        {canAttend && (
          <View style={[styles.button, { flexBasis: attendanceButtonWidth * fontScale }]}>
            <DisabledReason reason={disabledReason}>
              <Button
                label={t(isAttending ? 'events.going.label' : 'events.going.action')}
                accessibilityHint={
                  disabledReason ?? (isAttending ? t('events.going.undoHint') : undefined)
                }
                icon={isAttending ? CheckIcon : PlusIcon}
                variant={isAttending ? 'primary' : 'secondary'}
                size="medium"
                isDisabled={disabledReason !== null}
                onPress={toggleAttendance}
              />
            </DisabledReason>
          </View>
        )}
        <Button
          label={t('post.event.addToCalendar')}
          icon={CalendarPlusIcon}
          variant="secondary"
          size="medium"
          isLoading={isPending}
          onPress={() => addToCalendar(event)}
          style={styles.button}
        />
      </View>
      {canAttend && (
        <AppText variant="caption" color="textTertiary" isCentered>
          {count > 0 ? `${t('events.going.count', { count })} · ${note}` : note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
