import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';
import { TodayLine } from '../../components/events/TodayLine';
import { FeedList } from '../../components/feed/FeedList';
import { NoticeBanner } from '../../components/notice/NoticeBanner';
import { refreshAgenda, useAgendaList } from '../../hooks/events/useAgendaList';

export function HomeScreen(): ReactElement {
  // Both are loaded from the start, so that the Agenda reads offline before it is ever opened.
  useAgendaList('all');
  useAgendaList('going');
  return (
    <Screen>
      <TabHeader />
      <FeedList
        feed="home"
        header={
          <>
            <NoticeBanner />
            <TodayLine />
          </>
        }
        onRefresh={refreshAgenda}
      />
    </Screen>
  );
}
