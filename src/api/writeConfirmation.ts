import { hasErrorReason, isCancellation, isConnectionError } from './apiError';
import { queryClient } from './queryClient';

/** A request that timed out can still commit, so a check that finds nothing is repeated. */
const maxEmptyCheckCount = 3;

interface Write<Result> {
  /** Names what is written. A write cancels the pending check of an earlier one with its key. */
  key: string[];
  sendRequest: () => Promise<Result>;
  /** Reads from the server what `sendRequest` would have returned, or null if it had no effect. */
  findResult: () => Promise<Result | null>;
  /** Receives a result that was found after `sendWrite` had rejected. */
  onLateResult: (result: Result) => void;
}

/** True if the member cancelled the request or their session ended. Neither needs a message. */
export function isInterruption(error: unknown): boolean {
  return isCancellation(error) || hasErrorReason(error, 'invalid_session');
}

function getCheckQueryKey(writeKey: string[]): string[] {
  return ['writeResult', ...writeKey];
}

/** Checks with a backoff, and pauses while offline. The end of the session cancels it. */
function scheduleChecks<Result>({ key, findResult, onLateResult }: Write<Result>): void {
  let emptyCheckCount = 0;
  queryClient
    .query({
      queryKey: getCheckQueryKey(key),
      async queryFn() {
        const result = await findResult();
        if (result === null) throw new Error(`write ${key.join('/')} has had no effect`);
        return { result };
      },
      networkMode: 'online',
      retry: (_failureCount, error) =>
        isConnectionError(error) || ++emptyCheckCount <= maxEmptyCheckCount,
      gcTime: 0,
    })
    .then(
      ({ result }) => onLateResult(result),
      // The caller has already reported the error of the request.
      () => undefined,
    );
}

/**
 * Sends a write. If its response is lost, asks the server whether it took effect, and never sends
 * it again. Without a confirmation, it rejects with the request's error and keeps checking.
 */
export async function sendWrite<Result>(write: Write<Result>): Promise<Result> {
  queryClient.removeQueries({ queryKey: getCheckQueryKey(write.key), exact: true });
  try {
    return await write.sendRequest();
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    const result = await write.findResult().catch((checkError: unknown) => {
      if (isInterruption(checkError)) throw checkError;
      return null;
    });
    if (result !== null) return result;
    scheduleChecks(write);
    throw error;
  }
}
