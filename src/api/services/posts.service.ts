import type { CancellationInput, LikeState, Post, ReportInput } from '@quadwire/contract';

import { apiClient } from '../client';

export async function fetchPost(postId: string): Promise<Post> {
  return (await apiClient.get<Post>(`/posts/${encodeURIComponent(postId)}`)).data;
}

export async function sendLike(postId: string, isLiked: boolean): Promise<LikeState> {
  const method = isLiked ? 'PUT' : 'DELETE';
  return (await apiClient<LikeState>(`/posts/${postId}/like`, { method })).data;
}

export async function sendBookmark(
  postId: string,
  isBookmarked: boolean,
): Promise<Pick<Post, 'isBookmarked'>> {
  await apiClient(`/posts/${postId}/bookmark`, { method: isBookmarked ? 'PUT' : 'DELETE' });
  return { isBookmarked };
}

/** A null `cancellation` undoes it. */
export async function sendCancellation(
  postId: string,
  cancellation: CancellationInput | null,
): Promise<Post> {
  const request = cancellation ? { method: 'PUT', data: cancellation } : { method: 'DELETE' };
  return (await apiClient<Post>(`/posts/${postId}/cancellation`, request)).data;
}

export async function deletePost(postId: string): Promise<void> {
  await apiClient.delete(`/posts/${postId}`);
}

export async function reportPost(postId: string, report: ReportInput): Promise<void> {
  await apiClient.post(`/posts/${postId}/report`, report);
}
