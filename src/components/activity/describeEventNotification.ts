import { compareEvents, getEventState, type EventSummary } from '@quadwire/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';

import { i18n } from '../../i18n';
import { formatEventRange, formatEventStart } from '../../utils/eventTimeFormat';
import type { FormatContext, NotificationDescription } from './notificationDescription';

/** From this many minutes before the start, a reminder still reads "in an hour". */
const minMinutesReadAsHour = 50;

/** "Today, 19:30 · Great Hall" */
export function listEventParts(event: EventSummary, context: FormatContext): (string | null)[] {
  return [formatEventStart(event, context.nowMs, context.timeZone), event.eventLocation];
}

/** A reminder stays in Activity, so its title follows the clock until the event changes. */
function getReminderTitle(event: EventSummary, { nowMs, isSuperseded }: FormatContext): string {
  const state = getEventState(event, nowMs);
  if (state === 'past' || isSuperseded) return i18n.t('activity.reminder.past');
  if (event.isAllDay) return i18n.t('activity.reminder.allDay');
  if (state === 'ongoing') return i18n.t('activity.reminder.ongoing');
  const count = differenceInMinutes(event.eventStart, nowMs, { roundingMethod: 'ceil' });
  return count >= minMinutesReadAsHour
    ? i18n.t('activity.reminder.inAnHour')
    : i18n.t('activity.reminder.inMinutes', { count });
}

export function describeReminder(
  event: EventSummary,
  context: FormatContext,
): NotificationDescription {
  return {
    icon: AlarmIcon,
    tone: 'ongoing',
    title: getReminderTitle(event, context),
    details: listEventParts(event, context),
  };
}

export function describeEventChange(
  previousEvent: EventSummary,
  event: EventSummary,
  { nowMs, timeZone }: FormatContext,
): NotificationDescription {
  const { isTimeChanged, isLocationChanged } = compareEvents(previousEvent, event);
  const subject = isTimeChanged ? (isLocationChanged ? 'timeAndLocation' : 'time') : 'location';
  const previousValues = [
    isTimeChanged && formatEventRange(previousEvent, nowMs, timeZone),
    isLocationChanged && previousEvent.eventLocation,
  ];
  const value = previousValues.filter(Boolean).join(', ');
  return {
    icon: isTimeChanged ? ClockIcon : MapPinIcon,
    tone: 'event',
    title: i18n.t(`activity.change.${subject}`, {
      time: formatEventRange(event, nowMs, timeZone),
      location: event.eventLocation ?? i18n.t('activity.change.noLocation'),
    }),
    details: [value && i18n.t('activity.was', { value })],
  };
}
