import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../common';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return <ConnectionBanner message={t('feed.offline.banner')} />;
}
