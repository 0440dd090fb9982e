import type { CommunityConfig } from '@quadwire/contract';

import { apiClient } from '../client';

export const healthPath = '/health';

export async function fetchCommunityConfig(): Promise<CommunityConfig> {
  return (await apiClient.get<CommunityConfig>('/config', { isSessionless: true })).data;
}

export async function probeServer(): Promise<void> {
  await apiClient.get(healthPath, { isSessionless: true });
}
