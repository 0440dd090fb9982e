import type { Post } from '@quadwire/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { ListSource } from './listSource';

export interface PostList<Metadata = unknown> {
  source: ListSource<Metadata>;
  postIds: string[];
  /** Null at the end of the list. An empty cursor continues from the first page. */
  nextCursor: string | null;
  /** Server time at which the order was computed. */
  asOf: string | null;
  /** Incremented each time that a refresh replaces `postIds`. */
  revision: number;
  /** True if the list should be reloaded when it is next shown. */
  isStale: boolean;
  /** The result of the source's `reduceMetadata`. It is not saved. */
  metadata?: Metadata;
}

/** What the server has confirmed: each post once, and each list as ids of stored posts. */
export interface PostState {
  posts: Record<string, Post>;
  lists: Record<string, PostList>;
}

export type PostStateUpdate = (state: PostState) => PostState;

export const usePostStore = create<PostState>(() => ({ posts: {}, lists: {} }));

/** For each read in flight, the mutations confirmed since it was sent. */
const mutationLogs = new Set<PostStateUpdate[]>();

/** Applies a mutation that the server has confirmed. `update` must be idempotent. */
export function commitMutation(update: PostStateUpdate): void {
  for (const mutationLog of mutationLogs) mutationLog.push(update);
  usePostStore.setState(update);
}

/**
 * Stores the response of `sendRequest`, then replays the mutations confirmed while it was in
 * flight. The response may predate them, and would otherwise undo a like or revive a deleted post.
 */
export async function readIntoStore<Response>(
  sendRequest: () => Promise<Response>,
  storeResponse: (state: PostState, response: Response) => PostState,
): Promise<Response> {
  const mutationLog: PostStateUpdate[] = [];
  mutationLogs.add(mutationLog);
  try {
    const response = await sendRequest();
    usePostStore.setState((state) =>
      mutationLog.reduce((result, update) => update(result), storeResponse(state, response)),
    );
    return response;
  } finally {
    mutationLogs.delete(mutationLog);
  }
}

/** An unchanged post keeps its identity, so that it is neither rendered nor saved again. */
export function mergePosts(state: PostState, posts: readonly Post[]): PostState {
  const mergedPosts = { ...state.posts };
  for (const post of posts) mergedPosts[post.id] = replaceEqualDeep(state.posts[post.id], post);
  return { ...state, posts: mergedPosts };
}

export function mergeLists(state: PostState, lists: readonly PostList[]): PostState {
  const mergedLists = { ...state.lists };
  for (const list of lists) {
    const { key } = list.source;
    mergedLists[key] = replaceEqualDeep(state.lists[key], list);
  }
  return { ...state, lists: mergedLists };
}

export function mapLists(state: PostState, mapList: (list: PostList) => PostList): PostState {
  return mergeLists(state, Object.values(state.lists).map(mapList));
}

export function getList(key: string): PostList | undefined {
  return usePostStore.getState().lists[key];
}
