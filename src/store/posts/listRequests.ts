import { create } from 'zustand';

import { isCancellation } from '../../api/apiError';
import { parseListKey } from './listSource';

export interface ListRequest {
  kind: 'refresh' | 'nextPage';
  /** Null while the request is in flight. */
  error: Error | null;
  controller: AbortController;
}

/** The request of each list that is in flight or has failed. A list has at most one. */
export const useListRequestStore = create<Record<string, ListRequest>>(() => ({}));

export function isListLoading(key: string): boolean {
  return useListRequestStore.getState()[key]?.error === null;
}

/** True while the first page of any list of the source `name` loads. */
export function useIsListRefreshing(name: string): boolean {
  return useListRequestStore((requests) =>
    Object.entries(requests).some(
      ([key, { kind, error }]) => kind === 'refresh' && !error && parseListKey(key).name === name,
    ),
  );
}

export function discardListRequest(key: string): void {
  const { [key]: request, ...otherRequests } = useListRequestStore.getState();
  request?.controller.abort();
  useListRequestStore.setState(otherRequests, true);
}

/** Aborts the list's previous request and runs `send`. Returns true if it succeeded. */
export async function runListRequest(
  key: string,
  kind: ListRequest['kind'],
  send: (signal: AbortSignal) => Promise<unknown>,
): Promise<boolean> {
  const request: ListRequest = { kind, error: null, controller: new AbortController() };
  useListRequestStore.getState()[key]?.controller.abort();
  useListRequestStore.setState({ [key]: request });

  const error = await send(request.controller.signal).then(
    () => null,
    (reason: Error) => reason,
  );
  if (useListRequestStore.getState()[key] !== request) return false;
  if (error === null || isCancellation(error)) discardListRequest(key);
  else useListRequestStore.setState({ [key]: { ...request, error } });
  return error === null;
}
