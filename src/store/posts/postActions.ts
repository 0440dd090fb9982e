import type { Author, Post } from '@quadwire/contract';
import { useEffect } from 'react';

import { hasErrorReason } from '../../api/apiError';
import { fetchPost } from '../../api/services/posts.service';
import { retainEntry } from './eviction';
import { refreshList } from './listLoading';
import { reconcilePost } from './listMembership';
import {
  commitMutation,
  mapLists,
  mergePosts,
  readIntoStore,
  usePostStore,
  type PostState,
} from './postState';
import { feedSources } from './sources/feedSources';

/**
 * Returns the post as the server last confirmed it, and keeps it in the store while the caller is
 * mounted. `useLike` adds a like that is in flight.
 */
export function usePost(postId: string): Post | undefined {
  useEffect(() => retainEntry(postId), [postId]);
  return usePostStore((state) => state.posts[postId]);
}

function upsertPost(state: PostState, post: Post): PostState {
  return reconcilePost(state, post, state.posts[post.id] ?? post);
}

/** Stores `posts`. One that differs from its stored version enters and leaves the right lists. */
export function upsertPosts(posts: readonly Post[]): void {
  commitMutation((state) => posts.reduce(upsertPost, state));
}

export function patchPost(postId: string, changes: Partial<Post>): void {
  commitMutation((state) => {
    const post = state.posts[postId];
    return post ? upsertPost(state, { ...post, ...changes }) : state;
  });
}

export function addPublishedPost(post: Post): void {
  commitMutation((state) => reconcilePost(state, post, null));
  void refreshList(feedSources.home);
}

function removeMatchingPosts(isMatch: (post: Post) => boolean): void {
  commitMutation((state) => {
    const posts = Object.fromEntries(
      Object.entries(state.posts).filter(([, post]) => !isMatch(post)),
    );
    return mapLists({ ...state, posts }, (list) => ({
      ...list,
      postIds: list.postIds.filter((postId) => postId in posts),
    }));
  });
}

export function removePost(postId: string): void {
  removeMatchingPosts((post) => post.id === postId);
}

export function removeAuthorPosts(authorId: string): void {
  removeMatchingPosts((post) => post.author.id === authorId);
}

export function updateAuthor(author: Author): void {
  commitMutation((state) => {
    const posts = Object.values(state.posts).filter((post) => post.author.id === author.id);
    return mergePosts(
      state,
      posts.map((post) => ({ ...post, author })),
    );
  });
}

/** Has every list reload when it is next shown. */
export function invalidatePostLists(): void {
  commitMutation((state) => mapLists(state, (list) => ({ ...list, isStale: true })));
}

/** Passes a request about one post through. On a `not_found` error, removes it from the store. */
export async function trackPostAvailability<Result>(
  postId: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorReason(error, 'not_found')) removePost(postId);
    throw error;
  }
}

export async function refreshPost(postId: string): Promise<void> {
  await trackPostAvailability(
    postId,
    readIntoStore(() => fetchPost(postId), upsertPost),
  );
}
