import { FEED_NAMES, type FeedName, type Post } from '@quadwire/contract';

import { createUserStore } from './persistedStore';

const maxOpenedPostCount = 500;

/** Every time here is the server's, in ISO 8601 UTC, so that it compares with `createdAt`. */
interface ReadingState {
  /** The newest feed time of the previous visit. Posts created after it are new. */
  lastVisitAsOf: string | null;
  /** The newest feed time so far. */
  latestAsOf: string | null;
  /** The time of each feed when its tab last showed it. */
  seenAsOfByFeed: Partial<Record<FeedName, string>>;
  /** Most recently opened first. */
  openedPostIds: string[];
}

/** Returns the time up to which the tab of `feed` has shown its posts. */
export function getSeenAsOf(state: ReadingState, feed: FeedName): string | null {
  return state.seenAsOfByFeed[feed] ?? state.lastVisitAsOf;
}

/** A tab that was never opened keeps the time from which it counts, and so its dot. */
function getNextVisitState(state: ReadingState): ReadingState {
  const entries = FEED_NAMES.map((feed) => [feed, getSeenAsOf(state, feed) ?? undefined]);
  return { ...state, seenAsOfByFeed: Object.fromEntries(entries), lastVisitAsOf: state.latestAsOf };
}

export const useReadingStore = createUserStore<ReadingState>({
  name: 'reading',
  version: 1,
  retention: 'session',
  initialState: { lastVisitAsOf: null, latestAsOf: null, seenAsOfByFeed: {}, openedPostIds: [] },
  fromStored: getNextVisitState,
});

export function startVisit(): void {
  useReadingStore.setState(getNextVisitState);
}

/** On a member's first visit, only what is posted after the first feed loaded is new. */
export function recordFeedTime(asOf: string): void {
  const { lastVisitAsOf, latestAsOf } = useReadingStore.getState();
  if (latestAsOf !== null && asOf <= latestAsOf) return;
  useReadingStore.setState({ latestAsOf: asOf, lastVisitAsOf: lastVisitAsOf ?? asOf });
}

export function markFeedSeen(feed: FeedName, asOf: string): void {
  const { seenAsOfByFeed } = useReadingStore.getState();
  if (asOf <= (seenAsOfByFeed[feed] ?? '')) return;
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
export function isNewPost({ lastVisitAsOf, openedPostIds }: ReadingState, post: Post): boolean {
  return (
    lastVisitAsOf !== null && post.createdAt > lastVisitAsOf && !openedPostIds.includes(post.id)
  );
}
