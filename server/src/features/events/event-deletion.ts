import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import type { PostRow } from '../posts/lock-post';
import { isCurrentEvent } from './event-summary';

/**
 * Erases what notifications quote of a locked post that is being deleted, and tells those going.
 * Call it while the attendances still exist.
 */
export async function notifyOfDeletion(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  post: PostRow,
): Promise<void> {
  const postId = post.id;
  await transaction
    .updateTable('notifications')
    .set({ details: {} })
    .where('postId', '=', postId)
    .where('kind', '<>', 'event_deleted')
    // This skips `event_withdrawn`, whose job locks the notification and then the post.
    .where('details', '<>', {})
    .execute();
  if (post.attendeeCount === 0 || !isCurrentEvent(post)) return;

  const attendances = await transaction
    .selectFrom('attendances')
    .select('userId')
    .where('postId', '=', postId)
    .where('userId', '<>', post.authorId)
    .execute();
  await createNotification(
    transaction,
    jobQueue,
    { kind: 'event_deleted', postId, deletedTitle: post.status === 'visible' ? post.title : null },
    { recipientIds: attendances.map(({ userId }) => userId) },
  );
}
