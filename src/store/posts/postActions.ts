import type { Author, Post, PostEngagement } from '@quadwire/contract';
import { useEffect } from 'react';

import { hasErrorReason } from '../../api/apiError';
import { fetchPost } from '../../api/services/posts.service';
import { requestPoll, usePollStore } from '../sync/pollStore';
import { retainEntry } from './eviction';
import { refreshList } from './listLoading';
import { reconcilePosts, reconcileStoredPosts } from './listMembership';
import { commitMutation, readIntoStore, usePostStore, type PostState } from './postState';
import { feedSources } from './sources/feedSources';
import { markUnverified } from './unverifiedPosts';

/**
 * Returns the post as the server last confirmed it, and keeps it in the store while the caller is
 * mounted. `useLike` adds a like that is in flight.
 */
export function usePost(postId: string): Post | undefined {
  useEffect(() => retainEntry(postId), [postId]);
  return usePostStore((state) => state.posts[postId]);
}

function commitPosts(
  selectPosts: (storedPosts: PostState['posts']) => Post[],
  addedPostIds: string[] = [],
): void {
  const previousPosts = usePostStore.getState().posts;
  commitMutation((state) =>
    reconcilePosts(state, selectPosts(state.posts), { previousPosts, addedPostIds }),
  );
}

/** Stores `posts` in turn. One that differs from its stored version moves to the right lists. */
export function upsertPosts(posts: readonly Post[]): void {
  markUnverified(posts.map(({ id }) => id));
  for (const post of posts) commitPosts(() => [post]);
}

export function patchPost(postId: string, changes: Partial<PostEngagement>): void {
  markUnverified([postId], 'engagement');
  commitPosts(({ [postId]: post }) => (post ? [{ ...post, ...changes }] : []));
}

export function addPublishedPost(post: Post): void {
  markUnverified([post.id]);
  commitPosts(() => [post], [post.id]);
  void refreshList(feedSources.home);
}

export function removePost(postId: string): void {
  markUnverified([postId], 'removal');
  commitMutation((state) => reconcilePosts(state, [], { removedPostIds: [postId] }));
}

/** Applies a confirmed block at once. After an unblock, `requestPoll` returns the posts. */
export function removeAuthorPosts(authorId: string): void {
  usePollStore.setState((state) => ({ blockedMemberIds: [...state.blockedMemberIds, authorId] }));
  commitMutation(reconcileStoredPosts);
  requestPoll();
}

export function updateAuthor(author: Pick<Author, 'id'> & Partial<Author>): void {
  const selectPosts = (posts: PostState['posts']): Post[] =>
    Object.values(posts)
      .filter((post) => post.author.id === author.id)
      .map((post) => ({ ...post, author: { ...post.author, ...author } }));
  markUnverified(selectPosts(usePostStore.getState().posts).map(({ id }) => id));
  commitPosts(selectPosts);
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
    readIntoStore(
      () => fetchPost(postId),
      (state, post) => reconcilePosts(state, [post]),
    ),
  );
}
