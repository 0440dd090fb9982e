import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { updateAuthor } from '../../store/posts';
import { reconcileStoredPosts } from '../../store/posts/listMembership';
import { usePostStore } from '../../store/posts/postState';
import { bookmarksSource } from '../../store/posts/sources/memberSources';
import { useSessionStore } from '../../store/sessionStore';
import { subscribeToClock } from '../common/useClock';
import { useImageCacheCleanup } from './useImageCacheCleanup';
import { usePolling } from './usePolling';
import { usePostList } from './usePostList';
import { useVisits } from './useVisits';

function applyCurrentTime(): void {
  usePostStore.setState(reconcileStoredPosts);
}

/** Keeps the stored posts in step with the server, the clock and the member's own profile. */
export function useFeedSync(): void {
  useVisits();
  usePolling();
  useImageCacheCleanup();
  // Loaded from the start, so that a bookmark reads offline before its list is ever opened.
  // While the tabs have the focus, nobody is reading that list.
  usePostList(bookmarksSource, useNavigation().isFocused);

  useEffect(() => {
    applyCurrentTime();
    return subscribeToClock(applyCurrentTime);
  }, []);

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (!user?.displayName) return;
        const { id, displayName, faculty } = user;
        if (displayName === previousUser?.displayName && faculty === previousUser.faculty) return;
        updateAuthor({ id, displayName, faculty });
      }),
    [],
  );
}
