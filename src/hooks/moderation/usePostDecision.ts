import type { HideInput, Post, PostDecision } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { fetchMember, sendPostDecision } from '../../api/services/moderation.service';
import { fetchPost } from '../../api/services/posts.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import { trackPostAvailability, upsertPosts } from '../../store/posts';
import { useCurrentUser } from '../../store/sessionStore';
import { findLatestAction } from '../../utils/moderationActions';
import { showToast } from '../../utils/toast';
import { showErrorToast, useWrite, type WriteState } from '../common/useWrite';
import { invalidateModerationQueries, isPostActionLogged } from './useModeration';

interface PostDecisionRequest extends Omit<HideInput, 'expectedVersion'> {
  /** The post as the moderator saw it. */
  post: Post;
  decision: PostDecision;
}

/** Stores the current version of `seenPost`, and returns a message that says what changed. */
async function reloadChangedPost(seenPost: Post): Promise<string> {
  const [post, author] = await Promise.all([
    fetchPost(seenPost.id),
    fetchMember(seenPost.author.id),
  ]);
  upsertPosts([seenPost, post]);
  if (post.editedAt !== seenPost.editedAt) return i18n.t('moderation.changes.edited');
  if (post.version === seenPost.version) return i18n.t('moderation.changes.reports');
  const type = findLatestAction(author, post.id)?.type;
  const isDecision =
    type === 'hide' || type === 'auto_hide' || type === 'restore' || type === 'dismiss';
  return i18n.t(isDecision ? `moderation.changes.${type}` : 'errors.reasons.post_changed');
}

/**
 * Hides or restores a post or dismisses its reports, and shows the outcome in a toast. `onFinished`
 * is called unless the same decision can be tried again.
 */
export function usePostDecision(
  postId: string,
  onFinished?: () => void,
): WriteState<PostDecisionRequest> {
  const moderatorId = useCurrentUser().id;
  return useWrite<PostDecisionRequest, Post>({
    key: ['decision', postId],
    sendRequest({ post, decision, ...input }) {
      const request = sendPostDecision(postId, decision, {
        ...input,
        expectedVersion: post.version,
      });
      return trackModeratorRole(trackPostAvailability(postId, request));
    },
    async findResult({ post, decision }, sentAtMs) {
      const isApplied = await isPostActionLogged(post, { type: decision, moderatorId, sentAtMs });
      return isApplied ? fetchPost(postId) : null;
    },
    onSuccess(post, { post: seenPost, decision }) {
      // The store moves a post between lists only if it held the previous version.
      upsertPosts([seenPost, post]);
      onFinished?.();
      const outcome = i18n.t(`moderation.outcomes.${decision}`);
      showToast(i18n.t('moderation.outcome', { outcome, subject: post.title }));
      return invalidateModerationQueries();
    },
    async onError(error, { post: seenPost }) {
      void invalidateModerationQueries();
      if (hasErrorReason(error, 'post_changed')) {
        await reloadChangedPost(seenPost).then(showToast, () => showErrorToast(error));
        onFinished?.();
      } else if (hasErrorReason(error, 'not_found')) {
        showToast(i18n.t('moderation.outcomes.deleted'));
        onFinished?.();
      } else {
        showErrorToast(error);
      }
    },
  });
}
