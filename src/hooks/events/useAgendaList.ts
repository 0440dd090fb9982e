import { useEffect } from 'react';

import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import { usePostStore } from '../../store/posts/postState';
import {
  agendaSources,
  maxPrefetchedEventCount,
  type AgendaFilter,
} from '../../store/posts/sources/agendaSources';
import { shiftDay } from '../../utils/agendaDays';
import { useClock } from '../common/useClock';
import { usePostList, type PostListState } from '../feed/usePostList';

export function refreshAgenda(): void {
  void refreshList(agendaSources.all);
}

/** Keeps an agenda's list current, with enough pages to cover `dayCount` days from today. */
export function useAgendaList(
  filter: AgendaFilter,
  dayCount: number,
  canReorder?: () => boolean,
): PostListState {
  const source = agendaSources[filter];
  const { list, request } = usePostList(source, canReorder);
  const endMs = useClock((nowMs) => shiftDay(nowMs, dayCount));
  const lastStart = usePostStore(({ posts }) => posts[list?.postIds.at(-1) ?? '']?.eventStart);
  const needsNextPage =
    request === undefined &&
    list !== undefined &&
    list.postIds.length < maxPrefetchedEventCount &&
    Date.parse(lastStart ?? '') < endMs;

  useEffect(() => {
    if (needsNextPage) void loadNextPage(source.key);
  }, [needsNextPage, source, list?.nextCursor]);

  return { list, request };
}
