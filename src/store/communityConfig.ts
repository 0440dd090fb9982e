import type { CommunityConfig } from '@quadwire/contract';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { fetchCommunityConfig } from '../api/services/community.service';
import { createDeviceStore } from './persistedStore';

/** Stored on the device, so that sharing, the rules and the privacy notice work offline. */
const useSavedConfigStore = createDeviceStore<CommunityConfig | null>({
  name: 'communityConfig',
  version: 1,
  initialState: null,
});

/** Null if the community has set none. Cheaper than `useCommunityConfig`, so that rows can call it. */
export function useCampusTimeZone(): string | null {
  return useSavedConfigStore((config) => config?.timeZone ?? null);
}

export async function refreshCommunityConfig(): Promise<CommunityConfig> {
  const config = await fetchCommunityConfig();
  useSavedConfigStore.setState(config, true);
  return config;
}

/** Seeds the query with the stored config. It counts as stale, so it is still fetched at launch. */
export async function restoreCommunityConfig(): Promise<void> {
  const config = await useSavedConfigStore.load();
  if (config !== null) queryClient.setQueryData(queryKeys.config, config, { updatedAt: 0 });
}
