import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { restoreCommunityConfig } from '../../store/communityConfig';
import { getDraftValues, getIdempotencyKey } from '../../store/draftStore';
import { useNotificationPromptStore } from '../../store/notificationPromptStore';
import { usePostStore } from '../../store/posts/postState';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useReadingStore } from '../../store/readingStore';
import { useRecentSearchStore } from '../../store/recentSearchStore';
import { restoreSession } from '../../store/sessionLifecycle';
import { useSessionStore } from '../../store/sessionStore';
import { getUnsavedEdit } from '../../store/unsavedEditStore';

const feedKeys = ['home', 'news', 'event', 'extra', 'upcoming', 'ongoing', 'past'];
const user = { id: '7', email: 'ada@example.edu', displayName: 'Ada', isModerator: false };
const config = { communityName: 'Example University', allowedEmailDomains: ['example.edu'] };

afterAll(() => queryClient.clear());

test('what release 1.0.0 stored on the device opens whole', async () => {
  const storedStates = {
    'quadwire:preferences': { appearance: 'dark' },
    'quadwire:communityConfig': config,
    'quadwire:currentUser': user,
    'quadwire:user:7:notificationPrompt': { isDismissed: true },
    'quadwire:user:7:reading': { latestAsOf: null, seenAsOfByFeed: {}, openedPostIds: ['3'] },
    'quadwire:user:7:recentSearches': { queries: ['library'] },
  };
  await AsyncStorage.multiSet(
    Object.entries(storedStates).map(([key, state]) => [
      key,
      JSON.stringify({ version: 1, state }),
    ]),
  );

  await usePreferencesStore.load();
  await restoreCommunityConfig();
  await restoreSession({ getItem: async () => 'stored-token' });

  expect(usePreferencesStore.getState()).toEqual({ appearance: 'dark' });
  expect(queryClient.getQueryData(queryKeys.config)).toMatchObject(config);
  expect(useSessionStore.getState()).toMatchObject({ token: 'stored-token', user });
  expect(useNotificationPromptStore.getState().isDismissed).toBe(true);
  expect(useReadingStore.getState().openedPostIds).toEqual(['3']);
  expect(useRecentSearchStore.getState().queries).toEqual(['library']);
});

test('the reading history that release 1.0.0 kept after a sign-out is erased at launch', async () => {
  const names = ['draft', 'reading', 'recentSearches'];
  await AsyncStorage.multiSet(names.map((name) => [`quadwire:user:8:${name}`, '{}']));

  await restoreSession({ getItem: async () => null });

  expect(await AsyncStorage.getAllKeys()).toEqual(['quadwire:user:8:draft']);
});

// Each file holds the AsyncStorage rows that a release's own app wrote, with every list cut to its
// first post. Never edit one: convert its rows in the stores, and add a file for the new release.
test.each(['1.0.0', '1.1.0'])(
  'the session, draft, unsaved edit and lists of release %s open whole',
  async (version) => {
    const rows = Object.entries(require(`./releases/${version}.json`));
    const getRow = (keySuffix) => rows.find(([key]) => key.endsWith(`:${keySuffix}`))[1];
    await AsyncStorage.multiSet(rows.map(([key, value]) => [key, JSON.stringify(value)]));

    await restoreSession({ getItem: async () => 'stored-token' });

    expect(useSessionStore.getState().user).toMatchObject(getRow('currentUser').state);
    const { draft } = getRow('draft').state;
    expect(getDraftValues()).toMatchObject(draft.values);
    expect(getIdempotencyKey()).toBe(draft.idempotencyKey);

    const { lists, posts } = usePostStore.getState();
    for (const listKey of [...feedKeys, 'mine', 'bookmarks']) {
      const expectedPosts = getRow(`list:${listKey}`).postIds.map(getRow);
      expect(lists[listKey].postIds.map((postId) => posts[postId])).toMatchObject(expectedPosts);
    }
    const edits = Object.values(posts).flatMap((post) => getUnsavedEdit(post) ?? []);
    expect(edits).toMatchObject([
      {
        baseValues: { title: 'Post mine Café' },
        values: { title: expect.stringContaining('Unsaved edit'), imageKey: expect.any(String) },
      },
    ]);
  },
);
