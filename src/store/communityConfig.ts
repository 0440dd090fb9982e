import type { CommunityConfig } from '@quadwire/contract';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { fetchCommunityConfig } from '../api/services/community.service';
import { readStoredValue, writeStoredValue } from './storedValue';

// Stored on the device, so that sharing, the rules and the privacy notice work offline.
const storageKey = 'quadwire:communityConfig';
const storageVersion = 1;

export async function refreshCommunityConfig(): Promise<CommunityConfig> {
  const config = await fetchCommunityConfig();
  void writeStoredValue(storageKey, storageVersion, config);
  return config;
}

/** Seeds the query with the stored config. It counts as stale, so it is still fetched at launch. */
export async function restoreCommunityConfig(): Promise<void> {
  const config = await readStoredValue<CommunityConfig>(storageKey, storageVersion);
  if (config !== null) queryClient.setQueryData(queryKeys.config, config, { updatedAt: 0 });
}
