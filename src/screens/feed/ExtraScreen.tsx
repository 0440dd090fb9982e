import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/common';
import { FeedList } from '../../components/feed/FeedList';

export function ExtraScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Extra')} />
      <FeedList feed="extra" />
    </Screen>
  );
}
