import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsOffline } from '../../store/networkStore';
import { spacing, useTheme } from '../../theme';
import { Banner, ErrorState, OfflineState } from '../common';
import { ListFooter } from './ListFooter';
import { OfflineBanner } from './OfflineBanner';
import { PostListSkeleton } from './PostListSkeleton';

interface StatusProps {
  error: Error | null;
  onRetry: () => void;
}

/** Above a list that could not be brought up to date. */
export function RefreshStatus({ error, onRetry }: StatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOffline()) return <OfflineBanner />;
  return (
    error && (
      <Banner
        icon={WarningCircleIcon}
        message={t('feed.refreshFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    )
  );
}

/** Instead of a list that has not loaded. */
export function FirstPageStatus({ error, onRetry }: StatusProps): ReactElement {
  if (useIsOffline()) return <OfflineState onRetry={onRetry} />;
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <PostListSkeleton />;
}

/** Below a list that has more pages. */
export function NextPageStatus({ error, onRetry }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOffline()) return <ListFooter message={t('feed.offline.nextPage')} />;
  return error ? (
    <ListFooter
      message={t('feed.nextPageFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textTertiary}
      style={{ padding: spacing.xl }}
    />
  );
}
