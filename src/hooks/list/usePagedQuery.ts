import type { Page } from '@quadwire/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useRefetchOnScreenFocus } from '../common/useRefetchOnScreenFocus';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/**
 * Loads a list by cursor. `data` holds the items of all loaded pages. Until the first response it
 * holds `savedItems`, which replace the pages of an earlier mount.
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  savedItems?: Item[],
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    ...(savedItems && {
      initialData: { pages: [{ items: savedItems, nextCursor: null }], pageParams: [null] },
      gcTime: 0,
    }),
  });
  useRefetchOnScreenFocus(query);
  return query;
}
