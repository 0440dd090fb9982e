import { getEventState, type Post, type PostStub } from '@quadwire/contract';

import { useSessionStore } from '../sessionStore';
import type { FeedListKey, ListKey } from './listSources';
import { mapLists, mergePosts, type PostList, type PostState } from './postState';

export function matchesFeed(key: FeedListKey, post: PostStub): boolean {
  if (key === 'home' || key === post.category) return true;
  const { eventStart, eventEnd } = post;
  return eventStart !== null && key === getEventState({ eventStart, eventEnd }, Date.now());
}

function isEligible(key: ListKey, post: Post): boolean {
  if (key === 'mine') return post.author.id === useSessionStore.getState().user?.id;
  if (post.status !== 'visible') return false;
  if (key === 'bookmarks') return post.isBookmarked;
  return key === 'search' || matchesFeed(key === 'today' ? 'event' : key, post);
}

function insertPost(list: PostList, post: Post, { posts }: PostState): PostList {
  // Only the server knows the order of these lists.
  if (['home', 'today', 'search'].includes(list.key)) return { ...list, isStale: true };

  const { postIds } = list;
  const index = postIds.findIndex(
    (postId) => list.key === 'bookmarks' || (posts[postId]?.createdAt ?? '') <= post.createdAt,
  );
  if (index !== -1) {
    return { ...list, postIds: [...postIds.slice(0, index), post.id, ...postIds.slice(index)] };
  }
  // A post that sorts after the loaded pages arrives with a later page.
  return list.nextCursor === null ? { ...list, postIds: [...postIds, post.id] } : list;
}

/**
 * Stores `post`, removes it from the lists that it has left, and inserts it into those that it has
 * entered since `previousPost`. A null `previousPost` stands for a post that did not exist.
 */
export function reconcilePost(state: PostState, post: Post, previousPost: Post | null): PostState {
  return mapLists(mergePosts(state, [post]), (list) => {
    if (!isEligible(list.key, post)) {
      return { ...list, postIds: list.postIds.filter((postId) => postId !== post.id) };
    }
    if (list.key === 'today' && previousPost?.editedAt !== post.editedAt) {
      return { ...list, isStale: true };
    }
    const wasEligible = previousPost !== null && isEligible(list.key, previousPost);
    return wasEligible || list.postIds.includes(post.id) ? list : insertPost(list, post, state);
  });
}
