import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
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

/**
 * Keeps an agenda's list current, with enough pages to cover the coming week. Without `canReorder`,
 * it replaces the list only while its screen has the focus, since the Agenda may be open above it.
 */
export function useAgendaList(filter: AgendaFilter, canReorder?: () => boolean): PostListState {
  const source = agendaSources[filter];
  const { isFocused } = useNavigation();
  const state = usePostList(source, canReorder ?? isFocused);
  const { list, request } = state;
  const endMs = useClock((nowMs) => shiftDay(nowMs, daysInWeek));
  const lastStart = usePostStore(({ posts }) => posts[list?.postIds.at(-1) ?? '']?.eventStart);
  const needsNextPage =
    request === undefined &&
    list !== undefined &&
    list.postIds.length < maxPrefetchedEventCount &&
    Date.parse(lastStart ?? '') < endMs;

  useEffect(() => {
    if (needsNextPage) void loadNextPage(source.key);
  }, [needsNextPage, source, list?.nextCursor]);

  return state;
}
