import type { FeedName } from '@quadwire/contract';
import { useShallow } from 'zustand/react/shallow';

import type { ListSource } from '../../store/posts/listSource';
import { usePostStore, type PostList } from '../../store/posts/postState';
import { feedSources } from '../../store/posts/sources/feedSources';
import { getSeenAsOf, useReadingStore } from '../../store/readingStore';
import { useNewPostStore, type NewPost } from '../../store/sync/newPostStore';
import { getServerTimeMs, usePollStore } from '../../store/sync/pollStore';

function useAnnouncedPosts(source: ListSource | undefined): NewPost[] {
  const blockedMemberIds = usePollStore((state) => state.blockedMemberIds);
  return useNewPostStore(
    useShallow(({ newPosts }) =>
      newPosts.filter(
        (post) =>
          source?.announcesPost?.(post, getServerTimeMs()) &&
          !blockedMemberIds.includes(post.authorId),
      ),
    ),
  );
}

function isUnloaded({ id, arrivedAt }: NewPost, { asOf, postIds }: PostList): boolean {
  return asOf !== null && arrivedAt >= asOf && !postIds.includes(id);
}

/** Returns the posts that a refresh would add to `list`. */
export function useUnloadedPosts(list: PostList): NewPost[] {
  return useAnnouncedPosts(list.source).filter((post) => isUnloaded(post, list));
}

/** True if `feed` has an unopened post that its tab has not shown yet. */
export function useHasNewPosts(feed: FeedName | undefined): boolean {
  const newPosts = useAnnouncedPosts(feed && feedSources[feed]);
  const list = usePostStore(({ lists }) => feed && lists[feed]);
  return useReadingStore((state) => {
    const asOf = feed && getSeenAsOf(state, feed);
    if (!asOf) return false;
    return newPosts
      .filter((post) => post.createdAt > asOf || (list && isUnloaded(post, { ...list, asOf })))
      .some(({ id }) => !state.openedPostIds.includes(id));
  });
}
