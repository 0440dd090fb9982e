import { AUTO_HIDE_REPORT_COUNT, type ReportInput } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { consumeDailyLimit } from '../../infrastructure/rate-limits/daily-limits';
import type { Services } from '../../infrastructure/services';
import { createNotification } from '../notifications/create-notification';
import { lockPost, type PostRow } from '../posts/lock-post';
import { recordModerationAction } from './action-log';
import { notifyOfVisibility } from './notify-author';
import { enqueueReviewMails } from './review-mail';

async function autoHidePost(
  transaction: Database,
  jobQueue: Services['jobQueue'],
  post: PostRow,
): Promise<void> {
  const postId = post.id;
  const visibility = { status: 'hidden', hiddenReason: null, isAutoHidden: true } as const;
  await transaction
    .updateTable('posts')
    .set({ ...visibility, hiddenAt: new Date() })
    .where('id', '=', postId)
    .execute();
  await recordModerationAction(transaction, { type: 'auto_hide', postId, memberId: post.authorId });
  await notifyOfVisibility(transaction, jobQueue, post, visibility);
}

/** Stores a report with a copy of the post's text, and hides the post at the threshold. */
export async function reportPost(
  { config, database, jobQueue }: Services,
  viewer: Viewer,
  postId: string,
  { reason, note }: ReportInput,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, viewer, postId);
    if (post.authorId === viewer.id) {
      throw new ApiError('own_post', `user ${viewer.id} is the author of post ${postId}`);
    }
    await transaction
      .insertInto('reports')
      .values({
        postId,
        reporterId: viewer.id,
        reason,
        note,
        reportedTitle: post.title,
        reportedBody: post.body,
        reportedEventLocation: post.eventLocation,
      })
      .onConflict((conflict) => conflict.columns(['reporterId', 'postId']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('already_reported', `user ${viewer.id} has reported post ${postId}`),
      );
    await consumeDailyLimit(transaction, config, viewer, 'reports');

    const isFirstReport = post.reportCount === 0;
    const shouldHide = post.status === 'visible' && post.reportCount + 1 >= AUTO_HIDE_REPORT_COUNT;
    if (shouldHide) await autoHidePost(transaction, jobQueue, post);
    if (isFirstReport)
      await createNotification(transaction, jobQueue, { kind: 'report_received', postId });
    if (isFirstReport || shouldHide) await enqueueReviewMails(transaction, jobQueue);
  });
}
