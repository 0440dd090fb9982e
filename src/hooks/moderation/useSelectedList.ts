import { useState } from 'react';

import type { ModerationListName } from '../../api/services/moderation.service';
import { usePollStatus } from '../../store/sync/pollStore';
import { useModerationSummary } from './useModerationSummary';

/** The queue's selected list. It starts as the one that holds waiting posts. */
export function useSelectedList(): [ModerationListName, (listName: ModerationListName) => void] {
  const [selectedName, setSelectedName] = useState<ModerationListName | null>(null);
  const polledCounts = usePollStatus('reviewCounts');
  // The last poll can predate the report whose notification opened the queue.
  const { data: summary, isFetchedAfterMount } = useModerationSummary();
  const counts = (isFetchedAfterMount && summary) || polledCounts;
  const initialName =
    counts?.editedHiddenPostCount && !counts.reportedPostCount ? 'hidden' : 'reports';
  if (selectedName === null && isFetchedAfterMount) setSelectedName(initialName);
  return [selectedName ?? initialName, setSelectedName];
}
