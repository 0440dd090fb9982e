import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';

import { isConnectionError } from '../../api/apiError';
import { queryKeys } from '../../api/queryKeys';
import { useIsOffline } from '../../store/networkStore';
import { useSessionStore } from '../../store/sessionStore';
import { updateActivity } from '../../store/sync/activityStore';
import { pollServer } from '../../store/sync/poll';
import { requestPoll } from '../../store/sync/pollStore';
import { useForegroundEffect } from '../common/useForegroundEffect';

const pollIntervalMs = 30_000;
const retryIntervalMs = 5000;

async function runPoll({ client, signal }: QueryFunctionContext): Promise<null> {
  const startMs = Date.now();
  const { changes, status } = await pollServer(signal);
  const isSuspended = Boolean(useSessionStore.getState().user?.suspension);
  if (changes === null || status.isSuspended !== isSuspended) {
    for (const queryKey of [queryKeys.currentUser, queryKeys.blocks]) {
      // At launch these load beside the poll.
      void client.invalidateQueries(
        { queryKey, predicate: ({ state }) => state.dataUpdatedAt < startMs },
        { cancelRefetch: false },
      );
    }
  }
  await updateActivity(status.unreadNotificationCount, signal);
  return null;
}

/** Polls at launch, on return, on reconnection and then at intervals. Mount it once. */
export function usePolling(): void {
  useQuery({
    queryKey: queryKeys.recentPosts,
    queryFn: runPoll,
    enabled: !useIsOffline(),
    refetchInterval: ({ state }) =>
      isConnectionError(state.error) ? retryIntervalMs : pollIntervalMs,
    refetchOnWindowFocus: false,
    notifyOnChangeProps: [],
  });
  // Unlike the query's own refetch, this replaces a poll that was in flight when the app left.
  useForegroundEffect(requestPoll);
}
