import type { FeedPage, LikeState, Page, Post, PostStub, RecentPosts } from '@quadwire/contract';

import { apiClient } from '../client';

export interface ListEndpoint {
  path: string;
  params?: Record<string, string | undefined>;
}

/** A page of any post list. The contract guarantees `asOf` for the four feeds only. */
export type PostPage = Page<Post> & Partial<Pick<FeedPage, 'asOf'>>;

/** An empty `cursor` selects the first page. */
export async function fetchPostPage(
  endpoint: ListEndpoint,
  cursor: string,
  signal: AbortSignal,
): Promise<PostPage> {
  const params = { ...endpoint.params, cursor: cursor || undefined };
  return (await apiClient.get<PostPage>(endpoint.path, { params, signal })).data;
}

export async function fetchPost(postId: string): Promise<Post> {
  return (await apiClient.get<Post>(`/posts/${encodeURIComponent(postId)}`)).data;
}

export async function fetchRecentPosts(since: string): Promise<PostStub[]> {
  return (await apiClient.get<RecentPosts>('/posts/recent', { params: { since } })).data.items;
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
