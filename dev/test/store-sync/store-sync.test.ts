import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { fetchPage, getIds, getTimeHoursAgo } from '../../../server/test/feed/list-helpers';
import { createMember, createMembers, insertPost } from '../../../server/test/support/factories';
import { startTestServer } from '../../../server/test/support/test-server';
import { setApiToken } from '../../../src/api/client';
import { retainEntry } from '../../../src/store/posts/eviction';
import { loadNextPage, refreshList, reloadList } from '../../../src/store/posts/listLoading';
import { postPersistence } from '../../../src/store/posts/postPersistence';
import { getList, usePostStore } from '../../../src/store/posts/postState';
import { agendaSources } from '../../../src/store/posts/sources/agendaSources';
import { createAuthorSource } from '../../../src/store/posts/sources/authorSource';
import { feedSources } from '../../../src/store/posts/sources/feedSources';
import { bookmarksSource, myPostsSource } from '../../../src/store/posts/sources/memberSources';
import { useSessionStore } from '../../../src/store/sessionStore';
import { useNewPostStore } from '../../../src/store/sync/newPostStore';
import { usePollStore } from '../../../src/store/sync/pollStore';
import { appOperations, pickCategoryFields, serverOperations } from './operations';
import { createDatabaseWithClock } from './shared-clock';
import { connectSteppedNetwork } from './stepped-network';

// The store runs as it is. Only the device's storage and its toasts are replaced.
vi.mock('@react-native-async-storage/async-storage', () => {
  const rows = new Map();
  return {
    default: {
      getAllKeys: async () => [...rows.keys()],
      getItem: async (key) => rows.get(key) ?? null,
      setItem: async (key, value) => rows.set(key, value),
      multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
      multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    },
  };
});
vi.mock('../../../src/utils/toast', () => ({ showToast: () => {} }));
vi.mock('../../../src/api/errorMessage', () => ({ getErrorMessage: String }));

const INITIAL_POST_COUNT = 16;
const SAVED_SOURCES = [
  ...Object.values(feedSources),
  ...Object.values(agendaSources),
  myPostsSource,
  bookmarksSource,
];
let database, server, network;

beforeAll(async () => {
  database = await createDatabaseWithClock();
  server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  // A job could change a post between a poll and the comparison.
  await server.services.jobQueue.stopWorkers();
  network = connectSteppedNetwork(server);
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function launchApp(reader) {
  await network.runRemainingSteps(0, 'timeOut');
  await postPersistence.flush();
  for (const { load } of [postPersistence, usePollStore.persistence, useNewPostStore.persistence]) {
    await load(reader.id);
  }
  setApiToken(reader.token);
  useSessionStore.setState({ token: reader.token, user: reader });
}

async function createScenario({ isModerator, isHomeComplete }) {
  await server.database.deleteFrom('posts').execute();
  const members = [
    await createMember(server, { isModerator }),
    ...(await createMembers(server, 2)),
  ];
  const moderator = await createMember(server, { isModerator: true });
  const posts = [];
  for (let index = 0; index < INITIAL_POST_COUNT; index++) {
    const author = members[index % members.length];
    const status = index % 7 === 6 ? 'hidden' : 'visible';
    const columns = { ...pickCategoryFields(index), status, createdAt: getTimeHoursAgo(index + 1) };
    posts.push({ id: (await insertPost(server, author, columns)).id, author });
  }
  await launchApp(members[0]);
  const authorSource = createAuthorSource(members[1].id);
  retainEntry(authorSource.key);
  const sources = [...SAVED_SOURCES, authorSource];
  for (const source of sources) void refreshList(source);
  await network.runRemainingSteps();
  while (isHomeComplete && getList('home').nextCursor !== null) {
    await Promise.all([loadNextPage('home'), network.runRemainingSteps()]);
  }
  return { server, database, members, reader: members[0], moderator, posts, sources };
}

function expectCurrentPosts(source, serverPosts) {
  const { postIds } = getList(source.key);
  const expectedPosts = postIds.map(
    (postId) => serverPosts.find(({ id }) => id === postId) ?? null,
  );
  expect(
    postIds.map((postId) => usePostStore.getState().posts[postId]),
    source.key,
  ).toEqual(expectedPosts);
  expect(new Set(postIds).size, source.key).toBe(postIds.length);
}

/**
 * A sorted list is the start of the server's, apart from the posts that it announces as new. Home
 * and Bookmarks keep their order between refreshes, so they are compared as sets, once complete.
 */
function expectNoGaps(source, serverPosts) {
  const { postIds, nextCursor, asOf } = getList(source.key);
  const { newPosts } = useNewPostStore.getState();
  const announcedIds = getIds(newPosts.filter(({ arrivedAt }) => arrivedAt >= asOf));
  const expectedIds = getIds(serverPosts)
    .filter((postId) => postIds.includes(postId) || !announcedIds.includes(postId))
    .slice(0, nextCursor === null ? undefined : postIds.length);
  if (typeof source.order === 'function') expect(postIds, source.key).toEqual(expectedIds);
  else if (nextCursor === null) expect(new Set(postIds), source.key).toEqual(new Set(expectedIds));
}

async function pollAndCompare(scenario, stepIndex) {
  await network.runRemainingSteps(stepIndex);
  await database.advanceClock(2);
  await Promise.all([appOperations.startPoll(scenario), network.runRemainingSteps()]);

  // The author's list is not saved, so it is absent after a restart.
  const sources = scenario.sources.filter(
    (source) => SAVED_SOURCES.includes(source) || getList(source.key),
  );
  const serverLists = new Map();
  for (const source of sources) {
    const query = JSON.parse(JSON.stringify({ ...source.params, limit: 50 }));
    serverLists.set(source, (await fetchPage(server, scenario.reader, source.path, query)).items);
    expectCurrentPosts(source, serverLists.get(source));
  }
  for (const source of sources) {
    // The app does this when the list is shown.
    if (getList(source.key).isStale)
      await Promise.all([reloadList(source.key), network.runRemainingSteps()]);
    expectNoGaps(source, serverLists.get(source));
  }
  return serverLists;
}

const operations = fc.record({
  name: fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom(...Object.keys(serverOperations), 'editPost', 'setLike'),
    },
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(appOperations)) },
    { weight: 3, arbitrary: fc.constant('startPoll') },
    { weight: 2, arbitrary: fc.constantFrom('complete', 'timeOut') },
    { weight: 1, arbitrary: fc.constantFrom('restart', 'compare') },
  ),
  // Most operations meet on a few posts. A negative index selects a recently published one.
  postIndex: fc.oneof(fc.integer({ min: -2, max: 3 }), fc.nat(INITIAL_POST_COUNT - 1), fc.nat(1)),
  choice: fc.nat(719),
  /** How far an app operation's requests get at once. An odd count leaves a response delayed. */
  stepCount: fc.constantFrom(0, 1, 1, 2, 4),
});

test('after one successful poll, no stored or saved list differs from the server', async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(
    fc.array(operations, { maxLength: 80, size: 'max' }),
    fc.record({ isModerator: fc.boolean(), isHomeComplete: fc.boolean() }),
    async (sequence, options) => {
      const scenario = await createScenario(options);
      for (const { name, postIndex, choice, stepCount } of sequence) {
        await database.advanceClock(2);
        const post = scenario.posts.at(postIndex);
        if (name in serverOperations) {
          const { status } = await serverOperations[name](scenario, post, choice);
          if (status < 300) acceptedNames.add(name);
        } else if (name in appOperations) {
          void Promise.allSettled([appOperations[name](scenario, post, choice)]);
          for (let step = 0; step < stepCount; step++) await network.runStep(-1);
        } else if (name === 'restart') await launchApp(scenario.reader);
        else if (name === 'compare') await pollAndCompare(scenario, choice);
        else await network.runStep(choice, name);
      }

      const serverLists = await pollAndCompare(scenario, -1);
      await launchApp(scenario.reader);
      for (const source of SAVED_SOURCES) expectCurrentPosts(source, serverLists.get(source));
    },
  );

  await fc.assert(property, {
    seed: 20270108,
    numRuns: 40,
    unbiased: true,
  });
  expect([...acceptedNames].sort()).toEqual(Object.keys(serverOperations).sort());
}, 300_000);
