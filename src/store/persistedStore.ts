import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** `session`: erased when the session ends. `account`: kept until the account is deleted. */
export type Retention = 'session' | 'account';

/** The life cycle of what the device keeps for one member. `userStores.ts` lists each of them. */
export interface UserPersistence {
  retention: Retention;
  load: (userId: string) => Promise<void>;
  /** Resets the state synchronously. */
  unload: (shouldErase: boolean) => Promise<void>;
  /** For a store that delays its writes. */
  flush?: () => Promise<void>;
  /** For a store that only caches the server's data. */
  reset?: () => void;
}

interface StoreOptions<State> {
  /** Part of the storage key; unique in the app. */
  name: string;
  /** State of any version is loaded. To change its shape, raise this and convert in `fromStored`. */
  version: number;
  initialState: State;
  /** Returns the state to merge over `initialState`. Throwing discards the stored value. */
  fromStored?: (stored: State, storedVersion: number | undefined) => Partial<State>;
  /** Called when a write fails, as it does on a full disk. */
  onWriteError?: () => void;
}

type Store<State> = UseBoundStore<StoreApi<State>>;

/** Returns `initialState` if the value under `key` is absent or unreadable. */
async function readState<State>(key: string, options: StoreOptions<State>): Promise<State> {
  const { initialState, fromStored } = options;
  try {
    const { state, version } = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
    if (!state) return initialState;
    return { ...initialState, ...(fromStored ? fromStored(state, version) : state) };
  } catch {
    return initialState;
  }
}

/**
 * Creates a store that writes each change at once under its storage key. `attachKey` replaces the key
 * and the state without a write, which zustand's `persist` cannot do.
 */
function createPersistedStore<State>(
  options: StoreOptions<State>,
  initialKey: string | null,
): { store: Store<State>; attachKey: (key: string | null, state: State) => string | null } {
  const { version, initialState, onWriteError } = options;
  const store = create(() => initialState);
  let storageKey = initialKey;

  store.subscribe((state) => {
    if (storageKey === null) return;
    AsyncStorage.setItem(storageKey, JSON.stringify({ version, state })).catch(() =>
      onWriteError?.(),
    );
  });

  /** Returns the previous key. */
  function attachKey(key: string | null, state: State): string | null {
    const previousKey = storageKey;
    storageKey = null;
    store.setState(state, true);
    storageKey = key;
    return previousKey;
  }

  return { store, attachKey };
}

/** Creates a store that belongs to the device. Await `load` before its state is read. */
export function createDeviceStore<State extends object | null>(
  options: StoreOptions<State>,
): Store<State> & { load: () => Promise<State> } {
  const key = `quadwire:${options.name}`;
  const { store, attachKey } = createPersistedStore(options, key);
  return Object.assign(store, {
    async load() {
      attachKey(key, await readState(key, options));
      return store.getState();
    },
  });
}

export function getUserStorageKey(userId: string, name: string): string {
  return `quadwire:user:${userId}:${name}`;
}

/** Release 1.0.0 kept every store of a member who signed out. */
async function eraseForAllMembers(name: string): Promise<void> {
  const keyPattern = new RegExp(`^${getUserStorageKey('[^:]+', name)}$`);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => keyPattern.test(key));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Creates a store that belongs to the signed-in member. Add it to the list in `userStores.ts`. */
export function createUserStore<State extends object>(
  options: StoreOptions<State> & { retention: Retention },
): Store<State> & { persistence: UserPersistence } {
  const { store, attachKey } = createPersistedStore(options, null);
  const persistence: UserPersistence = {
    retention: options.retention,
    async load(userId) {
      const key = getUserStorageKey(userId, options.name);
      attachKey(key, await readState(key, options));
    },
    async unload(shouldErase) {
      const key = attachKey(null, options.initialState);
      if (shouldErase && key !== null) await AsyncStorage.removeItem(key);
      if (options.retention === 'session') await eraseForAllMembers(options.name);
    },
  };
  return Object.assign(store, { persistence });
}
