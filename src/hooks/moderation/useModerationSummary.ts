import type { ModerationSummary } from '@quadwire/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { fetchModerationSummary } from '../../api/services/moderation.service';
import { trackModeratorRole } from '../../store/moderatorRole';
import { useCurrentUser } from '../../store/sessionStore';

/** The query is disabled unless the member is a moderator. */
export function useModerationSummary(): UseQueryResult<ModerationSummary> {
  return useQuery({
    queryKey: queryKeys.moderation('summary'),
    queryFn: () => trackModeratorRole(fetchModerationSummary()),
    enabled: useCurrentUser().isModerator,
  });
}
