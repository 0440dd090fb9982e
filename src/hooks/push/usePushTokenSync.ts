import type { PushChannel } from '@quadwire/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { queryKeys } from '../../api/queryKeys';
import { savePushToken } from '../../api/services/push.service';
import type { PushPermission, PushService } from '../../platform/pushService';
import { useServices } from '../../platform/services';
import { useCommunityConfig } from '../app/useCommunityConfig';

const retryIntervalMs = 60_000;

interface PushRegistration {
  permission: PushPermission;
  blockedChannels: PushChannel[];
  /** The token that the server holds for this session; null if the device has none. */
  token: string | null;
  /** The zone in which the server writes this device's event times. */
  timeZone: string | null;
}

export function getChannelPermission(
  { permission, blockedChannels }: PushRegistration,
  channel: PushChannel,
): PushPermission {
  return blockedChannels.includes(channel) ? 'denied' : permission;
}

async function registerDevice(
  pushService: PushService,
  previous: PushRegistration | undefined,
): Promise<PushRegistration> {
  const blockedChannels = await pushService.listBlockedChannels();
  const permission = await pushService.getPermission();
  const { timeZone } = getCalendars()[0];
  // A token request fails while offline, and the previous token is still valid then.
  const token =
    permission === 'granted' ? ((await pushService.register()) ?? previous?.token ?? null) : null;
  if (token !== null && (token !== previous?.token || timeZone !== previous.timeZone)) {
    await savePushToken({ token, platform: pushService.platform, timeZone });
  }
  return { permission, blockedChannels, token, timeZone };
}

/**
 * Reads the permission and sends a new token, without a prompt. The query is removed with the
 * session and runs again on foreground and reconnect, so it notices a revoked permission.
 */
export function usePushTokenSyncQuery(): UseQueryResult<PushRegistration> {
  const { pushService } = useServices();
  const { data: config } = useCommunityConfig();
  return useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: ({ client, queryKey }) => registerDevice(pushService, client.getQueryData(queryKey)),
    enabled: config?.isPushEnabled === true,
    refetchInterval: ({ state }) => state.status === 'error' && retryIntervalMs,
  });
}

/** Keeps the device's token assigned to the signed-in member. Mount it once per session. */
export function usePushTokenSync(): void {
  const { pushService } = useServices();
  const { refetch } = usePushTokenSyncQuery();
  useEffect(() => pushService.onTokenChange(() => void refetch()), [pushService, refetch]);
}
