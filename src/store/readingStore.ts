import type { FeedName, PostStub } from '@quadwire/contract';

import { createUserStore } from './persistedStore';

const maxOpenedPostCount = 500;

/** Every time here is the server's, in ISO 8601 UTC, so that it compares with `createdAt`. */
interface ReadingState {
  /** The newest feed time of the previous visit. Posts created after it are new. */
  lastVisitAsOf: string | null;
  /** The newest feed time so far. */
  latestAsOf: string | null;
  /** The time of each feed when the member last left its tab. */
  seenAsOfByFeed: Partial<Record<FeedName, string>>;
  /** Most recently opened first. */
  openedPostIds: string[];
}

export const useReadingStore = createUserStore<ReadingState>({
  name: 'reading',
  version: 1,
  retention: 'session',
  initialState: { lastVisitAsOf: null, latestAsOf: null, seenAsOfByFeed: {}, openedPostIds: [] },
  fromStored: (stored) => ({ ...stored, lastVisitAsOf: stored.latestAsOf }),
});

export function startVisit(): void {
  useReadingStore.setState(({ latestAsOf }) => ({ lastVisitAsOf: latestAsOf }));
}

/** On a member's first visit, only what is posted after the first feed loaded is new. */
export function recordFeedTime(asOf: string): void {
  const { lastVisitAsOf, latestAsOf } = useReadingStore.getState();
  if (latestAsOf !== null && asOf <= latestAsOf) return;
  useReadingStore.setState({ latestAsOf: asOf, lastVisitAsOf: lastVisitAsOf ?? asOf });
}

export function markFeedSeen(feed: FeedName, asOf: string): void {
  const { seenAsOfByFeed } = useReadingStore.getState();
  if (seenAsOfByFeed[feed] === asOf) return;
  useReadingStore.setState({ seenAsOfByFeed: { ...seenAsOfByFeed, [feed]: asOf } });
}

export function markPostOpened(postId: string): void {
  const { openedPostIds } = useReadingStore.getState();
  if (openedPostIds.includes(postId)) return;
  useReadingStore.setState({
    openedPostIds: [postId, ...openedPostIds].slice(0, maxOpenedPostCount),
  });
}

/** True if `post` was published since the last visit and has not been opened. */
export function isNewPost({ lastVisitAsOf, openedPostIds }: ReadingState, post: PostStub): boolean {
  return (
    lastVisitAsOf !== null && post.createdAt > lastVisitAsOf && !openedPostIds.includes(post.id)
  );
}
