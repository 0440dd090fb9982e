import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readStoredEntry, writeStoredValue } from './storedValue';

/** `session`: erased when the session ends. `account`: kept until the account is deleted. */
export type Retention = 'session' | 'account';

interface UserStoreOptions<State> {
  /** Part of the storage key; unique in the app. */
  name: string;
  /** State of any version is loaded. To change its shape, raise this and convert in `fromStored`. */
  version: number;
  initialState: State;
  /** Returns the state to merge over `initialState`. Throwing discards the stored value. */
  fromStored?: (stored: State, storedVersion: number | undefined) => Partial<State>;
  /** Called when a write fails. */
  onWriteError?: () => void;
}

interface Persistence {
  retention: Retention;
  load: (userId: string) => Promise<void>;
  unload: (shouldErase: boolean) => Promise<void>;
  /** For a store that delays its writes. */
  flush?: () => Promise<void>;
  reset: () => void;
}

const persistenceByName = new Map<string, Persistence>();

export function getUserStorageKey(userId: string, name: string): string {
  return `quadwire:user:${userId}:${name}`;
}

/** Ties a store with a storage layout of its own to the session's life cycle. */
export function registerPersistence(name: string, persistence: Persistence): void {
  persistenceByName.set(name, persistence);
}

/**
 * Creates a zustand store that is persisted for each member until their account is deleted. Call it
 * at module level: stores are loaded when a session starts, before its first render, and reset when
 * it ends. Each change is written at once. zustand's `persist` would store the reset too.
 */
export function createUserStore<State extends object>(
  options: UserStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const { name, version, initialState, fromStored, onWriteError } = options;
  const store = create(() => initialState);
  let storageKey: string | null = null;

  function resetState(): void {
    store.setState(initialState, true);
  }

  async function readState(key: string): Promise<State> {
    const { state, version: storedVersion } = await readStoredEntry<State>(key);
    if (!state) return initialState;
    return { ...initialState, ...(fromStored ? fromStored(state, storedVersion) : state) };
  }

  registerPersistence(name, {
    retention: 'account',
    reset: resetState,
    async load(userId) {
      const key = getUserStorageKey(userId, name);
      storageKey = null;
      store.setState(await readState(key).catch(() => initialState), true);
      storageKey = key;
    },
    async unload(shouldErase) {
      const key = storageKey;
      storageKey = null;
      resetState();
      if (shouldErase && key !== null) await AsyncStorage.removeItem(key);
    },
  });

  store.subscribe(async (state) => {
    if (storageKey === null) return;
    const isWritten = await writeStoredValue(storageKey, version, state);
    if (!isWritten) onWriteError?.();
  });
  return store;
}

/** Runs `operation` on every store. A failure in one store does not affect the others. */
async function applyToStores(
  operation: (persistence: Persistence) => Promise<void>,
): Promise<void> {
  await Promise.allSettled([...persistenceByName.values()].map(operation));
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
export function resetSessionStores(): void {
  for (const { retention, reset } of persistenceByName.values()) {
    if (retention === 'session') reset();
  }
}
