import type { NoticeAudience, NoticeInput } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchNoticeAudience(postId: string): Promise<NoticeAudience> {
  return (await apiClient.get(`/moderation/posts/${postId}/notice-audience`)).data;
}

export async function publishNotice(input: NoticeInput): Promise<void> {
  await apiClient.put('/moderation/notice', input);
}

export async function removeNotice(postId: string): Promise<void> {
  await apiClient.delete('/moderation/notice', { params: { postId } });
}
