import type { PollStatus } from '@quadwire/contract';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { createUserStore } from '../persistedStore';

/** What the last poll reported, apart from posts. */
interface PollState {
  position: string | undefined;
  asOf: string | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  blockedMemberIds: string[];
  /** Empty before the first poll. */
  status: Partial<PollStatus>;
}

export const usePollStore = createUserStore<PollState>({
  name: 'poll',
  version: 1,
  retention: 'session',
  initialState: {
    position: undefined,
    asOf: null,
    clockOffsetMs: 0,
    blockedMemberIds: [],
    status: {},
  },
});

export function usePollStatus<Name extends keyof PollStatus>(
  name: Name,
): PollStatus[Name] | undefined {
  return usePollStore(({ status }) => status[name]);
}

/** Polls now. A poll in flight is cancelled, since its response may predate the caller's write. */
export function requestPoll(): void {
  const filter = { queryKey: queryKeys.recentPosts };
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
}

/** Shows the result of a confirmed write at once, and polls for the server's value. */
export function patchPollStatus(changes: Partial<PollStatus>): void {
  usePollStore.setState(({ status }) => ({ status: { ...status, ...changes } }));
  requestPoll();
}

export function getServerTimeMs(): number {
  return Date.now() + usePollStore.getState().clockOffsetMs;
}
