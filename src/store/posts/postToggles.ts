import type { LikeState, PostEngagement } from '@quadwire/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { ApiError, isCancellation } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { sendAttendance } from '../../api/services/attendance.service';
import { sendBookmark, sendLike } from '../../api/services/posts.service';
import { showToast } from '../../utils/toast';
import { requestPoll } from '../sync/pollStore';
import { patchPost, refreshPost } from './postActions';
import { usePostStore } from './postState';

interface PostToggle {
  /** By post id, the value that the member last chose and the server has yet to confirm. */
  usePendingValues: UseBoundStore<StoreApi<Record<string, boolean | undefined>>>;
  /** Inverts the displayed value at once, and returns the new value. */
  toggleValue: (postId: string) => boolean;
}

/** Creates an optimistic toggle that keeps one request per post in flight. The last tap wins. */
function createPostToggle(
  field: 'isLiked' | 'isBookmarked' | 'isAttending',
  sendValue: (postId: string, value: boolean) => Promise<Partial<PostEngagement>>,
): PostToggle {
  const usePendingValues: PostToggle['usePendingValues'] = create(() => ({}));

  async function synchronizeValue(postId: string, value: boolean): Promise<void> {
    const isSuperseded = (): boolean => usePendingValues.getState()[postId] === !value;
    let hasSessionEnded = false;
    try {
      patchPost(postId, await sendValue(postId, value));
    } catch (error) {
      hasSessionEnded = isCancellation(error);
      if (!hasSessionEnded && !isSuperseded()) reportFailure(postId, error);
    }
    // Sent after a failure too, since a request that timed out may have been committed.
    if (!hasSessionEnded && isSuperseded()) return synchronizeValue(postId, !value);
    usePendingValues.setState({ [postId]: undefined });
  }

  function toggleValue(postId: string): boolean {
    const pendingValue = usePendingValues.getState()[postId];
    const value = !(pendingValue ?? usePostStore.getState().posts[postId]?.[field]);
    usePendingValues.setState({ [postId]: value });
    if (pendingValue === undefined) void synchronizeValue(postId, value);
    return value;
  }

  return { usePendingValues, toggleValue };
}

function reportFailure(postId: string, error: unknown): void {
  showToast(getErrorMessage(error));
  const status = error instanceof ApiError ? error.status : undefined;
  // The post was deleted, hidden or changed. Its author can still read a hidden post.
  if (status === 404 || status === 409) void Promise.allSettled([refreshPost(postId)]);
  // The request may have been committed, in which case the poll reports it.
  if (status === undefined || status >= 500) requestPoll();
}

export const likeToggle = createPostToggle('isLiked', sendLike);
export const bookmarkToggle = createPostToggle('isBookmarked', sendBookmark);
export const attendanceToggle = createPostToggle('isAttending', sendAttendance);

/**
 * Returns what to display. The server reads `likeCount` and `isLiked` from one snapshot, so a
 * pending like counts once whether or not `confirmedState` already includes it.
 */
export function applyPendingLike(
  confirmedState: LikeState,
  isLiked = confirmedState.isLiked,
): LikeState {
  const likeCount = confirmedState.likeCount - Number(confirmedState.isLiked) + Number(isLiked);
  return { isLiked, likeCount };
}
