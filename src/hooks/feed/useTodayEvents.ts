import { getEffectiveEventEndMs, type EventPeriod, type Post } from '@quadwire/contract';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { refreshList } from '../../store/posts/listLoading';
import { createTodaySource } from '../../store/posts/listSources';
import { usePostStore } from '../../store/posts/postState';
import { useClock } from '../common/useClock';
import { usePostList } from './usePostList';

export type EventPost = Post & EventPeriod;

interface TodayEventsState {
  /** The events of the reader's local day that have not ended, by start time. */
  events: EventPost[];
  refreshEvents: () => void;
}

function isEventPost(post: Post | undefined): post is EventPost {
  return post !== undefined && post.eventStart !== null;
}

export function useTodayEvents(): TodayEventsState {
  const minuteStartMs = useClock((nowMs) => startOfMinute(nowMs).getTime());
  const dayStartMs = startOfDay(minuteStartMs).getTime();
  const source = useMemo(() => createTodaySource(dayStartMs), [dayStartMs]);
  const postIds = usePostList(source).list?.postIds ?? [];
  const events = usePostStore(
    useShallow(({ posts }) =>
      postIds
        .map((postId) => posts[postId])
        .filter(isEventPost)
        .filter((event) => getEffectiveEventEndMs(event) > minuteStartMs),
    ),
  );
  return { events, refreshEvents: () => void refreshList(source) };
}
