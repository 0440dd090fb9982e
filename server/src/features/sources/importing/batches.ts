/** Bounds the duration of a statement, and how long a like waits for a post that is written. */
const BATCH_SIZE = 50;

export async function processInBatches<Entry>(
  entries: Entry[],
  processBatch: (batch: Entry[]) => Promise<unknown>,
): Promise<void> {
  for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
    await processBatch(entries.slice(offset, offset + BATCH_SIZE));
  }
}
