import { POST_CATEGORIES, type Post } from '@quadwire/contract';

import type { PostList, PostState } from './postState';

const maxSavedListLength = 100;
/** Half of Android's 6 MB for all of AsyncStorage. The rest is for the draft and SQLite itself. */
const maxSavedBytes = 3_000_000;

const byteCountCache = new WeakMap<Post, number>();

function countBytes(post: Post): number {
  const byteCount =
    byteCountCache.get(post) ?? new TextEncoder().encode(JSON.stringify(post)).length;
  byteCountCache.set(post, byteCount);
  return byteCount;
}

/** Takes one post from each list in turn, so that every list keeps its top within the budget. */
function selectSavedPosts(lists: PostList[], posts: PostState['posts']): PostState['posts'] {
  const savedPosts: PostState['posts'] = {};
  let byteCount = 0;
  for (let index = 0; index < maxSavedListLength; index += 1) {
    for (const { postIds } of lists) {
      const post = posts[postIds[index] ?? ''];
      if (post === undefined || post.id in savedPosts) continue;
      byteCount += countBytes(post);
      if (byteCount > maxSavedBytes) return savedPosts;
      savedPosts[post.id] = post;
    }
  }
  return savedPosts;
}

/** Cuts `list` before its first post that is not in `posts`. The cut has no cursor of its own. */
function truncateList(list: PostList, posts: PostState['posts']): PostList {
  const length = list.postIds.findIndex(
    (postId, index) => index === maxSavedListLength || !(postId in posts),
  );
  return length === -1 ? list : { ...list, postIds: list.postIds.slice(0, length), nextCursor: '' };
}

function createBoundedState(lists: PostList[], availablePosts: PostState['posts']): PostState {
  const posts = selectSavedPosts(lists, availablePosts);
  const listEntries = lists.map((list) => [list.key, truncateList(list, posts)]);
  return { posts, lists: Object.fromEntries(listEntries) };
}

/** Returns the part of the state that is kept on the device. */
export function selectSavedState({ lists, posts }: PostState): PostState {
  const { search, ...savedLists } = lists;
  return createBoundedState(Object.values(savedLists), posts);
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/** Checks the fields that rendering dereferences. It runs on every saved post at launch. */
function isPost(value: Partial<Post> | null): value is Post {
  return (
    [value?.id, value?.title, value?.body, value?.author?.displayName].every(
      (field) => typeof field === 'string',
    ) &&
    POST_CATEGORIES.some((category) => category === value?.category) &&
    isTimestamp(value?.createdAt) &&
    [value?.eventStart, value?.eventEnd].every((field) => field === null || isTimestamp(field))
  );
}

function isPostList(value: Partial<PostList> | null): value is PostList {
  return (
    Array.isArray(value?.postIds) &&
    [value.key, value.path, ...value.postIds].every((field) => typeof field === 'string')
  );
}

function parseRow(json: string | null): object | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** Rebuilds the state from stored rows, each a post or a list. Corrupt rows are left out. */
export function parseSavedState(rows: readonly (string | null)[]): PostState {
  const values = rows.map(parseRow);
  return createBoundedState(
    values.filter(isPostList).map((list) => ({ ...list, isStale: true })),
    Object.fromEntries(values.filter(isPost).map((post) => [post.id, post])),
  );
}
