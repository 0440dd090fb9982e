import type { FeedPage, Page, Post, PostStub, RecentPosts } from '@quadwire/contract';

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

export async function fetchRecentPosts(since: string): Promise<PostStub[]> {
  return (await apiClient.get<RecentPosts>('/posts/recent', { params: { since } })).data.items;
}
