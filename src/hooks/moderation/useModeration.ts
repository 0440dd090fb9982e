import type { Post } from '@quadwire/contract';
import { useEffect } from 'react';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import {
  fetchMember,
  fetchModerationPage,
  type ModerationListItems,
  type ModerationListName,
} from '../../api/services/moderation.service';
import { trackModeratorRole } from '../../store/moderatorRole';
import { requestPoll, usePollStatus } from '../../store/sync/pollStore';
import { findLatestAction, isSentAction } from '../../utils/moderationActions';
import { usePagedQuery, type PagedQuery } from '../list/usePagedQuery';

export function invalidateModerationQueries(): Promise<void> {
  // The poll brings the number of waiting posts, and drops those that a suspension hid.
  requestPoll();
  return queryClient.invalidateQueries({ queryKey: queryKeys.moderation() });
}

/** After a lost response: true if the log's latest entry for `post` is `sentAction`. */
export async function isPostActionLogged(
  post: Post,
  sentAction: Parameters<typeof isSentAction>[1],
): Promise<boolean> {
  return isSentAction(findLatestAction(await fetchMember(post.author.id), post.id), sentAction);
}

export function useModerationList<Name extends ModerationListName>(
  listName: Name,
): PagedQuery<ModerationListItems[Name]> {
  const query = usePagedQuery(queryKeys.moderation(listName), (cursor) =>
    trackModeratorRole(fetchModerationPage(listName, cursor)),
  );
  // Only an empty list reloads by itself, since a new row would move the buttons of the others.
  const hasReports = Boolean(usePollStatus('reviewCounts')?.reportedPostCount);
  const isOutdated = listName === 'reports' && hasReports && query.data?.length === 0;
  const { refetch } = query;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);
  return query;
}
