import type { LikeState, Post } from '@quadwire/contract';

import { useIsOffline } from '../../store/networkStore';
import { applyPendingLike, bookmarkToggle, likeToggle } from '../../store/posts/postToggles';

interface ToggleControl {
  isDisabled: boolean;
  /** Returns the new value. */
  toggleValue: () => boolean;
}

function useIsReadOnly(post: Post): boolean {
  return useIsOffline() || post.status === 'hidden';
}

export function useLike(post: Post): LikeState & ToggleControl {
  const pendingValue = likeToggle.usePendingValues((values) => values[post.id]);
  return {
    ...applyPendingLike(post, pendingValue),
    isDisabled: useIsReadOnly(post),
    toggleValue: () => likeToggle.toggleValue(post.id),
  };
}

export function useBookmark(post: Post): Pick<Post, 'isBookmarked'> & ToggleControl {
  const pendingValue = bookmarkToggle.usePendingValues((values) => values[post.id]);
  return {
    isBookmarked: pendingValue ?? post.isBookmarked,
    isDisabled: useIsReadOnly(post),
    toggleValue: () => bookmarkToggle.toggleValue(post.id),
  };
}
