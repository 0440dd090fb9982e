import type { LikeState, Post } from '@quadwire/contract';

import { i18n } from '../../i18n';
import { useIsOffline } from '../../store/networkStore';
import { applyPendingLike, bookmarkToggle, likeToggle } from '../../store/posts/postToggles';

export interface ToggleControl {
  /** Why the control is disabled, or null. */
  disabledReason: string | null;
  /** Returns the new value. */
  toggleValue: () => boolean;
}

export function useDisabledReason(post: Post): string | null {
  const isOffline = useIsOffline();
  if (post.status === 'hidden') return i18n.t('feed.disabledReasons.hidden');
  return isOffline ? i18n.t('feed.disabledReasons.offline') : null;
}

export function useLike(post: Post): LikeState & ToggleControl {
  const pendingValue = likeToggle.usePendingValues((values) => values[post.id]);
  return {
    ...applyPendingLike(post, pendingValue),
    disabledReason: useDisabledReason(post),
    toggleValue: () => likeToggle.toggleValue(post.id),
  };
}

export function useBookmark(post: Post): Pick<Post, 'isBookmarked'> & ToggleControl {
  const pendingValue = bookmarkToggle.usePendingValues((values) => values[post.id]);
  return {
    isBookmarked: pendingValue ?? post.isBookmarked,
    disabledReason: useDisabledReason(post),
    toggleValue: () => bookmarkToggle.toggleValue(post.id),
  };
}
