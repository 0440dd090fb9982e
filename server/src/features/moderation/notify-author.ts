import type { Database } from '../../infrastructure/database/connection';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import type { PostRow } from '../posts/lock-post';

const VISIBILITY_COLUMNS = ['status', 'hiddenReason', 'isAutoHidden'] as const;
type Visibility = Pick<PostRow, (typeof VISIBILITY_COLUMNS)[number]>;

/** Tells the author that the post is hidden or restored, unless `visibility` is the stored one. */
export async function notifyOfVisibility(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  storedPost: PostRow,
  visibility: Visibility,
): Promise<void> {
  if (VISIBILITY_COLUMNS.every((name) => visibility[name] === storedPost[name])) return;
  const { status, hiddenReason: reason, isAutoHidden: isAutomatic } = visibility;
  const { id: postId, authorId } = storedPost;
  await createNotification(
    transaction,
    jobQueue,
    status === 'hidden'
      ? { kind: 'post_hidden', postId, reason, isAutomatic }
      : { kind: 'post_restored', postId },
    { recipientIds: [authorId] },
  );
}
