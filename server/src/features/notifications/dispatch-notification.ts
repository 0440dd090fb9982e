import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Job, Services } from '../../infrastructure/services';
import { getKindDefinition } from './kinds';
import { buildHasNoBlockSql, NOTIFICATIONS_WITH_POSTS_SQL } from './notification-sql';
import { enqueuePushBatches } from './push-delivery';

/** Puts a notification in the Activity of the `users` for whom `isRecipient` is true. */
export async function insertRecipients(
  transaction: Database,
  notificationId: string,
  isRecipient: RawBuilder<unknown>,
): Promise<void> {
  // The lock skips an account whose deletion commits meanwhile, which would fail the foreign key.
  await sql`
    insert into notification_recipients (notification_id, user_id)
    select notifications.id, users.id from users, ${sql.raw(NOTIFICATIONS_WITH_POSTS_SQL)}
    where notifications.id = ${notificationId} and (${isRecipient})
      and ${sql.raw(buildHasNoBlockSql('users.id'))}
    for key share of users`.execute(transaction);
}

async function deleteIfOutdated(
  transaction: Database,
  id: string,
  isCurrentSql: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    delete from notifications using posts
    where notifications.id = ${id} and posts.id = post_id
      and (${sql.raw(isCurrentSql)}) is not true`.execute(transaction);
  return numAffectedRows === 1n;
}

/** Records a notification's audience and enqueues its push batches. A second call does nothing. */
export async function dispatchNotification(
  transaction: Database,
  { jobQueue, pushSender }: Services,
  id: string,
): Promise<void> {
  const notification = await transaction
    .updateTable('notifications')
    .set({ dispatchedAt: sql`now()` })
    .where('id', '=', id)
    .where('dispatchedAt', 'is', null)
    .returning(['id', 'kind', 'postId'])
    .executeTakeFirst();
  if (!notification) return;
  const definition = getKindDefinition(notification.kind);
  const { audienceSql, isCurrentSql = 'true', isPushOnly } = definition;

  if (audienceSql && (await deleteIfOutdated(transaction, id, isCurrentSql))) return;
  if (audienceSql && !isPushOnly) await insertRecipients(transaction, id, sql.raw(audienceSql));
  if (pushSender) await enqueuePushBatches(transaction, jobQueue, notification);
  if (notification.postId) await definition.onDispatch?.(transaction, notification.postId);
}

export const dispatchNotificationJob: Job<{ notificationId: string }> = {
  name: 'dispatch-notification',
  run: (services, { notificationId }) =>
    services.database
      .transaction()
      .execute((transaction) => dispatchNotification(transaction, services, notificationId)),
};
