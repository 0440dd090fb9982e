import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import type { Content } from '../notifications/kinds/kind-definition';
import { deleteAttendances } from '../posts/delete-attendances';
import type { PostRow } from '../posts/lock-post';
import { isCurrentEvent } from './event-summary';

async function hasOtherAttendee(transaction: Database, post: PostRow): Promise<boolean> {
  const ownAttendances = await transaction
    .selectFrom('attendances')
    .select('postId')
    .where('postId', '=', post.id)
    .where('userId', '=', post.authorId)
    .execute();
  return post.attendeeCount > ownAttendances.length;
}

/**
 * Deletes the attendances of a locked event. If it has not ended, the attendees get `content`, and
 * the notification's job deletes the attendances once it has read them.
 */
export async function removeAttendees(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  post: PostRow,
  content: Content<'event_withdrawn' | 'event_deleted'>,
): Promise<void> {
  const shouldNotify = isCurrentEvent(post) && (await hasOtherAttendee(transaction, post));
  await (shouldNotify
    ? createNotification(transaction, jobQueue, { ...content, postId: post.id })
    : deleteAttendances(transaction, post.id));
}
