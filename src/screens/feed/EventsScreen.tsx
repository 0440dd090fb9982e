import { EVENT_STATES, type EventState } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/common';
import { WeekLine } from '../../components/events/WeekLine';
import { FeedList } from '../../components/feed/FeedList';
import { ListFilter } from '../../components/feed/ListFilter';
import { refreshAgenda, useAgendaList } from '../../hooks/events/useAgendaList';
import { showTabBar } from '../../hooks/feed/useTabBarVisibility';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const [eventState, setEventState] = useState<EventState>();
  useAgendaList('all');

  function selectEventState(selectedState: EventState | undefined): void {
    setEventState(selectedState);
    showTabBar();
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Events')} />
      <ListFilter
        label={t('feed.eventFilter')}
        options={EVENT_STATES.map((value) => ({ value, label: t(`feed.eventStates.${value}`) }))}
        value={eventState}
        onChange={selectEventState}
      />
      <FeedList feed="event" listKey={eventState} onRefresh={refreshAgenda} header={<WeekLine />} />
    </Screen>
  );
}
