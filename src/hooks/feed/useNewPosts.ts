import type { FeedName, PostStub } from '@quadwire/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { fetchRecentPosts } from '../../api/services/feed.service';
import { useIsOffline } from '../../store/networkStore';
import { usePostStore } from '../../store/posts/postState';
import { matchesFeed, type FeedListKey } from '../../store/posts/sources/feedSources';
import { isNewPost, useReadingStore } from '../../store/readingStore';

const pollIntervalMs = 30_000;

/** Fetches the posts that are newer than the last visit or than any list in use. */
async function fetchNewPostStubs(): Promise<PostStub[]> {
  const lists = Object.values(usePostStore.getState().lists).filter((list) => !list.isStale);
  const [since] = [useReadingStore.getState().lastVisitAsOf, ...lists.map((list) => list.asOf)]
    .filter((asOf) => asOf !== null)
    .sort();
  return since === undefined ? [] : fetchRecentPosts(since);
}

const newPostsQuery = queryOptions({ queryKey: queryKeys.recentPosts, queryFn: fetchNewPostStubs });

/** Polls while the app is online and in the foreground. Mount it once. */
export function useNewPostPolling(): void {
  const hasFeedTime = useReadingStore((state) => state.lastVisitAsOf !== null);
  const isOffline = useIsOffline();
  useQuery({
    ...newPostsQuery,
    enabled: hasFeedTime && !isOffline,
    refetchInterval: pollIntervalMs,
    notifyOnChangeProps: [],
  });
}

function filterStubs(stubs: PostStub[], key: FeedListKey): PostStub[] {
  return stubs.filter((stub) => matchesFeed(key, stub, Date.now()));
}

function usePostStubs(key: FeedListKey | undefined): PostStub[] {
  const { data: stubs = [] } = useQuery({ ...newPostsQuery, enabled: false });
  return key === undefined ? [] : filterStubs(stubs, key);
}

/** Returns the ids of the posts that a refresh would add to the list. */
export function useUnloadedPostIds(key: FeedListKey): string[] {
  const list = usePostStore((state) => state.lists[key]);
  const stubs = usePostStubs(key);
  if (!list?.asOf || list.isStale) return [];
  const { asOf, postIds } = list;
  return stubs
    .filter(({ id, createdAt }) => createdAt > asOf && !postIds.includes(id))
    .map(({ id }) => id);
}

/** True if `feed` holds a new post that was not there when the member last left its tab. */
export function useHasNewPosts(feed: FeedName | undefined): boolean {
  const stubs = usePostStubs(feed);
  return useReadingStore((state) => {
    const seenAsOf = (feed && state.seenAsOfByFeed[feed]) ?? '';
    return stubs.some((stub) => stub.createdAt > seenAsOf && isNewPost(state, stub));
  });
}
