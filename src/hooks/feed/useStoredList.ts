import { useEffect, useState } from 'react';

import { retainEntry } from '../../store/posts/eviction';
import { useListRequestStore } from '../../store/posts/listRequests';
import type { ListSource } from '../../store/posts/listSource';
import { usePostStore, type PostList } from '../../store/posts/postState';

/**
 * Returns the stored list of `source` without loading it. After `source` changes, the previous list
 * stays until the new one has loaded or failed, so that search does not flicker.
 */
export function useStoredList<Metadata>(
  source: ListSource<Metadata>,
): PostList<Metadata> | undefined {
  const isLoaded = usePostStore(({ lists }) => source.key in lists);
  const hasFailed = useListRequestStore((requests) => Boolean(requests[source.key]?.error));
  const [shownKey, setShownKey] = useState(source.key);
  if (shownKey !== source.key && (isLoaded || hasFailed)) setShownKey(source.key);
  useEffect(() => retainEntry(source.key), [source.key]);
  useEffect(() => retainEntry(shownKey), [shownKey]);

  const list = usePostStore(({ lists }) => lists[shownKey]) as PostList<Metadata> | undefined;
  return shownKey === source.key || list?.postIds.length ? list : undefined;
}
