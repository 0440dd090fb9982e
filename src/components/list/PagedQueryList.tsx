import type { ListRenderItem } from '@shopify/flash-list';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../api/errorMessage';
import type { PagedQuery } from '../../hooks/list/usePagedQuery';
import { Banner, ErrorState, Skeleton, ThemedRefreshControl } from '../common';
import { RecyclingList } from './RecyclingList';

const skeletonRowKeys = ['first', 'second', 'third'];

interface PagedQueryListProps<Item> {
  query: PagedQuery<Item>;
  keyExtractor: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  /** The `SkeletonBlock`s of one row. */
  SkeletonRow: () => ReactElement;
  emptyState: ReactElement;
  /** Shown above the rows, if there are any. */
  header?: ReactElement;
}

/** A `usePagedQuery` list with infinite scroll, pull to refresh, and its loading and error states. */
export function PagedQueryList<Item>({
  query,
  SkeletonRow,
  emptyState,
  header,
  ...listProps
}: PagedQueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data: items, error, hasNextPage, isFetching, isFetchNextPageError } = query;

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function retryRequest(): void {
    void (isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a refetch in flight and leave the loaded pages out of date.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  if (items === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={retryRequest} />
    ) : (
      <Skeleton>
        {skeletonRowKeys.map((key) => (
          <SkeletonRow key={key} />
        ))}
      </Skeleton>
    );
  }

  return (
    <>
      {error && !isFetching && (
        <Banner
          icon={WarningCircleIcon}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: retryRequest }}
        />
      )}
      <RecyclingList
        {...listProps}
        data={items}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        ListHeaderComponent={items.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshItems} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Skeleton>
              <SkeletonRow />
            </Skeleton>
          ) : null
        }
      />
    </>
  );
}
