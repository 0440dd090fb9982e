import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { updateAuthor } from '../../store/posts';
import { usePostStore } from '../../store/posts/postState';
import { feedSources } from '../../store/posts/sources/feedSources';
import { bookmarksSource } from '../../store/posts/sources/memberSources';
import { recordFeedTime, startVisit } from '../../store/readingStore';
import { useSessionStore } from '../../store/sessionStore';
import { useForegroundEffect } from '../common/useForegroundEffect';
import { useNewPostPolling } from './useNewPosts';
import { usePostList } from './usePostList';

/** A shorter absence, as to reply to a message, continues the visit and keeps its dots. */
const visitTimeoutMs = 10 * 60 * 1000;

/** Tracks visits and new posts, and keeps the member's name current on their stored posts. */
export function useFeedSync(): void {
  useNewPostPolling();
  // Loaded from the start, so that a bookmark reads offline before its list is ever opened.
  // While the tabs have the focus, nobody is reading that list.
  usePostList(bookmarksSource, useNavigation().isFocused);

  useForegroundEffect((backgroundDurationMs) => {
    if (backgroundDurationMs >= visitTimeoutMs) startVisit();
  });

  useEffect(
    () =>
      usePostStore.subscribe(({ lists }) => {
        for (const { source, asOf } of Object.values(lists)) {
          if (asOf && source.key in feedSources) recordFeedTime(asOf);
        }
      }),
    [],
  );

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (!user?.displayName) return;
        updateAuthor({ id: user.id, displayName: user.displayName, faculty: user.faculty });
      }),
    [],
  );
}
