import type { FeedPage, ImageSize, Page, Post, PostChanges, RecentPosts } from '@quadwire/contract';

import { apiClient, getApiUrl } from '../client';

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

export async function fetchRecentPosts(
  params: { position: string | undefined; since: string | undefined },
  signal: AbortSignal,
): Promise<RecentPosts> {
  return (await apiClient.get<RecentPosts>('/posts/recent', { params, signal })).data;
}

export async function fetchPostChanges(
  posts: Pick<Post, 'id' | 'version'>[],
  signal: AbortSignal,
): Promise<PostChanges> {
  return (await apiClient.post<PostChanges>('/posts/changes', { posts }, { signal })).data;
}

export function getImageUrl(imagePath: string, size: ImageSize): string {
  return getApiUrl(`${imagePath}?size=${size}`);
}
