import { create } from 'zustand';

import { isCancellation } from '../../api/apiError';
import { getListName } from './listSource';

export interface ListRequest {
  kind: 'refresh' | 'reload' | 'nextPage';
  isPending: boolean;
  /** It remains during a retry, so that its message does not come and go. */
  error: Error | null;
  controller: AbortController;
}

/** The request of each list that is in flight or has failed. A list has at most one. */
export const useListRequestStore = create<Record<string, ListRequest>>(() => ({}));

export function isListLoading(key: string): boolean {
  return useListRequestStore.getState()[key]?.isPending === true;
}

/** True while the first page of any list of the source `name` loads. */
export function useIsListRefreshing(name: string): boolean {
  return useListRequestStore((requests) =>
    Object.entries(requests).some(
      ([key, { kind, isPending }]) => kind === 'refresh' && isPending && getListName(key) === name,
    ),
  );
}

/** Shows a retry that the member asked for as loading. */
export function clearListError(key: string): void {
  const request = useListRequestStore.getState()[key];
  if (request?.isPending) useListRequestStore.setState({ [key]: { ...request, error: null } });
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
  const previousRequest = useListRequestStore.getState()[key];
  previousRequest?.controller.abort();
  const request: ListRequest = {
    kind,
    isPending: true,
    error: previousRequest?.kind === kind ? previousRequest.error : null,
    controller: new AbortController(),
  };
  useListRequestStore.setState({ [key]: request });

  const error = await send(request.controller.signal).then(
    () => null,
    (reason: Error) => reason,
  );
  if (useListRequestStore.getState()[key]?.controller !== request.controller) return false;
  if (error === null || isCancellation(error)) discardListRequest(key);
  else useListRequestStore.setState({ [key]: { ...request, isPending: false, error } });
  return error === null;
}
