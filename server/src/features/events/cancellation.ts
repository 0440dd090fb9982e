import type { CancellationInput, NotificationKind } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import type { PostRow } from '../posts/lock-post';
import { isCurrentEvent, summarizeEvent } from './event-summary';
import { deleteUnseenNotifications, getThrottledStartTime } from './throttle-notifications';

const STATUS_KINDS: NotificationKind[] = ['event_cancelled', 'event_restored'];

/** Makes Activity, and a push that is still to be sent, quote the current cancellation's `note`. */
async function replaceNotifiedNote(
  transaction: Database,
  { id, cancelledAt }: PostRow,
  note: string | null,
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({ details: { note } })
    .where('postId', '=', id)
    .where('kind', '=', 'event_cancelled')
    .where('createdAt', '>=', cancelledAt)
    .execute();
}

/**
 * Cancels a locked event of any author, or undoes that if `cancellation` is null, and tells those
 * going. A repeated call, or one that changes only the note, tells nobody.
 */
export async function setCancellation(
  transaction: Database,
  { jobQueue }: Services,
  storedPost: PostRow,
  cancellation: CancellationInput | null,
): Promise<void> {
  const postId = storedPost.id;
  const isCancelled = cancellation !== null;
  const note = cancellation?.note ?? null;
  const isStatusChanged = isCancelled !== (storedPost.cancelledAt !== null);
  if (!isStatusChanged && note === storedPost.cancellationNote) return;
  await transaction
    .updateTable('posts')
    .set({
      cancelledAt: isCancelled ? sql`coalesce(cancelled_at, now())` : null,
      cancellationNote: note,
      isEditedWhileHidden: storedPost.status === 'hidden',
    })
    .where('id', '=', postId)
    .execute();
  if (!isStatusChanged) return replaceNotifiedNote(transaction, storedPost, note);
  if (storedPost.attendeeCount === 0 || !isCurrentEvent(storedPost)) return;

  await deleteUnseenNotifications(transaction, storedPost, STATUS_KINDS);
  await createNotification(
    transaction,
    jobQueue,
    isCancelled
      ? { kind: 'event_cancelled', postId, note }
      : { kind: 'event_restored', postId, event: summarizeEvent(storedPost)! },
    { startTime: await getThrottledStartTime(transaction, postId, STATUS_KINDS) },
  );
}
