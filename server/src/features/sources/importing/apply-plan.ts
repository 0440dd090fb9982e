import type { Database } from '../../../infrastructure/database/connection';
import type { Services } from '../../../infrastructure/services';
import type { SourceItem } from '../source-item';
import { processInBatches } from './batches';
import { writeForImport, type ImportRun } from './import-run';
import { resolveItemImage, type ImageOutcome } from './item-image';
import type { ImportPlan } from './plan-import';
import type { StoredItem } from './stored-items';
import { insertItems, recordMissingItem, updateItem, withdrawItem } from './write-items';

/** Writes `plan` in batches. After an interruption, the next import's plan holds the remainder. */
export async function applyPlan(
  services: Services,
  run: ImportRun,
  plan: ImportPlan,
): Promise<void> {
  const { database } = services;

  /** Runs before the batch's transaction, which must not wait for a download. */
  function addImages<Entry extends { item: SourceItem; storedItem?: StoredItem }>(
    entries: Entry[],
  ): Promise<(Entry & ImageOutcome)[]> {
    return Promise.all(
      entries.map(async (entry) => ({
        ...entry,
        ...(await resolveItemImage(services, run, entry.item, entry.storedItem)),
      })),
    );
  }

  function writeEach<Entry>(
    entries: Entry[],
    writeEntry: (transaction: Database, services: Services, entry: Entry) => Promise<void>,
  ): Promise<unknown> {
    return writeForImport(database, run, async (transaction) => {
      for (const entry of entries) await writeEntry(transaction, services, entry);
    });
  }

  await processInBatches(plan.privateItems, (items) => writeEach(items, withdrawItem));
  await processInBatches(plan.missingItems, (items) => writeEach(items, recordMissingItem));
  await processInBatches(plan.changes, async (changes) =>
    writeEach(await addImages(changes), (transaction, _services, change) =>
      updateItem(transaction, services, run.source, change),
    ),
  );
  await processInBatches(plan.newItems, async (items) => {
    const entries = await addImages(items.map((item) => ({ item })));
    await writeForImport(database, run, (transaction) =>
      insertItems(transaction, run.source, entries),
    );
  });
}
