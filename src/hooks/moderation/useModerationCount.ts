import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { fetchModerationSummary } from '../../api/services/moderation.service';
import { trackModeratorRole } from '../../store/moderatorRole';
import { useCurrentUser } from '../../store/sessionStore';
import { useRefetchOnScreenFocus } from '../common/useRefetchOnScreenFocus';

/** Returns the number of posts that await a moderator; 0 until loaded and for other members. */
export function useModerationCount(): number {
  const { isModerator } = useCurrentUser();
  const query = useQuery({
    queryKey: queryKeys.moderation('summary'),
    queryFn: () => trackModeratorRole(fetchModerationSummary()),
    select: (summary) => summary.reportedPostCount + summary.editedHiddenPostCount,
    enabled: isModerator,
  });
  useRefetchOnScreenFocus(query);
  return isModerator ? (query.data ?? 0) : 0;
}
