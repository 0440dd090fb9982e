import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { queryClient } from '../../api/queryClient';
import { isInterruption, sendWrite } from '../../api/writeConfirmation';
import { blockSecondTap } from '../../store/doubleTapStore';
import { getServerTimeMs } from '../../store/sync/pollStore';
import { showToast } from '../../utils/toast';

interface WriteOptions<Input, Result> {
  /** Names what is written, such as `['decision', postId]`. One write per key is in flight. */
  key: string[];
  sendRequest: (input: Input) => Promise<Result>;
  /**
   * After a lost response: reads the result from the server, or null if the write had no effect.
   * `sentAtMs` is a server time that precedes the request.
   */
  findResult?: (input: Input, sentAtMs: number) => Promise<Result | null>;
  /** Also called after `onError` if a later check finds the result, and after an unmount. */
  onSuccess: (result: Result, input: Input) => unknown;
  /** Defaults to a toast. Not called if the session has ended. */
  onError?: (error: Error, input: Input) => unknown;
}

export interface WriteState<Input = void> {
  /** Ignored while a write with this key is in flight. Never rejects. */
  startWrite: (input: Input) => Promise<void>;
  isPending: boolean;
  /** Rises with each write that is confirmed, at once or by a later check. */
  successCount: number;
  /** The input of the latest write. */
  input: Input | undefined;
  error: Error | null;
  /** The response was lost, and the write may still turn out to have succeeded. */
  isUnconfirmed: boolean;
  clearError: () => void;
}

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error));
}

/** A mutation that a double tap sends once, and that finds out its result after a lost response. */
export function useWrite<Input = void, Result = void>({
  key,
  sendRequest,
  findResult,
  onSuccess,
  onError = showErrorToast,
}: WriteOptions<Input, Result>): WriteState<Input> {
  const [successCount, setSuccessCount] = useState(0);

  function handleSuccess(result: Result, input: Input): unknown {
    setSuccessCount((count) => count + 1);
    return onSuccess(result, input);
  }

  const { mutateAsync, reset, isPending, variables, error } = useMutation({
    mutationKey: key,
    mutationFn(input: Input): Promise<Result> {
      if (findResult === undefined) return sendRequest(input);
      const sentAtMs = getServerTimeMs();
      return sendWrite({
        key,
        sendRequest: () => sendRequest(input),
        findResult: () => findResult(input, sentAtMs),
        onLateResult(result) {
          reset();
          handleSuccess(result, input);
        },
      });
    },
    onSuccess: handleSuccess,
    onError: (writeError, input) => isInterruption(writeError) || onError(writeError, input),
  });

  /** Unlike `isPending`, this is current before the next render, as for two taps in one frame. */
  function isInFlight(): boolean {
    return queryClient.isMutating({ mutationKey: key, exact: true }) > 0;
  }

  async function startWrite(input: Input): Promise<void> {
    if (isInFlight()) return;
    blockSecondTap();
    await Promise.allSettled([mutateAsync(input)]);
  }

  return {
    startWrite,
    isPending,
    successCount,
    input: variables,
    error,
    isUnconfirmed: isConnectionError(error),
    clearError() {
      if (!isInFlight()) reset();
    },
  };
}
