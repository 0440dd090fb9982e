import { discardListRequest } from './listRequests';
import { usePostStore, type PostState } from './postState';
import { listSavedLists } from './savedState';

/** One entry for each mounted user of a list's key or a post's id. */
const references = new Set<{ id: string }>();

function evictUnreferencedEntries(state: PostState): PostState {
  const retainedIds = new Set([...references].map(({ id }) => id));
  for (const { source } of listSavedLists(state)) retainedIds.add(source.key);
  const lists = Object.entries(state.lists).filter(([key]) => retainedIds.has(key));
  for (const [, { postIds }] of lists) postIds.forEach((postId) => retainedIds.add(postId));
  const posts = Object.entries(state.posts).filter(([postId]) => retainedIds.has(postId));
  return { ...state, lists: Object.fromEntries(lists), posts: Object.fromEntries(posts) };
}

/** Drops the lists that are neither shown nor saved, and the posts that no list or screen holds. */
export function evictUnusedPosts(): void {
  usePostStore.setState(evictUnreferencedEntries);
}

/** Keeps the list or post with this key or id in the store until the returned function is called. */
export function retainEntry(id: string): () => void {
  const reference = { id };
  references.add(reference);
  return () => {
    references.delete(reference);
    // Deferred, since React runs every cleanup of a commit before the effects that retain again.
    queueMicrotask(() => {
      evictUnusedPosts();
      const isRetained = [...references].some((otherReference) => otherReference.id === id);
      if (!isRetained && !(id in usePostStore.getState().lists)) discardListRequest(id);
    });
  };
}
