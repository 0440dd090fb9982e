import type { HideInput, Post, PostDecision } from '@quadwire/contract';

import { ApiError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import type { Services } from '../../infrastructure/services';
import { lockPost, type PostRow } from '../posts/lock-post';
import { loadPost } from '../posts/post-sql';
import { assertPostVersion } from '../posts/post-version';
import { recordModerationAction } from './action-log';
import { closeReports } from './close-reports';
import { notifyOfVisibility } from './notify-author';

/**
 * Throws `post_changed` if the post has open reports that the moderator did not see, or if those
 * of a visible post were closed. A decision that leaves a post hidden raises its version instead.
 */
function assertReportCount({ id, status, reportCount }: PostRow, expectedCount?: number): void {
  if (expectedCount === undefined || expectedCount === reportCount) return;
  if (status === 'hidden' && reportCount < expectedCount) return;
  const message = `expectedReportCount is ${expectedCount}, but post ${id} has ${reportCount} open`;
  throw new ApiError('post_changed', message);
}

function isHiddenAfter(decision: PostDecision, post: PostRow): boolean {
  if (decision === 'dismiss') return post.status === 'hidden' && !post.isAutoHidden;
  return decision === 'hide';
}

/**
 * Closes the post's open reports and sets its status. A repeated decision is not logged twice.
 * Without `reason`, a post that is already hidden keeps its reason.
 */
export async function applyPostDecision(
  { database, jobQueue }: Services,
  moderator: Viewer,
  postId: string,
  decision: PostDecision,
  { reason, expectedVersion, expectedReportCount }: HideInput,
): Promise<Post> {
  return database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, moderator, postId);
    assertPostVersion(post, expectedVersion);
    assertReportCount(post, expectedReportCount);
    const isHidden = isHiddenAfter(decision, post);
    const status = isHidden ? 'hidden' : 'visible';
    const hiddenReason = isHidden ? (reason ?? post.hiddenReason) : null;
    const isAwaitingReview = post.reportCount > 0 || post.isAutoHidden || post.isEditedWhileHidden;

    if (isAwaitingReview || status !== post.status || hiddenReason !== post.hiddenReason) {
      const visibility = { status, hiddenReason, isAutoHidden: false } as const;
      await closeReports(transaction, [postId], decision);
      await transaction
        .updateTable('posts')
        .set({
          ...visibility,
          hiddenAt: isHidden ? (post.hiddenAt ?? new Date()) : null,
          isEditedWhileHidden: false,
          ...(isHidden && post.status === 'hidden' && { version: post.version + 1 }),
        })
        .where('id', '=', postId)
        .execute();
      await recordModerationAction(transaction, {
        type: decision,
        moderatorId: moderator.id,
        memberId: post.authorId,
        postId,
        detail: reason,
      });
      await notifyOfVisibility(transaction, jobQueue, post, visibility);
    }
    return loadPost(transaction, moderator, postId);
  });
}
