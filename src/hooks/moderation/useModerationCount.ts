import { usePollStore } from '../../store/sync/pollStore';

/** Returns the number of posts that await a moderator; 0 for other members. */
export function useModerationCount(): number {
  return usePollStore(({ status: { reviewCounts: counts } }) =>
    counts ? counts.reportedPostCount + counts.editedHiddenPostCount : 0,
  );
}
