import {
  MAX_CHECKED_POST_COUNT,
  type PolledChanges,
  type Post,
  type PostChanges,
} from '@quadwire/contract';

import { fetchPostChanges } from '../../api/services/feed.service';
import { reconcilePosts } from '../posts/listMembership';
import { readChangesIntoStore, usePostStore, type PostStateUpdate } from '../posts/postState';
import type { UnverifiedEntry } from '../posts/unverifiedPosts';
import { applyChangesToNewPosts, useNewPostStore } from './newPostStore';

export function createChangesUpdate(
  changes: PostChanges & Partial<PolledChanges>,
): PostStateUpdate {
  const { removedPostIds, addedPostIds } = changes;
  const engagements = new Map(changes.engagements.map((engagement) => [engagement.id, engagement]));
  const authors = new Map(changes.authors.map((author) => [author.id, author]));
  const previousPosts = usePostStore.getState().posts;

  return (state) => {
    const posts = new Map<string, Post>();
    for (const post of Object.values(state.posts)) {
      const engagement = engagements.get(post.id);
      const author = authors.get(post.author.id);
      if (engagement || author)
        posts.set(post.id, { ...post, ...engagement, author: author ?? post.author });
    }
    for (const post of changes.posts) posts.set(post.id, post);
    for (const postId of removedPostIds) posts.delete(postId);
    return reconcilePosts(state, [...posts.values()], {
      previousPosts,
      addedPostIds,
      removedPostIds,
    });
  };
}

/** Returns the version of each stored post and each announced one, by id. */
export function getKnownVersions(): Map<string, number> {
  const posts = [
    ...useNewPostStore.getState().newPosts,
    ...Object.values(usePostStore.getState().posts),
  ];
  // The older copy of a post comes last and wins, so that both are brought up to date.
  posts.sort((post, otherPost) => otherPost.version - post.version);
  return new Map(posts.map(({ id, version }) => [id, version]));
}

/** Brings the posts of `entries` up to date, whatever the poll's position. */
export async function verifyPosts(entries: UnverifiedEntry[], signal: AbortSignal): Promise<void> {
  const versions = getKnownVersions();
  const posts = entries.flatMap(({ postId: id, scope }) => {
    // No post has version 0, so one that has been restored is sent whole.
    const version = scope === 'removal' ? 0 : versions.get(id);
    return version === undefined ? [] : { id, version };
  });
  for (let offset = 0; offset < posts.length; offset += MAX_CHECKED_POST_COUNT) {
    await readChangesIntoStore(
      () => fetchPostChanges(posts.slice(offset, offset + MAX_CHECKED_POST_COUNT), signal),
      (changes) => {
        applyChangesToNewPosts(changes);
        return createChangesUpdate(changes);
      },
    );
  }
}
