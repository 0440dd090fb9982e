import type { PushTokenInput } from '@quadwire/contract';

import { apiClient } from '../client';

export async function savePushToken(input: PushTokenInput): Promise<void> {
  await apiClient.put('/me/push-token', input);
}
