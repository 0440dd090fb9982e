import type { NotificationContent } from '@quadwire/contract';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';

import { i18n } from '../../i18n';
import { describeEventChange, describeReminder, listEventParts } from './describeEventNotification';
import type { FormatContext, NotificationDescription } from './notificationDescription';

function formatQuotation(text: string | null): string | null {
  return text && i18n.t('activity.quotation', { text });
}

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
        details: [formatQuotation(content.note)],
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
    case 'campus_notice':
      return { icon: MegaphoneIcon, tone: 'error', title: i18n.t('activity.notice') };
    case 'post_hidden':
      return {
        icon: EyeSlashIcon,
        tone: 'error',
        title: i18n.t('activity.postHidden', { count: 1 }),
        details: [
          content.isAutomatic ? i18n.t('activity.awaitingReview') : formatQuotation(content.reason),
        ],
      };
    case 'posts_hidden':
      return {
        icon: EyeSlashIcon,
        tone: 'error',
        title: i18n.t('activity.postHidden', { count: content.postCount }),
        details: [formatQuotation(content.reason)],
        screenName: 'MyPosts',
      };
    case 'post_restored':
      return { icon: EyeIcon, tone: 'news', title: i18n.t('activity.postRestored') };
    case 'name_reset':
      return {
        icon: ArrowCounterClockwiseIcon,
        tone: 'event',
        title: i18n.t('activity.nameReset.title'),
        details: [i18n.t('activity.nameReset.detail')],
        screenName: 'Profile',
      };
    case 'account_verified':
      return {
        icon: SealCheckIcon,
        tone: 'news',
        title: i18n.t('activity.verified.title'),
        details: [i18n.t('activity.verified.detail')],
        screenName: 'Profile',
      };
    default:
      content satisfies never;
      return null;
  }
}
