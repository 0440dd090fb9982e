import type { Post, PostDecision } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { lockPost, type PostRow } from '../posts/lock-post';
import { loadPost } from '../posts/post-sql';
import { recordModerationAction } from './action-log';

interface DecisionInput {
  decision: PostDecision;
  /** With `hide`. If absent, a post that is already hidden keeps its reason. */
  reason?: string | null;
}

function isHiddenAfter(decision: PostDecision, post: PostRow): boolean {
  if (decision === 'dismiss') return post.status === 'hidden' && !post.isAutoHidden;
  return decision === 'hide';
}

/** Closes the post's open reports and sets its status. A repeated decision is not logged twice. */
export async function applyPostDecision(
  database: Database,
  moderator: Viewer,
  postId: string,
  { decision, reason }: DecisionInput,
): Promise<Post> {
  return database.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, moderator, postId);
    const isHidden = isHiddenAfter(decision, post);
    const status = isHidden ? 'hidden' : 'visible';
    const hiddenReason = isHidden ? (reason ?? post.hiddenReason) : null;
    const isAwaitingReview = post.reportCount > 0 || post.isAutoHidden || post.isEditedWhileHidden;

    if (isAwaitingReview || status !== post.status || hiddenReason !== post.hiddenReason) {
      await transaction
        .updateTable('reports')
        .set({ status: decision === 'hide' ? 'actioned' : 'dismissed' })
        .where('postId', '=', postId)
        .where('status', '=', 'open')
        .execute();
      await transaction
        .updateTable('posts')
        .set({
          status,
          hiddenReason,
          hiddenAt: isHidden ? (post.hiddenAt ?? new Date()) : null,
          isAutoHidden: false,
          isEditedWhileHidden: false,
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
    }
    return loadPost(transaction, moderator, postId);
  });
}
