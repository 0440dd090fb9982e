import type { Notification, Page, PageQuery } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { prepareStatement, type Executor } from '../../infrastructure/database/named-sql';
import { createCursorCodec, createPage } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import { formatTimeSql, type PostViewer } from '../posts/post-sql';
import { ACTIVITY_SOURCE_SQL } from './notification-sql';

const MAX_BIGINT = '9223372036854775807';

const selectNotifications = prepareStatement<
  { viewerId: string; isModerator: boolean; beforeId: string; limit: number | null },
  { items: (Notification & { details: object })[] | null }
>(
  'select-notifications',
  `select json_agg(item) as items from (
    select notification_id::text as id, kind, details, is_read as "isRead",
      case when posts.status <> 'deleted' then posts.id end as "postId",
      case when posts.status <> 'deleted' then posts.title end as "postTitle",
      ${formatTimeSql('notifications.created_at')} as "createdAt"
    ${ACTIVITY_SOURCE_SQL} and notification_id < $beforeId
    order by notification_id desc limit $limit) item`,
);

/** Reports an event that left Events, and whose post was then deleted, as deleted. */
function convertDeletedWithdrawal(notification: Notification): Notification {
  return notification.kind === 'event_withdrawn' && notification.postId === null
    ? { ...notification, kind: 'event_deleted', deletedTitle: null }
    : notification;
}

/** Returns the newest first. A null `limit` returns all. */
export async function findNotifications(
  executor: Executor,
  { id: viewerId, isModerator }: PostViewer,
  limit: number | null,
  beforeId = MAX_BIGINT,
): Promise<Notification[]> {
  const [row] = await selectNotifications(executor, { viewerId, isModerator, beforeId, limit });
  return (row?.items ?? []).map(({ details, ...item }) =>
    convertDeletedWithdrawal({ ...item, ...details }),
  );
}

export async function listNotifications(
  { config, pool }: Services,
  viewer: PostViewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const codec = createCursorCodec<string>(config.authSecret, ['notifications', viewer.id]);
  const beforeId = codec.decodeCursor(cursor) ?? undefined;
  const notifications = await findNotifications(pool, viewer, limit + 1, beforeId);
  return createPage(notifications, limit, codec, ({ id }) => id);
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  newestId: string,
): Promise<void> {
  await database
    .updateTable('notificationRecipients')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('notificationId', '<=', newestId)
    .execute();
}
