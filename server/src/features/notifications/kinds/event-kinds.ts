import {
  ALL_DAY_REMINDER_DELAY_HOURS,
  compareEvents,
  REMINDER_LEAD_HOURS,
  type NotificationKind,
} from '@quadwire/contract';

import { deleteAttendances } from '../../posts/delete-attendances';
import { formatClockTime, formatEventTime } from './format-event-time';
import type { Content, KindDefinitions, PushContext } from './kind-definition';

/** After a longer outage, "Starts in an hour" would be wrong. */
const MAX_REMINDER_DELAY_MINUTES = 10;

/** The contract's `getReminderTimeMs`. */
export const REMINDER_TIME_SQL = `(posts.event_start + make_interval(hours =>
  case when posts.is_all_day then ${ALL_DAY_REMINDER_DELAY_HOURS} else -${REMINDER_LEAD_HOURS} end))`;

const IS_ACTIVE_EVENT_SQL = `posts.category = 'event' and posts.cancelled_at is null`;
export const IS_REMINDABLE_SQL = `posts.status = 'visible' and ${IS_ACTIVE_EVENT_SQL}
  and ${REMINDER_TIME_SQL} > now() - interval '${MAX_REMINDER_DELAY_MINUTES} minutes'`;
export const IS_ANNOUNCEABLE_SQL = `posts.status = 'visible' and ${IS_ACTIVE_EVENT_SQL}
  and posts.event_effective_end >= now()`;

const IS_ATTENDEE_SQL = `exists (select from attendances
  where attendances.post_id = posts.id and attendances.user_id = users.id)`;
const IS_OTHER_ATTENDEE_SQL = `${IS_ATTENDEE_SQL} and users.id <> posts.author_id`;

const REMOVAL_TEXT = 'An event you were going to was removed';

function appendLocation(text: string, location: string | null): string {
  return location === null ? text : `${text} · ${location}`;
}

function describeChange(
  { event, previousEvent }: Content<'event_changed'>,
  context: PushContext,
): string {
  const { isTimeChanged, isLocationChanged } = compareEvents(previousEvent, event);
  const lines = [];
  if (isTimeChanged) {
    const previousTime = formatEventTime(previousEvent, context);
    lines.push(`New time: ${formatEventTime(event, context)} (was ${previousTime})`);
  }
  if (isLocationChanged) {
    const suffix = previousEvent.eventLocation ? ` (was ${previousEvent.eventLocation})` : '';
    lines.push(`New place: ${event.eventLocation ?? 'not given'}${suffix}`);
  }
  return lines.join('\n');
}

export const EVENT_KINDS: KindDefinitions<'new_event' | (NotificationKind & `event_${string}`)> = {
  new_event: {
    audienceSql: 'users.notify_events and users.id <> posts.author_id',
    isCurrentSql: IS_ANNOUNCEABLE_SQL,
    channel: 'events',
    isPushOnly: true,
    buildPush: (_content, { postTitle }) => ({ body: `New event: ${postTitle}` }),
  },
  event_reminder: {
    audienceSql: IS_ATTENDEE_SQL,
    isCurrentSql: `${IS_REMINDABLE_SQL}
      and posts.event_start = (details #>> '{event,eventStart}')::timestamptz
      and posts.event_location is not distinct from details #>> '{event,eventLocation}'`,
    buildPush: ({ event: { eventStart, eventEnd, eventLocation, isAllDay } }, context) => ({
      title: context.postTitle,
      body: appendLocation(
        isAllDay ? 'On today' : `Starts in an hour, at ${formatClockTime(eventStart, context)}`,
        eventLocation,
      ),
      expirationTime: new Date((isAllDay && eventEnd) || eventStart),
    }),
  },
  event_changed: {
    audienceSql: IS_OTHER_ATTENDEE_SQL,
    // A retried push would otherwise replace that of a later change on the phone.
    isCurrentSql: `${IS_ACTIVE_EVENT_SQL} and not exists (select from notifications later
      where later.post_id = posts.id and later.kind = 'event_changed'
        and later.id > notifications.id and later.dispatched_at is not null)`,
    buildPush: (content, context) => ({
      title: context.postTitle,
      body: describeChange(content, context),
    }),
  },
  event_cancelled: {
    audienceSql: IS_OTHER_ATTENDEE_SQL,
    isCurrentSql: 'posts.cancelled_at is not null',
    collapseGroup: 'event_status',
    buildPush: ({ note }, { postTitle }) => ({
      title: postTitle,
      body: note === null ? 'Cancelled' : `Cancelled: “${note}”`,
    }),
  },
  event_restored: {
    audienceSql: IS_OTHER_ATTENDEE_SQL,
    isCurrentSql: IS_ACTIVE_EVENT_SQL,
    collapseGroup: 'event_status',
    buildPush: ({ event }, context) => ({
      title: context.postTitle,
      body: appendLocation(`Back on: ${formatEventTime(event, context)}`, event.eventLocation),
    }),
  },
  event_withdrawn: {
    audienceSql: IS_OTHER_ATTENDEE_SQL,
    isCurrentSql: `posts.category is distinct from 'event'`,
    collapseGroup: 'event_status',
    buildPush: (_content, { postTitle }) =>
      postTitle === '' ? { body: REMOVAL_TEXT } : { title: postTitle, body: 'No longer an event' },
    onDispatch: deleteAttendances,
  },
  event_deleted: {
    audienceSql: IS_OTHER_ATTENDEE_SQL,
    collapseGroup: 'event_status',
    buildPush: ({ deletedTitle }) => ({
      title: deletedTitle ?? undefined,
      body: REMOVAL_TEXT,
    }),
    onDispatch: deleteAttendances,
  },
};
