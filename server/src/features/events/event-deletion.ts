import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import type { PostRow } from '../posts/lock-post';
import { removeAttendees } from './remove-attendees';

/** Erases what notifications quote of a post, such as its location or a moderator's reason. */
async function eraseNotificationDetails(transaction: Database, postId: string): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ details: {} })
    .where('postId', '=', postId)
    // This skips `event_withdrawn`, whose job locks the notification and then the post.
    .where('details', '<>', {})
    .execute();
}

/** True if the post has left Events, and a job has yet to notify and delete its attendees. */
async function hasPendingWithdrawal(transaction: Database, post: PostRow): Promise<boolean> {
  if (post.category === 'event') return false;
  const notifications = await transaction
    .selectFrom('notifications')
    .select('id')
    .where('postId', '=', post.id)
    .where('kind', '=', 'event_withdrawn')
    .where('dispatchedAt', 'is', null)
    .execute();
  return notifications.length > 0;
}

/** Notifies the attendees of a locked post that is being deleted, and deletes the attendances. */
export async function notifyOfDeletion(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  post: PostRow,
): Promise<void> {
  const postId = post.id;
  await eraseNotificationDetails(transaction, postId);
  if (post.attendeeCount === 0 || (await hasPendingWithdrawal(transaction, post))) return;
  const deletedTitle = post.status === 'visible' ? post.title : null;
  await removeAttendees(transaction, jobQueue, post, { kind: 'event_deleted', deletedTitle });
}
