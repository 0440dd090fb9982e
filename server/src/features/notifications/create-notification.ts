import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { dispatchNotificationJob, insertRecipients } from './dispatch-notification';
import type { Content } from './kinds/kind-definition';

export type NewNotification = Content & { postId?: string };

interface NotificationOptions {
  /** For a kind without `audienceSql`. Deleted members are skipped. */
  recipientIds?: string[];
  /** The kind's audience is notified no sooner than this. */
  startTime?: Date;
}

/** Writes the row alone, and returns its id. */
export async function insertNotification(
  transaction: Database,
  { kind, postId, ...details }: NewNotification,
): Promise<string> {
  const { id } = await transaction
    .insertInto('notifications')
    .values({ kind, postId, details })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Writes a notification in the transaction of its cause. A job determines the kind's audience and
 * sends the push, so the duration does not depend on the audience's size.
 */
export async function createNotification(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  notification: NewNotification,
  { recipientIds, startTime }: NotificationOptions = {},
): Promise<void> {
  const notificationId = await insertNotification(transaction, notification);
  if (recipientIds) {
    await insertRecipients(transaction, notificationId, sql`users.id = any(${recipientIds})`);
  }
  await jobQueue.enqueueJob(
    transaction,
    dispatchNotificationJob,
    { notificationId },
    { startTime },
  );
}
