import type { Post } from '@quadwire/contract';

import { useSessionStore } from '../sessionStore';
import { useNewPostStore } from '../sync/newPostStore';
import { getServerTimeMs, usePollStore } from '../sync/pollStore';
import type { ListSource, PostComparator } from './listSource';
import { mapLists, mergePosts, type PostList, type PostState } from './postState';

interface ReconciliationOptions {
  /** The stored posts before the change. A replayed change passes those of its first run. */
  previousPosts?: PostState['posts'];
  /** Posts that may have entered a list although no previous version of them is stored. */
  addedPostIds?: readonly string[];
  removedPostIds?: readonly string[];
}

export function isEligible(source: ListSource, post: Post): boolean {
  const context = { viewerId: useSessionStore.getState().user?.id, nowMs: getServerTimeMs() };
  const isBlocked = usePollStore.getState().blockedMemberIds.includes(post.author.id);
  const isListed = post.status === 'visible' && !isBlocked;
  return (isListed || source.includesUnlistedPosts === true) && source.includesPost(post, context);
}

/** True if `post` is newer than `list`, and the poll has announced it or is yet to. */
export function isAnnounced({ source, asOf }: PostList, post: Post): boolean {
  const isOwnPost = post.author.id === useSessionStore.getState().user?.id;
  if (source.announcesPost === undefined || asOf === null || isOwnPost) return false;
  const newPost = useNewPostStore.getState().newPosts.find(({ id }) => id === post.id);
  if (newPost) return newPost.arrivedAt >= asOf;
  return post.createdAt > asOf && post.createdAt > (usePollStore.getState().asOf ?? '');
}

/** Sorts `posts` into `list`. Those that follow its last post arrive with a later page. */
function sortIntoList(
  list: PostList,
  posts: Post[],
  comparePosts: PostComparator,
  lastPost: Post | undefined,
): PostList {
  const isComplete = list.nextCursor === null;
  const sortedPosts = posts
    .filter((post) => isComplete || (lastPost && comparePosts(post, lastPost) <= 0))
    .sort(comparePosts);
  // Without that last post, the cursor would skip whatever later enters before it.
  const isCursorValid = sortedPosts.some((post) => lastPost && comparePosts(post, lastPost) === 0);
  return {
    ...list,
    postIds: sortedPosts.map(({ id }) => id),
    nextCursor: isComplete || isCursorValid ? list.nextCursor : '',
  };
}

/** Stores `posts`, and moves each into the lists that it belongs to and out of the others. */
export function reconcilePosts(
  state: PostState,
  posts: readonly Post[],
  options: ReconciliationOptions = {},
): PostState {
  const { previousPosts = state.posts, addedPostIds = [], removedPostIds = [] } = options;
  const mergedState = mergePosts(state, posts, removedPostIds);

  return mapLists(mergedState, (list) => {
    const { source } = list;
    const heldIds = new Set(list.postIds);
    const missingPosts: Post[] = [];
    for (const postId of removedPostIds) heldIds.delete(postId);
    for (const post of posts) {
      if (!isEligible(source, post)) heldIds.delete(post.id);
      else if (!heldIds.has(post.id) && !isAnnounced(list, post)) missingPosts.push(post);
    }

    if (typeof source.order === 'function') {
      const heldPosts = [...heldIds].flatMap((postId) => mergedState.posts[postId] ?? []);
      const lastPost = state.posts[list.postIds.at(-1) ?? ''];
      return sortIntoList(list, [...heldPosts, ...missingPosts], source.order, lastPost);
    }
    // In the server's order, a post that was eligible all along is simply on a later page.
    const enteringIds = missingPosts
      .map(({ id }) => id)
      .filter((postId) => {
        const previousPost = previousPosts[postId];
        if (previousPost && !isEligible(source, previousPost)) return true;
        return addedPostIds.includes(postId) && (!previousPost || source.order === 'lastAdded');
      });
    return source.order === 'lastAdded'
      ? { ...list, postIds: [...enteringIds, ...heldIds] }
      : { ...list, postIds: [...heldIds], isStale: list.isStale || enteringIds.length > 0 };
  });
}

/** Applies the current time and blocks to every list. */
export function reconcileStoredPosts(state: PostState): PostState {
  return reconcilePosts(state, Object.values(state.posts));
}
