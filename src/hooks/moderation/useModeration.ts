import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  fetchModerationPage,
  type ModerationListItems,
  type ModerationListName,
} from '../../api/services/moderation.service';
import { trackModeratorRole } from '../../store/moderatorRole';
import { usePagedQuery, type PagedQuery } from '../list/usePagedQuery';

export function invalidateModerationQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.moderation() });
}

export function useModerationList<Name extends ModerationListName>(
  listName: Name,
): PagedQuery<ModerationListItems[Name]> {
  return usePagedQuery(queryKeys.moderation(listName), (cursor) =>
    trackModeratorRole(fetchModerationPage(listName, cursor)),
  );
}
