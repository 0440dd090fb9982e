import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAgenda } from '../../hooks/events/useAgenda';
import { useAgendaList } from '../../hooks/events/useAgendaList';
import { useSelectedDay } from '../../hooks/events/useSelectedDay';
import { refreshList } from '../../store/posts/listLoading';
import { agendaSources, type AgendaFilter } from '../../store/posts/sources/agendaSources';
import { listAgendaItems, type AgendaItem } from '../../utils/agendaItems';
import { ThemedRefreshControl } from '../common';
import { ListFooter } from '../feed/ListFooter';
import { FirstPageStatus, NextPageStatus, RefreshStatus } from '../feed/PostListStatus';
import { RecyclingList } from '../list/RecyclingList';
import { AgendaDayHeading } from './AgendaDayHeading';
import { AgendaEventRow } from './AgendaEventRow';
import { ContinuingEventsRow } from './ContinuingEventsRow';
import { DayStrip } from './DayStrip';

interface AgendaListProps {
  filter: AgendaFilter;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** The day strip above the events by day, with the list's loading, error and offline states. */
export function AgendaList({ filter, header, emptyState }: AgendaListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [expandedDays, setExpandedDays] = useState<number[]>([]);
  const isAtTop = useCallback(() => (listRef.current?.getFirstVisibleIndex() ?? 0) <= 0, []);
  const { list, request, refreshError, retryRequest, requestNextPage } = useAgendaList(
    filter,
    isAtTop,
  );
  const agenda = useAgenda(filter);
  const items = useMemo(
    () => listAgendaItems(agenda?.days ?? [], expandedDays),
    [agenda, expandedDays],
  );
  const { selectedDayMs, jumpToDay, handleScroll } = useSelectedDay(listRef, items);
  const source = agendaSources[filter];

  function refreshEvents(): void {
    setIsRefreshing(true);
    void refreshList(source).then(() => setIsRefreshing(false));
  }

  if (list === undefined || agenda === undefined) {
    return <FirstPageStatus error={refreshError} onRetry={retryRequest} />;
  }

  function renderItem({ item }: { item: AgendaItem }): ReactElement {
    const { dayMs } = item;
    if (item.type === 'heading') return <AgendaDayHeading dayMs={dayMs} />;
    if (item.type === 'event') return <AgendaEventRow event={item.event} dayMs={dayMs} />;
    const otherDays = expandedDays.filter((otherDayMs) => otherDayMs !== dayMs);
    return (
      <ContinuingEventsRow
        events={item.events}
        isToday={dayMs === agenda?.todayMs}
        isExpanded={item.isExpanded}
        onToggle={() => setExpandedDays(item.isExpanded ? otherDays : [...otherDays, dayMs])}
      />
    );
  }

  const isComplete = list.nextCursor === null;
  return (
    <>
      <DayStrip
        agenda={agenda}
        selectedDayMs={selectedDayMs ?? agenda.todayMs}
        onSelectDay={jumpToDay}
        onEndReached={requestNextPage}
      />
      <RefreshStatus error={refreshError} onRetry={retryRequest} />
      <RecyclingList
        ref={listRef}
        testID={`post-list-${source.name}`}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListEmptyComponent={isComplete ? emptyState : null}
        ListFooterComponent={
          isComplete ? (
            items.length > 0 ? (
              <ListFooter message={t(`events.agenda.end.${filter}`)} />
            ) : null
          ) : (
            <NextPageStatus error={request?.error ?? null} onRetry={retryRequest} />
          )
        }
        onEndReached={requestNextPage}
        onEndReachedThreshold={2}
        onScroll={handleScroll}
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshEvents} />
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      />
    </>
  );
}
