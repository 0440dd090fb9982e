import type { CancellationInput, Post } from '@quadwire/contract';

import { fetchPost, sendCancellation } from '../../api/services/posts.service';
import { i18n } from '../../i18n';
import { trackPostAvailability, upsertPosts } from '../../store/posts';
import { showToast } from '../../utils/toast';
import { useWrite, type WriteState } from '../common/useWrite';

/** Cancels the member's own event, or undoes that if the input is null. */
export function useCancellation(
  postId: string,
  onSaved?: () => void,
): WriteState<CancellationInput | null> {
  return useWrite<CancellationInput | null, Post>({
    key: ['cancellation', postId],
    sendRequest: (cancellation) =>
      trackPostAvailability(postId, sendCancellation(postId, cancellation)),
    async findResult(cancellation) {
      const post = await fetchPost(postId);
      return post.isCancelled === (cancellation !== null) ? post : null;
    },
    onSuccess(post) {
      upsertPosts([post]);
      showToast(i18n.t(post.isCancelled ? 'cancellation.done' : 'cancellation.undone'));
      onSaved?.();
    },
  });
}
