/**
 * Returns a function that loads one key. The keys requested during one turn of the event loop
 * share a call of `loadValues`, which starts after all of them, so no value is ever stale.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let pendingKeys: Key[] = [];
  let pendingValues: Promise<Map<Key, Value>>;
  return async (key) => {
    if (pendingKeys.length === 0) {
      pendingValues = new Promise((resolve) => {
        setImmediate(() => {
          resolve(loadValues(pendingKeys));
          pendingKeys = [];
        });
      });
    }
    pendingKeys.push(key);
    return (await pendingValues).get(key);
  };
}
