import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { isConnectionError, isGatewayError } from '../api/apiError';
import { getApiUrl } from '../api/client';
import { healthPath, probeServer } from '../api/services/community.service';

const offlineProbeIntervalMs = 3000;

/**
 * Offline means that the API does not respond. netinfo can be wrong, behind a VPN for example, so
 * its reports and failed requests only trigger a probe, and any API response proves the opposite.
 */
export const useNetworkStore = create(() => ({
  isOffline: false,
  /** While offline: a proxy responded to the probe, so the phone's own network works. */
  isServerDown: false,
}));

let responseCount = 0;
let isProbing = false;

export function useIsOffline(): boolean {
  return useNetworkStore((state) => state.isOffline);
}

function setIsOffline(isOffline: boolean, isServerDown = false): void {
  const state = { isOffline, isServerDown };
  if (!shallow(useNetworkStore.getState(), state)) useNetworkStore.setState(state);
}

export function recordApiResponse(): void {
  responseCount += 1;
  setIsOffline(false);
}

/** Probes the server, and goes offline if no request gets a response in that time. */
export async function checkConnection(): Promise<void> {
  if (isProbing) return;
  isProbing = true;
  const initialResponseCount = responseCount;
  const probeError = await probeServer().catch((error: unknown) => error);
  isProbing = false;
  if (!isConnectionError(probeError)) return;
  // The other response may predate the loss of the connection, so a second probe decides.
  if (responseCount !== initialResponseCount) return checkConnection();
  setIsOffline(true, isGatewayError(probeError));
}

/** Keeps the store current until the returned function is called. */
export function startNetworkMonitor(onReconnect: () => void): () => void {
  // Without this, netinfo on iOS probes a third party's address.
  configure({ reachabilityUrl: getApiUrl(healthPath), reachabilityTest: async () => true });
  const removeNetInfoListener = addEventListener(({ isConnected, isInternetReachable }) => {
    const isReportedOffline = isConnected === false || isInternetReachable === false;
    if (isReportedOffline !== useNetworkStore.getState().isOffline) void checkConnection();
  });

  let probeTimer: ReturnType<typeof setInterval> | undefined;
  function scheduleProbes(): void {
    clearInterval(probeTimer);
    if (!useNetworkStore.getState().isOffline) return;
    probeTimer = setInterval(() => void checkConnection(), offlineProbeIntervalMs);
  }
  // The store outlives the monitor when Android recreates the activity.
  scheduleProbes();

  const removeStoreListener = useNetworkStore.subscribe(({ isOffline }) => {
    onlineManager.setOnline(!isOffline);
    scheduleProbes();
    if (!isOffline) onReconnect();
  });

  return () => {
    removeNetInfoListener();
    removeStoreListener();
    clearInterval(probeTimer);
  };
}
