import { sql } from 'kysely';

import { describeError } from '../../infrastructure/operations/describe-error';
import type { Services } from '../../infrastructure/services';
import { getDatabaseTime } from './database-time';
import { fetchDocument } from './fetching/fetch-document';
import { getStoredDocument, importResponse } from './importing/import-response';
import type { ImportSummary, SourceResponse } from './importing/import-response';
import { assertSourceActive, type Source } from './importing/import-run';
import { listStoredItems } from './importing/stored-items';
import { parseInSubprocess } from './parse-in-subprocess';

const MAX_LOGGED_SKIP_COUNT = 10;

/** `summary` is null if the source was removed meanwhile, or another import superseded this one. */
export type SyncResult = { summary: ImportSummary | null } | { errorMessage: string };

async function fetchResponse(
  { config, database }: Services,
  source: Source,
  signal?: AbortSignal,
): Promise<SourceResponse> {
  await assertSourceActive(database, source);
  const fetchedAt = await getDatabaseTime(database);
  const document = await fetchDocument(source.url, getStoredDocument(source), signal);
  const storedItems = await listStoredItems(database, source.id);
  const parsedSource = await parseInSubprocess(
    {
      ...document,
      sourceUrls: [document.url, source.url],
      asOf: fetchedAt.getTime(),
      timeZone: config.communityTimeZone,
      knownKeys: new Set(storedItems.map(({ key }) => key)),
    },
    signal,
  );
  // The page's links are not named, since they can hold the source's secret.
  if (parsedSource.kind === 'page')
    throw new Error('document is a web page, not a feed or calendar');
  return { document, parsedSource, fetchedAt };
}

/** Imports `response`, by default a new one. A fault is recorded, logged and returned. */
export async function syncSource(
  services: Services,
  source: Source,
  { response, signal }: { response?: SourceResponse; signal?: AbortSignal } = {},
): Promise<SyncResult> {
  const logger = services.logger.child({ sourceId: source.id });
  try {
    const sourceResponse = response ?? (await fetchResponse(services, source, signal));
    const summary = await importResponse(services, source, sourceResponse, signal);
    if (summary) {
      const { skipped, ...counts } = summary;
      logger.info({ ...counts, skippedCount: skipped.length }, 'source imported');
      const invalidItems = skipped.filter(({ isPrivate }) => !isPrivate);
      for (const { title, reason } of invalidItems.slice(0, MAX_LOGGED_SKIP_COUNT)) {
        logger.warn({ title, reason }, 'source item skipped');
      }
    }
    return { summary };
  } catch (error) {
    signal?.throwIfAborted();
    logger.warn({ err: error }, 'source import failed');
    const errorMessage = describeError(error);
    await services.database
      .updateTable('sources')
      .set({ lastError: errorMessage, lastErrorAt: sql`now()` })
      .where('id', '=', source.id)
      .execute();
    return { errorMessage };
  }
}
