import {
  MAX_COMMIT_DELAY_SECONDS,
  MAX_RECENT_POST_COUNT,
  POST_CATEGORIES,
  type PostChanges,
  type PostStub,
  type RecentPosts,
} from '@quadwire/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { createUserStore } from '../persistedStore';

export interface NewPost extends PostStub {
  /** A server time by which it had committed. A list that was read later has seen it. */
  arrivedAt: string;
  /** True if older new posts of its category may have been left out. */
  isOverflow: boolean;
}

/** The posts behind the tabs' dots and the "new posts" button, most recently reported first. */
export const useNewPostStore = createUserStore<{ newPosts: NewPost[] }>({
  name: 'newPosts',
  version: 1,
  retention: 'session',
  initialState: { newPosts: [] },
});

export function updateNewPosts(update: (newPosts: NewPost[]) => NewPost[]): void {
  useNewPostStore.setState((state) =>
    replaceEqualDeep(state, { newPosts: update(state.newPosts) }),
  );
}

function limitPerCategory(newPosts: NewPost[]): NewPost[] {
  return POST_CATEGORIES.flatMap((category) =>
    newPosts
      .filter((post) => post.category === category)
      .slice(0, MAX_RECENT_POST_COUNT + 1)
      .map((post, index) => (index < MAX_RECENT_POST_COUNT ? post : { ...post, isOverflow: true })),
  );
}

export function addNewPosts(
  { items, overflow, asOf }: RecentPosts,
  previousAsOf: string | null,
): void {
  const reportedPosts = [...items, ...overflow].map((stub) => {
    // An imported post can be dated long before the previous poll.
    const startTime = max([stub.createdAt, previousAsOf ?? 0]);
    const arrivedAt = min([asOf, addSeconds(startTime, MAX_COMMIT_DELAY_SECONDS)]).toISOString();
    return { ...stub, arrivedAt, isOverflow: overflow.includes(stub) };
  });
  updateNewPosts((newPosts) => {
    const knownIds = new Set(newPosts.map(({ id }) => id));
    return limitPerCategory([...reportedPosts.filter(({ id }) => !knownIds.has(id)), ...newPosts]);
  });
}

export function applyChangesToNewPosts({ posts, removedPostIds }: PostChanges): void {
  updateNewPosts((newPosts) =>
    newPosts
      .filter(({ id }) => !removedPostIds.includes(id))
      .map((newPost) => {
        const post = posts.find(({ id }) => id === newPost.id) ?? newPost;
        const { category, eventStart, eventEnd, version } = post;
        return { ...newPost, category, eventStart, eventEnd, version };
      }),
  );
}
