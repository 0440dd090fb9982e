import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the state under `key`, or null if it is absent, unreadable or of another version. */
export async function readStoredValue<State>(
  key: string,
  expectedVersion: number,
): Promise<State | null> {
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
    return stored.version === expectedVersion ? (stored.state ?? null) : null;
  } catch {
    return null;
  }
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
