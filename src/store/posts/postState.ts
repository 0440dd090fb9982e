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
  /** True if the list may lack posts. It is reloaded in place when it is next shown. */
  isStale: boolean;
  /** True if the list is from an earlier visit. It is refreshed at its top, or offers to be. */
  isOutdated?: boolean;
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

/** The reads in flight, each with the changes that the server has confirmed since it was sent. */
const pendingReads = new Set<{ request: Promise<unknown>; updates: PostStateUpdate[] }>();

/** Applies a change that the server has confirmed. `update` must be idempotent. */
export function commitMutation(update: PostStateUpdate): void {
  for (const { updates } of pendingReads) updates.push(update);
  usePostStore.setState(update);
}

/**
 * Applies a response, then replays the changes confirmed while it was in flight. It may predate
 * them, and would otherwise undo a like or restore a deleted post.
 */
async function readWithReplay<Response>(
  request: Promise<Response>,
  createUpdate: (response: Response) => PostStateUpdate,
  applyUpdate: (update: PostStateUpdate) => void,
): Promise<Response> {
  const read = { request, updates: [] };
  pendingReads.add(read);
  try {
    const response = await request;
    const updates = [createUpdate(response), ...read.updates];
    applyUpdate((state) => updates.reduce((result, update) => update(result), state));
    return response;
  } finally {
    pendingReads.delete(read);
  }
}

/** Stores the response of `sendRequest`, without undoing any change that is newer. */
export function readIntoStore<Response>(
  sendRequest: () => Promise<Response>,
  storeResponse: (state: PostState, response: Response) => PostState,
): Promise<Response> {
  return readWithReplay(
    sendRequest(),
    (response) => (state) => storeResponse(state, response),
    usePostStore.setState,
  );
}

/** Like `readIntoStore`, for changes that are reported once. Other reads in flight replay them. */
export function readChangesIntoStore<Response>(
  sendRequest: () => Promise<Response>,
  createUpdate: (response: Response) => PostStateUpdate,
): Promise<Response> {
  return readWithReplay(sendRequest(), createUpdate, commitMutation);
}

/** Resolves once the reads that are now in flight have been stored or have failed. */
export async function waitForReads(): Promise<void> {
  await Promise.allSettled([...pendingReads].map(({ request }) => request));
}

/** An unchanged post keeps its identity, so that it is neither rendered nor saved again. */
export function mergePosts(
  state: PostState,
  posts: readonly Post[],
  removedPostIds: readonly string[],
): PostState {
  const mergedPosts = { ...state.posts };
  for (const post of posts) mergedPosts[post.id] = replaceEqualDeep(state.posts[post.id], post);
  for (const postId of removedPostIds) delete mergedPosts[postId];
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
