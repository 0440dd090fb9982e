import { getEffectiveEventEndMs, type EventPeriod, type Post } from '@quadwire/contract';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { loadNextPage, refreshList } from '../../store/posts/listLoading';
import { usePostStore } from '../../store/posts/postState';
import { createTodaySource } from '../../store/posts/sources/todaySource';
import { useClock } from '../common/useClock';
import { usePostList } from './usePostList';

export type EventPost = Post & EventPeriod;

interface TodayEventsState {
  /** The events of the reader's local day that have not ended, by start time. */
  events: EventPost[];
  refreshEvents: () => void;
  loadMoreEvents: () => void;
}

function isEventPost(post: Post | undefined): post is EventPost {
  return post !== undefined && post.eventStart !== null;
}

export function useTodayEvents(): TodayEventsState {
  const minuteStartMs = useClock((nowMs) => startOfMinute(nowMs).getTime());
  const dayStartMs = startOfDay(minuteStartMs).getTime();
  const source = useMemo(
    () =>
      createTodaySource(new Date(dayStartMs).toISOString(), addDays(dayStartMs, 1).toISOString()),
    [dayStartMs],
  );
  const postIds = usePostList(source).list?.postIds ?? [];
  const events = usePostStore(
    useShallow(({ posts }) =>
      postIds
        .map((postId) => posts[postId])
        .filter(isEventPost)
        .filter((event) => getEffectiveEventEndMs(event) > minuteStartMs),
    ),
  );
  return {
    events,
    refreshEvents: () => void refreshList(source),
    loadMoreEvents: () => void loadNextPage(source.key),
  };
}
