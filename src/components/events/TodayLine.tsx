import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAgenda } from '../../hooks/events/useAgenda';
import { usePostStore } from '../../store/posts/postState';
import { agendaSources } from '../../store/posts/sources/agendaSources';
import { feedSources } from '../../store/posts/sources/feedSources';
import { summarizeToday } from '../../utils/agendaSummary';
import { AgendaLine } from './AgendaLine';

/**
 * Home's line, if something is on today. Once Home has been shown without it, it waits for a refresh
 * or for the reader to leave, since it would push the rows down.
 */
export function TodayLine(): ReactElement | null {
  const isFocused = useIsFocused();
  const agenda = useAgenda('all');
  const summary = agenda && summarizeToday(agenda);
  const refreshKey = usePostStore(({ lists }) =>
    [feedSources.home, agendaSources.all].map(({ key }) => lists[key]?.asOf).join(),
  );
  const [hiddenRefreshKey, setHiddenRefreshKey] = useState<string | null>(null);
  const isHidden = summary === null || (isFocused && hiddenRefreshKey === refreshKey);
  const nextHiddenRefreshKey = isHidden ? refreshKey : null;
  if (hiddenRefreshKey !== nextHiddenRefreshKey) setHiddenRefreshKey(nextHiddenRefreshKey);
  return isHidden ? null : <AgendaLine summary={summary} />;
}
