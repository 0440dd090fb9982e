import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the entry under `key`, whatever its version. It is empty if absent or unreadable. */
export async function readStoredEntry<State>(
  key: string,
): Promise<{ version?: number; state?: State | null }> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') ?? {};
  } catch {
    return {};
  }
}

/** Returns the state under `key`, or null if it is absent, unreadable or of another version. */
export async function readStoredValue<State>(
  key: string,
  expectedVersion: number,
): Promise<State | null> {
  const { version, state = null } = await readStoredEntry<State>(key);
  return version === expectedVersion ? state : null;
}

/** Returns false if the write failed, as it does on a full disk. */
export async function writeStoredValue(
  key: string,
  version: number,
  state: unknown,
): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ version, state }));
    return true;
  } catch {
    return false;
  }
}
