import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCampusTimeZone } from '../../store/communityConfig';
import { usePostStore } from '../../store/posts/postState';
import { agendaSources, type AgendaFilter } from '../../store/posts/sources/agendaSources';
import { buildAgenda, type Agenda } from '../../utils/agendaDays';
import { isEventPost } from '../../utils/eventDays';
import { useClock } from '../common/useClock';

/** Groups the stored list by day as the clock advances. Undefined until `useAgendaList` loads it. */
export function useAgenda(filter: AgendaFilter): Agenda | undefined {
  const { key } = agendaSources[filter];
  const campusTimeZone = useCampusTimeZone();
  // An event is still on at the very millisecond of its end.
  const nowMs = useClock((timeMs) => startOfMinute(timeMs).getTime() + 1);
  const hasNextPage = usePostStore(({ lists }) => lists[key]?.nextCursor !== null);
  const events = usePostStore(
    useShallow(({ lists, posts }) =>
      lists[key]?.postIds.map((postId) => posts[postId]).filter(isEventPost),
    ),
  );
  return useMemo(
    () => events && buildAgenda(events, { nowMs, campusTimeZone, hasNextPage }),
    [events, nowMs, campusTimeZone, hasNextPage],
  );
}
