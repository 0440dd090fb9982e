import { POST_CATEGORIES, type Post } from '@quadwire/contract';

import { defaultSavedLength } from './listSource';
import type { PostList, PostState } from './postState';
import { findSavedSource } from './sources/savedSources';

type ListRow = Pick<PostList, 'postIds' | 'nextCursor' | 'asOf'> & { key: string };

/** Half of Android's 6 MB for all of AsyncStorage. The rest is for the draft and SQLite itself. */
const maxSavedBytes = 3_000_000;

/** What the posts saved by 1.0.0 lack. Version 0 makes the first poll replace them. */
const addedPostFields: Partial<Post> = {
  version: 0,
  attendeeCount: 0,
  isAutoHidden: false,
  isAttending: false,
  isCancelled: false,
  cancellationNote: null,
  isAllDay: false,
  sourceUrl: null,
};

const byteCountCache = new WeakMap<Post, number>();

function countBytes(post: Post): number {
  const byteCount =
    byteCountCache.get(post) ?? new TextEncoder().encode(JSON.stringify(post)).length;
  byteCountCache.set(post, byteCount);
  return byteCount;
}

function getMaxLength({ source }: PostList): number {
  return source.maxSavedLength ?? defaultSavedLength;
}

/** Takes one post from each list in turn, so that every list keeps its top within the budget. */
function selectSavedPosts(lists: PostList[], posts: PostState['posts']): PostState['posts'] {
  const savedPosts: PostState['posts'] = {};
  let byteCount = 0;
  const idLists = lists.map((list) => list.postIds.slice(0, getMaxLength(list)));
  const depth = Math.max(...idLists.map(({ length }) => length));
  for (let index = 0; index < depth; index += 1) {
    for (const postIds of idLists) {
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
    (postId, index) => index === getMaxLength(list) || !(postId in posts),
  );
  return length === -1 ? list : { ...list, postIds: list.postIds.slice(0, length), nextCursor: '' };
}

function createBoundedState(lists: PostList[], availablePosts: PostState['posts']): PostState {
  const posts = selectSavedPosts(lists, availablePosts);
  const listEntries = lists.map((list) => [list.source.key, truncateList(list, posts)]);
  return { posts, lists: Object.fromEntries(listEntries) };
}

export function listSavedLists({ lists }: PostState): PostList[] {
  return Object.values(lists).filter(({ source }) => findSavedSource(source.key));
}

/** Returns the part of the state that is kept on the device. */
export function selectSavedState(state: PostState): PostState {
  return createBoundedState(listSavedLists(state), state.posts);
}

export function createListRow({ source, postIds, nextCursor, asOf }: PostList): ListRow {
  return { key: source.key, postIds, nextCursor, asOf };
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

function isListRow(value: Partial<ListRow> | null): value is ListRow {
  return (
    Array.isArray(value?.postIds) &&
    [value.key, ...value.postIds].every((field) => typeof field === 'string')
  );
}

function parseRow(json: string | null): { post?: Post; list?: PostList } {
  try {
    const value = JSON.parse(json ?? 'null');
    if (!isListRow(value)) return isPost(value) ? { post: { ...addedPostFields, ...value } } : {};
    const { key, postIds, nextCursor, asOf } = value;
    const source = findSavedSource(key);
    return { list: source && { source, postIds, nextCursor, asOf, revision: 0, isStale: true } };
  } catch {
    return {};
  }
}

/** Rebuilds the state from stored rows, each a post or a list. Corrupt rows are left out. */
export function parseSavedState(rows: readonly (string | null)[]): PostState {
  const values = rows.map(parseRow);
  return createBoundedState(
    values.flatMap(({ list }) => list ?? []),
    Object.fromEntries(values.flatMap(({ post }) => (post ? [[post.id, post]] : []))),
  );
}
