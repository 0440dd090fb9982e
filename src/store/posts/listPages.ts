import type { Post } from '@quadwire/contract';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { PostPage } from '../../api/services/feed.service';
import { isAnnounced, isEligible, reconcilePosts } from './listMembership';
import type { ListSource } from './listSource';
import { compareNewestFirst } from './postOrders';
import { mergeLists, type PostList, type PostState } from './postState';

function getIds(posts: Post[]): string[] {
  return [...new Set(posts.map(({ id }) => id))];
}

function reduceMetadata(source: ListSource, pages: PostPage[], metadata?: unknown): unknown {
  return pages.reduce((result, page) => source.reduceMetadata?.(page, result), metadata);
}

/** Stores the posts of `pages`, which may also change other lists, and then `list`. */
function storeList(state: PostState, pages: PostPage[], list: PostList): PostState {
  const postsById = new Map(pages.flatMap(({ items }) => items.map((post) => [post.id, post])));
  return mergeLists(reconcilePosts(state, [...postsById.values()]), [list]);
}

/** Replaces the list with `pages`, which start at its top. */
export function replaceList(state: PostState, source: ListSource, pages: PostPage[]): PostState {
  const list = state.lists[source.key];
  const postIds = replaceEqualDeep(list?.postIds, getIds(pages.flatMap(({ items }) => items)));
  const { nextCursor, asOf = null } = pages.at(-1)!;
  return storeList(state, pages, {
    source,
    postIds,
    nextCursor,
    asOf,
    metadata: reduceMetadata(source, pages),
    revision: (list?.revision ?? 0) + Number(postIds !== list?.postIds),
    isStale: false,
  });
}

/** Inserts each missing id after the one that precedes it in `pageIds`, or at `startIndex`. */
function insertMissingIds(postIds: string[], pageIds: string[], startIndex: number): string[] {
  const mergedIds = [...postIds];
  let index = startIndex;
  for (const postId of pageIds) {
    if (!mergedIds.includes(postId)) mergedIds.splice(index, 0, postId);
    index = Math.max(index, mergedIds.indexOf(postId) + 1);
  }
  return mergedIds;
}

/**
 * Adds the posts of `pages` that the list lacks, and keeps the order of those that it has. The pages
 * either follow its cursor, or start at its top and cover it.
 */
export function extendList(
  state: PostState,
  key: string,
  pages: PostPage[],
  origin: 'cursor' | 'top',
): PostState {
  const list = state.lists[key];
  if (list === undefined) return state;
  const { source } = list;
  const { nextCursor, asOf: pageAsOf = null } = pages.at(-1)!;
  const asOf = list.asOf ?? pageAsOf;
  const pagePosts = pages.flatMap(({ items }) => items);
  // Announced posts wait for the next refresh, unless the scroll that is continued has them.
  const acceptedPosts = pagePosts.filter(
    (post) => !isAnnounced(list, post) || (origin === 'cursor' && pageAsOf === asOf),
  );
  const startIndex = origin === 'top' ? 0 : list.postIds.length;
  const postIds = insertMissingIds(list.postIds, getIds(acceptedPosts), startIndex);
  const { order } = source;
  if (typeof order === 'function') {
    const posts = {
      ...state.posts,
      ...Object.fromEntries(pagePosts.map((post) => [post.id, post])),
    };
    postIds.sort((postId, otherId) => order(posts[postId]!, posts[otherId]!));
  }
  return storeList(state, pages, {
    ...list,
    postIds,
    nextCursor,
    asOf,
    metadata: reduceMetadata(source, pages, list.metadata),
    isStale: list.isStale && origin === 'cursor',
  });
}

/** Fills a list that could not be loaded with the matching posts that other lists have stored. */
export function deriveList(state: PostState, source: ListSource): PostState {
  if (source.key in state.lists || source.order === 'ranked') return state;
  const posts = Object.values(state.posts)
    .filter((post) => isEligible(source, post))
    .sort(source.order === 'lastAdded' ? compareNewestFirst : source.order);
  if (posts.length === 0) return state;
  return mergeLists(state, [
    { source, postIds: getIds(posts), nextCursor: '', asOf: null, revision: 0, isStale: true },
  ]);
}
