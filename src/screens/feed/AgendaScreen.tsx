import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components/common';
import { AgendaList } from '../../components/events/AgendaList';
import { ListFilter } from '../../components/feed/ListFilter';
import { NotificationPromptRow } from '../../components/push/NotificationPromptRow';
import { preselectCategory } from '../../store/draftStore';
import type { AgendaFilter } from '../../store/posts/sources/agendaSources';
import type { RootStackScreenProps } from '../../types/navigation';

export function AgendaScreen({ navigation }: RootStackScreenProps<'Agenda'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const emptyStateActions = {
    all: {
      label: t('feed.submitPost'),
      onPress(): void {
        preselectCategory('event');
        navigation.popTo('Tabs', { screen: 'Submit' });
      },
    },
    going: { label: t('events.agenda.empty.going.action'), onPress: () => setFilter('all') },
  };
  return (
    <Screen testID="agenda">
      <StackHeader title={t('events.agenda.title')} />
      <ListFilter<AgendaFilter>
        label={t('events.agenda.filter')}
        allLabel={t('events.agenda.everything')}
        options={[{ value: 'going', label: t('events.going.label') }]}
        value={filter}
        onChange={(value = 'all') => setFilter(value)}
      />
      <AgendaList
        key={filter}
        filter={filter}
        header={filter === 'all' ? <NotificationPromptRow /> : undefined}
        emptyState={
          <EmptyState
            icon={CalendarCheckIcon}
            title={t(`events.agenda.empty.${filter}.title`)}
            description={t(`events.agenda.empty.${filter}.description`)}
            action={emptyStateActions[filter]}
          />
        }
      />
    </Screen>
  );
}
