import { randomUUID } from 'node:crypto';

import type { NoticeInput } from '@quadwire/contract';
import { sql, type Selectable } from 'kysely';

import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Database, Tables } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { recordModerationAction } from '../moderation/action-log';
import { createNotification } from '../notifications/create-notification';
import { lockPost } from '../posts/lock-post';
import { assertPostVersion } from '../posts/post-version';

type CurrentNotice = Selectable<Tables['campusNotice']> & { authorId: string };

/** Serializes moderators' changes. The lock is advisory, since there may be no row to lock. */
async function lockCurrentNotice(transaction: Database): Promise<CurrentNotice | undefined> {
  await acquireAdvisoryLock(transaction, 'campus-notice');
  return transaction
    .selectFrom('campusNotice')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('campusNotice')
    .select('authorId')
    .where('expiresAt', '>', sql<Date>`now()`)
    .executeTakeFirst();
}

/**
 * Replaces the notice. Repeating it for the current post sets a new expiry, and keeps members'
 * dismissals and the limit of one notification.
 */
export function publishNotice(
  { database, jobQueue }: Services,
  moderator: Viewer,
  { postId, durationHours, shouldNotify = false, expectedVersion }: NoticeInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, moderator, postId);
    assertPostVersion(post, expectedVersion);
    if (post.status !== 'visible') {
      throw new ApiError('post_changed', `postId must name a visible post, got hidden ${postId}`);
    }
    const currentNotice = await lockCurrentNotice(transaction);
    const { id, isAnnounced } =
      currentNotice?.postId === post.id ? currentNotice : { id: randomUUID(), isAnnounced: false };
    const columns = {
      id,
      postId,
      expiresAt: sql<Date>`now() + make_interval(hours => ${durationHours})`,
      isAnnounced: isAnnounced || shouldNotify,
    };
    await transaction
      .insertInto('campusNotice')
      .values(columns)
      .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(columns))
      .execute();
    const shouldAnnounce = shouldNotify && !isAnnounced;
    await recordModerationAction(transaction, {
      type: shouldAnnounce ? 'announce_notice' : 'publish_notice',
      moderatorId: moderator.id,
      memberId: post.authorId,
      postId,
    });
    if (shouldAnnounce) {
      await createNotification(transaction, jobQueue, { kind: 'campus_notice', postId });
    }
  });
}

/** Does nothing if there is no notice, or if `postId` is given and the notice is another post. */
export function removeNotice(
  database: Database,
  moderatorId: string,
  postId?: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const notice = await lockCurrentNotice(transaction);
    if (!notice || (postId && postId.toLowerCase() !== notice.postId)) return;
    // Logged first: it locks the users, which account deletion locks before the notice.
    await recordModerationAction(transaction, {
      type: 'remove_notice',
      moderatorId,
      memberId: notice.authorId,
      postId: notice.postId,
    });
    await transaction.deleteFrom('campusNotice').execute();
  });
}
