import { sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/connection';
import type { Services } from '../../../infrastructure/services';
import type { SourceDocument } from '../fetching/fetch-document';
import { IMAGE_PHASE_TIMEOUT_MS } from '../limits';
import { getSeriesKey, type ParsedSource, type SkippedItem } from '../source-item';
import { applyPlan } from './apply-plan';
import { SupersededImportError, writeForImport, type Source } from './import-run';
import { planImport } from './plan-import';
import { listStoredItems } from './stored-items';

export interface SourceResponse {
  document: SourceDocument;
  parsedSource: ParsedSource;
  /** The database's time when the document was requested. */
  fetchedAt: Date;
}

export interface ImportSummary {
  newCount: number;
  changedCount: number;
  missingCount: number;
  skipped: SkippedItem[];
}

export function getStoredDocument(source: Source): SourceDocument | undefined {
  if (source.document === null || source.documentMetadata === null) return undefined;
  return { ...source.documentMetadata, gzipBytes: source.document };
}

/** Stores the document unless a later one is stored, which stops any earlier import. */
async function storeDocument(
  database: Database,
  source: Source,
  { document: { gzipBytes, ...documentMetadata }, fetchedAt }: SourceResponse,
): Promise<void> {
  await database
    .updateTable('sources')
    .set(gzipBytes === source.document ? {} : { document: gzipBytes, documentMetadata })
    .set({ fetchedAt })
    .where('id', '=', source.id)
    .where('url', '=', source.url)
    .where(sql<boolean>`(fetched_at < ${fetchedAt}) is not false`)
    .returning('id')
    .executeTakeFirstOrThrow(() => new SupersededImportError());
}

/** Throws for a well-formed document that a publisher's fault must have produced. */
async function assertPlausible(
  database: Database,
  source: Source,
  { parsedSource: { kind, isEmptyCalendar }, fetchedAt }: SourceResponse,
): Promise<void> {
  const expectedKind = source.category === 'event' ? 'calendar' : 'feed';
  if (kind !== expectedKind) throw new Error(`document must be a ${expectedKind}, got a ${kind}`);
  if (!isEmptyCalendar) return;
  // A small calendar does become empty when its only event or series is called off.
  const seriesKeys = (await listStoredItems(database, source.id))
    .filter(({ eventStart, missingCount }) => eventStart! > fetchedAt && missingCount === 0)
    .map(({ key }) => getSeriesKey(key));
  if (new Set(seriesKeys).size > 1) {
    throw new Error(`calendar is empty, but had ${seriesKeys.length} upcoming events`);
  }
}

/** Brings the source's posts in line with `response`. Returns null if the import is superseded. */
export async function importResponse(
  services: Services,
  source: Source,
  response: SourceResponse,
  signal?: AbortSignal,
): Promise<ImportSummary | null> {
  const { database } = services;
  const { parsedSource, fetchedAt } = response;
  const { items, skipped } = parsedSource;
  await assertPlausible(database, source, response);
  try {
    await storeDocument(database, source, response);
    const storedItems = await listStoredItems(
      database,
      source.id,
      items.map(({ key }) => key),
    );
    const importTime = { asOf: fetchedAt.getTime(), isFirstImport: source.lastSuccessAt === null };
    const plan = planImport(storedItems, parsedSource, importTime);
    const run = { source, fetchedAt, signal, imageDeadlineMs: Date.now() + IMAGE_PHASE_TIMEOUT_MS };
    await applyPlan(services, run, plan);
    await writeForImport(database, run, (transaction) =>
      transaction
        .updateTable('sources')
        .set({ lastSuccessAt: sql`now()`, skippedCount: skipped.length })
        .where('id', '=', source.id)
        .execute(),
    );
    return {
      newCount: plan.newItems.length,
      changedCount: plan.changes.length + plan.privateItems.length,
      missingCount: plan.missingItems.length,
      skipped,
    };
  } catch (error) {
    if (error instanceof SupersededImportError) return null;
    throw error;
  }
}
