import type { Notification } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryKeys } from '../../api/queryKeys';
import {
  fetchNotifications,
  markNotificationsRead,
} from '../../api/services/notifications.service';
import { markActivityOutdated, useActivityStore } from '../../store/sync/activityStore';
import { patchPollStatus } from '../../store/sync/pollStore';
import { usePagedQuery, type PagedQuery } from '../list/usePagedQuery';

interface Activity {
  query: PagedQuery<Notification>;
  /** The notifications that were unread when they were first loaded during this visit. */
  unreadIds: ReadonlySet<string>;
  /** The notifications about an event that have a newer one about the same event. */
  supersededIds: ReadonlySet<string>;
}

function listUnreadIds(notifications: Notification[] = []): string[] {
  return notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
}

/** `notifications` are ordered newest first. */
function listSupersededIds(notifications: Notification[] = []): string[] {
  const eventNotifications = notifications.filter(({ kind }) => kind.startsWith('event_'));
  const postIds = eventNotifications.map(({ postId }) => postId);
  return eventNotifications
    .filter(({ postId }, index) => postIds.indexOf(postId) < index)
    .map(({ id }) => id);
}

/** Loads the member's notifications, and marks them as read while the screen has the focus. */
export function useActivity(): Activity {
  const savedNotifications = useActivityStore((state) => state.notifications);
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>();
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess() {
      markActivityOutdated();
      patchPollStatus({ unreadNotificationCount: 0 });
    },
  });
  const query = usePagedQuery(
    queryKeys.notifications,
    async (cursor) => {
      const page = await fetchNotifications(cursor);
      setUnreadIds(
        (previousIds) => new Set([...(previousIds ?? []), ...listUnreadIds(page.items)]),
      );
      return page;
    },
    savedNotifications,
  );

  const { data: notifications, dataUpdatedAt, isFetching, refetch } = query;
  // The poll replaces the saved page whenever the list may have changed.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [savedNotifications, refetch]);

  const newestId = notifications?.[0]?.id;
  const hasUnread = notifications?.some(({ isRead }) => !isRead);
  useEffect(() => {
    if (isFocused && !isFetching && hasUnread && newestId) markRead(newestId);
  }, [isFocused, isFetching, hasUnread, newestId, dataUpdatedAt, markRead]);

  return {
    query,
    unreadIds: unreadIds ?? new Set(listUnreadIds(savedNotifications)),
    supersededIds: new Set(listSupersededIds(notifications)),
  };
}
