import type { ModerationItem, Post } from '@quadwire/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { fetchModerationItem } from '../../api/services/moderation.service';
import { trackModeratorRole } from '../../store/moderatorRole';
import { useCurrentUser } from '../../store/sessionStore';
import { canModerate } from '../../utils/moderationActions';

/** Returns `post` with its reports if it awaits the member's review, else null. */
export function usePendingReview(post: Post): ModerationItem | null {
  const isEnabled = canModerate(useCurrentUser());
  const { data: item } = useQuery({
    queryKey: [...queryKeys.moderation('post', post.id), post.version, post.isReportedByViewer],
    queryFn: () => trackModeratorRole(fetchModerationItem(post.id)),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  if (!isEnabled || item?.post.id !== post.id) return null;
  // A decision names the version on the screen, which `item.post` may be newer than.
  return item.isReported || item.isEditedWhileHidden ? { ...item, post } : null;
}
