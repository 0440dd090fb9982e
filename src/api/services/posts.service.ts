import type { ReportInput } from '@quadwire/contract';

import { apiClient } from '../client';

export async function deletePost(postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}

export async function reportPost(postId: string, report: ReportInput): Promise<void> {
  await apiClient.post(`/posts/${postId}/report`, report);
}
