import type { Notification, Page } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchNotifications(
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Page<Notification>> {
  return (await apiClient.get('/me/notifications', { params: { cursor }, signal })).data;
}

/** Marks `newestId` and all older notifications as read. */
export async function markNotificationsRead(newestId: string): Promise<void> {
  await apiClient.put('/me/notifications/read', { newestId });
}
