import type { Notification } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryKeys } from '../../api/queryKeys';
import {
  fetchNotifications,
  markNotificationsRead,
} from '../../api/services/notifications.service';
import { patchPollStatus, usePollStatus } from '../../store/sync/pollStore';
import { usePagedQuery, type PagedQuery } from '../list/usePagedQuery';

interface Activity {
  query: PagedQuery<Notification>;
  /** The notifications that were unread when they were first loaded during this visit. */
  unreadIds: ReadonlySet<string>;
}

/** Loads the member's notifications, and marks them as read while the screen has the focus. */
export function useActivity(): Activity {
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(new Set());
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => patchPollStatus({ unreadNotificationCount: 0 }),
  });
  const query = usePagedQuery(queryKeys.notifications, async (cursor) => {
    const page = await fetchNotifications(cursor);
    const pageIds = page.items.filter(({ isRead }) => !isRead).map(({ id }) => id);
    setUnreadIds((previousIds) => new Set([...previousIds, ...pageIds]));
    return page;
  });

  const { data: notifications, dataUpdatedAt, isFetching, refetch } = query;
  const unreadCount = usePollStatus('unreadNotificationCount');
  useEffect(() => {
    if (unreadCount) void refetch({ cancelRefetch: false });
  }, [unreadCount, refetch]);

  const newestId = notifications?.[0]?.id;
  const hasUnread = notifications?.some(({ isRead }) => !isRead);
  useEffect(() => {
    if (isFocused && !isFetching && hasUnread && newestId) markRead(newestId);
  }, [isFocused, isFetching, hasUnread, newestId, dataUpdatedAt, markRead]);

  return { query, unreadIds };
}
