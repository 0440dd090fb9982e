import { useEffect } from 'react';

import { mapLists, usePostStore } from '../../store/posts/postState';
import { recordFeedTime, startVisit } from '../../store/readingStore';
import { getServerTimeMs, usePollStore } from '../../store/sync/pollStore';
import { useForegroundEffect } from '../common/useForegroundEffect';

/** A shorter time in the background continues the visit and keeps its dots. */
const visitTimeoutMs = 10 * 60 * 1000;

function markListsOutdated(): void {
  usePostStore.setState((state) => mapLists(state, (list) => ({ ...list, isOutdated: true })));
}

/** Starts a visit after an absence, and records the feed time from which the next one counts. */
export function useVisits(): void {
  useEffect(() => {
    const { asOf } = usePollStore.getState();
    if (asOf && getServerTimeMs() - Date.parse(asOf) >= visitTimeoutMs) markListsOutdated();
    return usePostStore.subscribe(({ lists }) => {
      for (const list of Object.values(lists)) {
        if (list.asOf && list.source.announcesPost) recordFeedTime(list.asOf);
      }
    });
  }, []);

  useForegroundEffect((backgroundDurationMs) => {
    if (backgroundDurationMs < visitTimeoutMs) return;
    startVisit();
    markListsOutdated();
  });
}
