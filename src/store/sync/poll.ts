import { MAX_COMMIT_DELAY_SECONDS, type RecentPosts } from '@quadwire/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { subSeconds } from 'date-fns/subSeconds';

import { fetchRecentPosts } from '../../api/services/feed.service';
import { evictUnusedPosts } from '../posts/eviction';
import { reconcileStoredPosts } from '../posts/listMembership';
import {
  mapLists,
  readChangesIntoStore,
  usePostStore,
  waitForReads,
  type PostStateUpdate,
} from '../posts/postState';
import {
  listUnverifiedEntries,
  markUnverified,
  markVerified,
  type UnverifiedEntry,
} from '../posts/unverifiedPosts';
import { getSeenAsOf, useReadingStore } from '../readingStore';
import { applyChangesToActivity } from './activityStore';
import { addNewPosts, applyChangesToNewPosts, updateNewPosts } from './newPostStore';
import { usePollStore } from './pollStore';
import { createChangesUpdate, getKnownVersions, verifyPosts } from './postChanges';

// docs/sync.md explains the poll.

/** At launch the first pages load beside the poll. They are not loaded again. */
const concurrentLoadSeconds = 1;

function sendPoll(signal: AbortSignal): Promise<RecentPosts> {
  const { position, asOf } = usePollStore.getState();
  const lastAsOf = asOf ?? useReadingStore.getState().lastVisitAsOf;
  const since = lastAsOf ? subSeconds(lastAsOf, MAX_COMMIT_DELAY_SECONDS).toISOString() : undefined;
  return fetchRecentPosts({ position, since }, signal);
}

/** Stores all of `response` but its position and posts, and returns the update of the posts. */
function storeResponse(response: RecentPosts): PostStateUpdate {
  const state = usePollStore.getState();
  const { asOf, changes, status, blockedMemberIds = state.blockedMemberIds } = response;
  addNewPosts(response, state.asOf);
  applyChangesToActivity(changes);
  const clockOffsetMs = Date.parse(asOf) - Date.now();
  usePollStore.setState(
    replaceEqualDeep(state, { ...state, asOf, clockOffsetMs, blockedMemberIds, status }),
  );
  if (changes === null) return reconcileStoredPosts;
  applyChangesToNewPosts(changes);
  const applyChanges = createChangesUpdate(changes);
  return (postState) => reconcileStoredPosts(applyChanges(postState));
}

/** After unknown changes any post may differ, and a list read before `minAsOf` may lack some. */
function invalidateStore(minAsOf: string): void {
  markUnverified([...getKnownVersions().keys()]);
  usePostStore.setState((state) =>
    mapLists(state, (list) => ({ ...list, isStale: list.isStale || (list.asOf ?? '') < minAsOf })),
  );
}

function isReported({ postId, scope }: UnverifiedEntry, changes: RecentPosts['changes']): boolean {
  const { posts = [], engagements = [] } = changes ?? {};
  return [...posts, ...(scope === 'engagement' ? engagements : [])].some(({ id }) => id === postId);
}

function removeSeenPosts(): void {
  const readingState = useReadingStore.getState();
  updateNewPosts((newPosts) =>
    newPosts.filter(({ arrivedAt, category }) =>
      (['home', category] as const).some(
        (feed) => arrivedAt >= (getSeenAsOf(readingState, feed) ?? ''),
      ),
    ),
  );
}

/** Brings every stored post up to date. A call that fails or is aborted loses no change. */
export async function pollServer(signal: AbortSignal): Promise<RecentPosts> {
  const initialBlockedIds = usePollStore.getState().blockedMemberIds;
  let unverifiedEntries = listUnverifiedEntries();

  const response = await readChangesIntoStore(() => sendPoll(signal), storeResponse);
  const { asOf, changes, position } = response;
  if (changes === null) {
    // A read in flight may predate the new position, so its posts must be verified too.
    await waitForReads();
    if (signal.aborted) return response;
    const hasSameBlocks = usePollStore.getState().blockedMemberIds === initialBlockedIds;
    invalidateStore(subSeconds(asOf, hasSameBlocks ? concurrentLoadSeconds : 0).toISOString());
    unverifiedEntries = listUnverifiedEntries();
  }
  usePollStore.setState({ position });

  const unreportedEntries = unverifiedEntries.filter((entry) => !isReported(entry, changes));
  await verifyPosts(unreportedEntries, signal);
  markVerified(unverifiedEntries);
  removeSeenPosts();
  evictUnusedPosts();
  return response;
}
