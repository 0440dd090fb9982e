import { draftStore } from './draftStore';
import { useNoticeStore } from './noticeStore';
import { useNotificationPromptStore } from './notificationPromptStore';
import type { Retention, UserPersistence } from './persistedStore';
import { usePhotoPickStore } from './photoPickStore';
import { postPersistence } from './posts/postPersistence';
import { useReadingStore } from './readingStore';
import { useRecentSearchStore } from './recentSearchStore';
import { useActivityStore } from './sync/activityStore';
import { useNewPostStore } from './sync/newPostStore';
import { usePollStore } from './sync/pollStore';
import { unsavedEditStore } from './unsavedEditStore';

/** Loaded when a session starts, before its first render, and reset when it ends. */
const userPersistences: UserPersistence[] = [
  draftStore.persistence,
  unsavedEditStore.persistence,
  usePhotoPickStore.persistence,
  useNotificationPromptStore.persistence,
  useNoticeStore.persistence,
  useReadingStore.persistence,
  useRecentSearchStore.persistence,
  useActivityStore.persistence,
  useNewPostStore.persistence,
  usePollStore.persistence,
  postPersistence,
];

/** Runs `operation` on every store. A failure in one store does not affect the others. */
async function applyToStores(
  operation: (persistence: UserPersistence) => Promise<void>,
): Promise<void> {
  await Promise.allSettled(userPersistences.map(operation));
}

export function loadUserStores(userId: string): Promise<void> {
  return applyToStores(({ load }) => load(userId));
}

/** Writes pending changes at once. The system may end a backgrounded app without notice. */
export function flushUserStores(): Promise<void> {
  return applyToStores(async ({ flush }) => flush?.());
}

/** Resets every store synchronously, and erases those whose retention period has ended. */
export function unloadUserStores(endedPeriod: Retention): Promise<void> {
  return applyToStores(({ retention, unload }) =>
    unload(retention === 'session' || endedPeriod === 'account'),
  );
}

/** Resets the stores that only cache the server's data. */
export function resetCacheStores(): void {
  for (const { reset } of userPersistences) reset?.();
}
