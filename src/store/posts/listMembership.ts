import type { Post } from '@quadwire/contract';

import { useSessionStore } from '../sessionStore';
import type { ListSource } from './listSource';
import { mapLists, mergePosts, type PostList, type PostState } from './postState';

function isEligible(source: ListSource, post: Post): boolean {
  const context = { viewerId: useSessionStore.getState().user?.id, nowMs: Date.now() };
  const isListed = post.status === 'visible';
  return (isListed || source.includesUnlistedPosts === true) && source.includesPost(post, context);
}

function insertPost(list: PostList, post: Post, { posts }: PostState): PostList {
  const { order } = list.source;
  if (order === 'ranked') return { ...list, isStale: true };

  const { postIds } = list;
  const index = postIds.findIndex(
    (postId) => order === 'lastAdded' || order(post, posts[postId]!) < 0,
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
    const { source, postIds } = list;
    const remainingList = { ...list, postIds: postIds.filter((postId) => postId !== post.id) };
    if (!isEligible(source, post)) return remainingList;
    if (previousPost && typeof source.order === 'function' && source.order(previousPost, post)) {
      return insertPost(remainingList, post, state);
    }
    const wasEligible = previousPost !== null && isEligible(source, previousPost);
    return wasEligible || postIds.includes(post.id) ? list : insertPost(list, post, state);
  });
}
