import type { BlockedMember, Page } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchBlockedMembers(cursor: string | null): Promise<Page<BlockedMember>> {
  return (await apiClient.get<Page<BlockedMember>>('/me/blocks', { params: { cursor } })).data;
}

export async function blockMember(userId: string): Promise<void> {
  await apiClient.put(`/me/blocks/${userId}`);
}

export async function unblockMember(userId: string): Promise<void> {
  await apiClient.delete(`/me/blocks/${userId}`);
}

export async function fetchIsMemberBlocked(
  userId: string,
  cursor: string | null = null,
): Promise<boolean> {
  const { items, nextCursor } = await fetchBlockedMembers(cursor);
  if (items.some(({ id }) => id === userId)) return true;
  return nextCursor !== null && fetchIsMemberBlocked(userId, nextCursor);
}
