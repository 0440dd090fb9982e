import type { NotificationKind } from '@quadwire/contract';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    kind: NotificationKind;
    postId: string | null;
    /** The fields of the contract's `NotificationContent` other than `kind`. */
    details: Generated<object>;
    createdAt: Generated<Date>;
    /** When its recipients were determined; null while it waits. */
    dispatchedAt: Date | null;
  };
  notificationRecipients: { notificationId: string; userId: string; isRead: Generated<boolean> };
  announcedEvents: { postId: string };
}
