import type { EventSummary } from '../event-summary';

/** The kind of a notification in Activity, with the values that its text needs. */
export type NotificationContent =
  | { kind: 'campus_notice' }
  | { kind: 'post_hidden'; reason: string | null; isAutomatic: boolean }
  /** The member's posts were hidden with their suspension. */
  | { kind: 'posts_hidden'; postCount: number; reason: string | null }
  | { kind: 'post_restored' }
  | { kind: 'name_reset' }
  | { kind: 'account_verified' }
  | { kind: 'event_reminder'; event: EventSummary }
  | { kind: 'event_changed'; event: EventSummary; previousEvent: EventSummary }
  | { kind: 'event_cancelled'; note: string | null }
  /** The cancellation was undone. */
  | { kind: 'event_restored'; event: EventSummary }
  /** The post was moved to another category. */
  | { kind: 'event_withdrawn' }
  /** `deletedTitle` is null if the post was hidden. */
  | { kind: 'event_deleted'; deletedTitle: string | null };

/** Kinds that are sent by push and not kept in Activity. */
export type PushOnlyContent = { kind: 'new_event' } | { kind: 'report_received' };

export type NotificationKind = NotificationContent['kind'] | PushOnlyContent['kind'];

/** An item of `GET /me/notifications`. */
export type Notification = NotificationContent & {
  id: string;
  /** Null if the notification concerns no post, or a deleted one. */
  postId: string | null;
  postTitle: string | null;
  createdAt: string;
  isRead: boolean;
};

/** Android's notification channels. A member can turn each off in the system's settings. */
export const PUSH_CHANNELS = ['events', 'activity'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

/** The data of a push message. FCM carries strings only. */
export interface PushData {
  notificationId: string;
  kind: NotificationKind;
  postId?: string;
}
