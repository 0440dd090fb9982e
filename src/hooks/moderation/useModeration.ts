import type { HideInput, Post, PostDecision } from '@quadwire/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorReason } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  fetchModerationPage,
  sendPostDecision,
  type ModerationListItems,
  type ModerationListName,
} from '../../api/services/moderation.service';
import { i18n } from '../../i18n';
import { trackModeratorRole } from '../../store/moderatorRole';
import { trackPostAvailability, upsertPosts } from '../../store/posts';
import { showToast } from '../../utils/toast';
import { usePagedQuery, type PagedQuery } from '../list/usePagedQuery';

interface PostDecisionRequest extends HideInput {
  /** The post as the moderator saw it. */
  post: Post;
  decision: PostDecision;
}

export function invalidateModerationQueries(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.moderation() });
}

export function useModerationList<Name extends ModerationListName>(
  listName: Name,
): PagedQuery<ModerationListItems[Name]> {
  return usePagedQuery(queryKeys.moderation(listName), (cursor) =>
    trackModeratorRole(fetchModerationPage(listName, cursor)),
  );
}

/** Hides or restores a post or dismisses its reports, and shows the outcome in a toast. */
export function usePostDecision(): UseMutationResult<Post, Error, PostDecisionRequest> {
  return useMutation({
    mutationFn: ({ post, decision, reason }) =>
      trackModeratorRole(
        trackPostAvailability(post.id, sendPostDecision(post.id, decision, { reason })),
      ),
    onSuccess: (post, { post: previousPost, decision }) => {
      // The store moves a post between lists only if it held the previous version.
      upsertPosts([previousPost, post]);
      // Dismissing undoes an automatic hide, so a post that stays hidden was hidden by a moderator.
      const isAlreadyHidden = decision === 'dismiss' && post.status === 'hidden';
      showToast(i18n.t(`moderation.outcomes.${isAlreadyHidden ? 'alreadyHidden' : decision}`));
    },
    onError: (error) => {
      const isDeleted = hasErrorReason(error, 'not_found');
      showToast(isDeleted ? i18n.t('moderation.outcomes.deleted') : getErrorMessage(error));
    },
    onSettled: invalidateModerationQueries,
  });
}
