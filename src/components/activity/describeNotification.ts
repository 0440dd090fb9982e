import type { NotificationContent } from '@quadwire/contract';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';

import { i18n } from '../../i18n';
import { describeEventChange, describeReminder, listEventParts } from './describeEventNotification';
import type { FormatContext, NotificationDescription } from './notificationDescription';

/** Returns null for a kind that a newer server has added. */
export function describeNotification(
  content: NotificationContent,
  context: FormatContext,
): NotificationDescription | null {
  switch (content.kind) {
    case 'event_reminder':
      return describeReminder(content.event, context);
    case 'event_changed':
      return describeEventChange(content.previousEvent, content.event, context);
    case 'event_cancelled':
      return {
        icon: CalendarXIcon,
        tone: 'error',
        title: i18n.t('activity.cancelled'),
        details: [content.note && i18n.t('activity.quotation', { text: content.note })],
      };
    case 'event_restored':
      return {
        icon: CalendarCheckIcon,
        tone: 'ongoing',
        title: i18n.t('activity.restored'),
        details: listEventParts(content.event, context),
      };
    case 'event_withdrawn':
      return { icon: CalendarXIcon, tone: 'error', title: i18n.t('activity.withdrawn') };
    case 'event_deleted':
      return {
        icon: CalendarXIcon,
        tone: 'error',
        title: i18n.t('activity.deleted'),
        details: [content.deletedTitle ?? i18n.t('activity.unnamedEvent')],
      };
    default:
      content satisfies never;
      return null;
  }
}
