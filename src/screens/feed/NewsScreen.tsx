import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/common';
import { FeedList } from '../../components/feed/FeedList';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.News')} />
      <FeedList feed="news" />
    </Screen>
  );
}
