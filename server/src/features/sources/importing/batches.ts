import { splitIntoBatches } from '../../../infrastructure/batches';

/** Bounds the duration of a statement, and how long a like waits for a post that is written. */
const BATCH_SIZE = 50;

export async function processInBatches<Entry>(
  entries: Entry[],
  processBatch: (batch: Entry[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of splitIntoBatches(entries, BATCH_SIZE)) await processBatch(batch);
}
