import type { Notification, RecentPosts } from '@quadwire/contract';

import { fetchNotifications } from '../../api/services/notifications.service';
import { createUserStore } from '../persistedStore';

interface ActivityState {
  /** The first page of Activity. Undefined until it has been loaded. */
  notifications: Notification[] | undefined;
  /** What the poll reported when `notifications` was loaded. Null if that page is outdated. */
  unreadCount: number | null;
}

/** Activity for reading offline. Only the poll writes it, so responses cannot arrive out of order. */
export const useActivityStore = createUserStore<ActivityState>({
  name: 'activity',
  version: 1,
  retention: 'session',
  initialState: { notifications: undefined, unreadCount: null },
});

export function markActivityOutdated(): void {
  useActivityStore.setState({ unreadCount: null });
}

/** Marks the saved page as outdated if `changes` may concern one of its posts. */
export function applyChangesToActivity(changes: RecentPosts['changes']): void {
  const changedIds = changes && [...changes.removedPostIds, ...changes.posts.map(({ id }) => id)];
  const isOutdated = useActivityStore
    .getState()
    .notifications?.some(({ postId }) => changedIds?.includes(postId ?? '') ?? true);
  if (isOutdated) markActivityOutdated();
}

/** Loads the saved page again if it is outdated or the poll's `unreadCount` has changed. */
export async function updateActivity(unreadCount: number, signal: AbortSignal): Promise<void> {
  if (useActivityStore.getState().unreadCount === unreadCount) return;
  const { items: notifications } = await fetchNotifications(null, signal);
  useActivityStore.setState({ notifications, unreadCount });
}
