import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { getUserStorageKey, type UserPersistence } from '../persistedStore';
import { useListRequestStore } from './listRequests';
import { usePostStore, type PostState } from './postState';
import { createListRow, parseSavedState, selectSavedState } from './savedState';
import { markUnverified } from './unverifiedPosts';

// Each post and each list is one AsyncStorage row. A like then rewrites one small row, and no row
// comes near the 2 MB that Android can read back.

const storeName = 'posts';
/** Rows of another version are not read, and the next write removes them. */
const storageVersion = 1;
const writeDelayMs = 300;

interface RowStorage {
  keyPrefix: string;
  /** The value that each row is known to hold, by storage key. */
  rows: Map<string, unknown>;
}

let storage: RowStorage | null = null;
let writeTimer: ReturnType<typeof setTimeout> | undefined;
let unsubscribe: (() => void) | undefined;
const enqueueStorageTask = pLimit(1);

function createRows(keyPrefix: string, { posts, lists }: PostState): RowStorage['rows'] {
  return new Map<string, unknown>([
    ...Object.values(posts).map((post) => [`${keyPrefix}post:${post.id}`, post] as const),
    ...Object.values(lists).map(
      (list) => [`${keyPrefix}list:${list.source.key}`, createListRow(list)] as const,
    ),
  ]);
}

async function writeChangedRows(target: RowStorage, state: PostState): Promise<void> {
  const rows = createRows(target.keyPrefix, selectSavedState(state));
  const obsoleteKeys = [...target.rows.keys()].filter((key) => !rows.has(key));
  const changedRows = [...rows].filter(([key, value]) => {
    const storedValue = target.rows.get(key);
    return replaceEqualDeep(storedValue, value) !== storedValue;
  });

  // Removal comes first, so that the rows never exceed their budget.
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  for (const key of obsoleteKeys) target.rows.delete(key);
  if (changedRows.length > 0) {
    await AsyncStorage.multiSet(changedRows.map(([key, value]) => [key, JSON.stringify(value)]));
  }
  target.rows = rows;
}

/** Writes run one after another. The rows of one that fails are written by the next. */
async function savePosts(): Promise<void> {
  clearTimeout(writeTimer);
  writeTimer = undefined;
  const target = storage;
  const state = usePostStore.getState();
  if (target === null) return;
  await Promise.allSettled([enqueueStorageTask(writeChangedRows, target, state)]);
}

function scheduleWrite(): void {
  writeTimer ??= setTimeout(() => void savePosts(), writeDelayMs);
}

async function loadPosts(userId: string): Promise<void> {
  unsubscribe?.();
  storage = null;
  resetPosts();
  const storeKey = getUserStorageKey(userId, storeName);
  const keyPrefix = `${storeKey}:v${storageVersion}:`;
  const allKeys = await enqueueStorageTask(() => AsyncStorage.getAllKeys());
  const keys = allKeys.filter((key) => key.startsWith(`${storeKey}:`));
  const currentKeys = keys.filter((key) => key.startsWith(keyPrefix));
  // Rows that cannot be read are discarded like corrupt ones.
  const entries = await AsyncStorage.multiGet(currentKeys).catch(() => []);
  const state = parseSavedState(entries.map(([, json]) => json));
  const validRows = createRows(keyPrefix, state);
  markUnverified(Object.keys(state.posts));
  usePostStore.setState(state);
  storage = { keyPrefix, rows: new Map(keys.map((key) => [key, validRows.get(key)])) };
  unsubscribe = usePostStore.subscribe(scheduleWrite);
}

function resetPosts(): void {
  usePostStore.setState(usePostStore.getInitialState());
  useListRequestStore.setState({}, true);
}

function erasePosts(): Promise<void> {
  unsubscribe?.();
  resetPosts();
  const completion = savePosts();
  storage = null;
  return completion;
}

export const postPersistence: UserPersistence = {
  retention: 'session',
  load: loadPosts,
  unload: erasePosts,
  flush: savePosts,
  reset: resetPosts,
};
