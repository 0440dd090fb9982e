import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../api/queryKeys';
import { savePushToken } from '../../api/services/push.service';
import type { PushPermission, PushService } from '../../platform/pushService';
import { useServices } from '../../platform/services';
import { useCommunityConfig } from '../app/useCommunityConfig';

interface PushRegistration {
  permission: PushPermission;
  /** The token that the server holds for this session; null if the device has none. */
  token: string | null;
}

async function registerDevice(
  pushService: PushService,
  previous: PushRegistration | undefined,
): Promise<PushRegistration> {
  const permission = await pushService.getPermission();
  if (permission !== 'granted') return { permission, token: null };
  // A token request fails while offline, and the previous token is still valid then.
  const token = (await pushService.register()) ?? previous?.token ?? null;
  if (token !== null && token !== previous?.token) {
    await savePushToken({ token, platform: pushService.platform });
  }
  return { permission, token };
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
  });
}

/** Keeps the device's token assigned to the signed-in member. Mount it once per session. */
export function usePushTokenSync(): void {
  const { pushService } = useServices();
  const { refetch } = usePushTokenSyncQuery();
  useEffect(() => pushService.onTokenChange(() => void refetch()), [pushService, refetch]);
}
