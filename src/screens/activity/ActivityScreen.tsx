import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow, ActivitySkeletonRow } from '../../components/activity/ActivityRow';
import { EmptyState, Screen, StackHeader } from '../../components/common';
import { PagedQueryList } from '../../components/list/PagedQueryList';
import { useActivity } from '../../hooks/activity/useActivity';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, unreadIds, supersededIds } = useActivity();
  return (
    <Screen>
      <StackHeader title={t('activity.title')} />
      <PagedQueryList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ActivityRow
            notification={item}
            isUnread={unreadIds.has(item.id)}
            isSuperseded={supersededIds.has(item.id)}
          />
        )}
        SkeletonRow={ActivitySkeletonRow}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title={t('activity.emptyTitle')}
            description={t('activity.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
