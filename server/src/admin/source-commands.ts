import { addSource, type SourceInput } from '../features/sources/add-source';
import {
  findSource,
  listSourceStatuses,
  type SourceStatus,
} from '../features/sources/list-sources';
import { removeSource } from '../features/sources/remove-source';
import { syncSource, type SyncResult } from '../features/sources/sync-source';
import type { Database } from '../infrastructure/database/connection';
import type { Services } from '../infrastructure/services';

const MAX_PRINTED_SKIP_COUNT = 20;
const NO_SOURCES_TEXT = 'no sources; add one with add-source';

function describeResult(sourceId: number, name: string | null, result: SyncResult): string {
  const subject = `source ${sourceId} (${name})`;
  if ('errorMessage' in result) return `${subject}: FAILED, ${result.errorMessage}`;
  if (result.summary === null) return `${subject}: another process has taken over the import`;
  const { newCount, changedCount, missingCount, skipped } = result.summary;
  return [
    `${subject}: ${newCount} new, ${changedCount} changed, ${missingCount} missing, ${skipped.length} skipped`,
    ...skipped
      .slice(0, MAX_PRINTED_SKIP_COUNT)
      .map(({ title, reason }) => `skipped${title === null ? '' : ` "${title}"`}: ${reason}`),
  ].join('\n  ');
}

export async function runAddSource(services: Services, input: SourceInput): Promise<string> {
  const result = await addSource(services, input);
  const text = `added ${describeResult(result.sourceId, input.name, result)}`;
  if ('errorMessage' in result) throw new Error(text);
  return text;
}

/** Prints one result per source, and rejects at the end if any failed. */
export async function runSyncSources(
  services: Services,
  printLine: (line: string) => void,
): Promise<string> {
  const statuses = await listSourceStatuses(services.database);
  const failedIds = [];
  for (const { id, name } of statuses) {
    const source = await findSource(services.database, id);
    if (!source) continue;
    const result = await syncSource(services, source);
    printLine(describeResult(id, name, result));
    if ('errorMessage' in result) failedIds.push(id);
  }
  if (failedIds.length > 0) throw new Error(`import failed for source ${failedIds.join(', ')}`);
  return statuses.length === 0 ? NO_SOURCES_TEXT : `sources imported: ${statuses.length}`;
}

async function describeStatus(database: Database, status: SourceStatus): Promise<string> {
  const { postCount } = await database
    .selectFrom('posts')
    .select(({ fn }) => fn.countAll().as('postCount'))
    .where('authorId', '=', status.authorId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow();
  const { lastSuccessAt, lastErrorAt, lastError } = status;
  return [
    `source ${status.id} (${status.name}): ${status.isFailing ? 'FAILING' : 'ok'}`,
    // The rest of the address can hold a secret.
    `origin: ${new URL(status.url).origin}`,
    `category: ${status.category}`,
    `posts: ${postCount}, skipped items: ${status.skippedCount}`,
    `last success: ${lastSuccessAt?.toISOString() ?? 'none'}`,
    `last error: ${lastErrorAt ? `${lastErrorAt.toISOString()}, ${lastError}` : 'none'}`,
  ].join('\n  ');
}

export async function runListSources({ database }: Services): Promise<string> {
  const statuses = await listSourceStatuses(database);
  const texts = await Promise.all(statuses.map((status) => describeStatus(database, status)));
  return texts.join('\n') || NO_SOURCES_TEXT;
}

export async function runRemoveSource(
  services: Services,
  idText: string,
  shouldDeletePosts: boolean,
): Promise<string> {
  if (!/^\d{1,9}$/.test(idText)) throw new Error('id must be a number that list-sources prints');
  const deletedCount = await removeSource(services, Number(idText), { shouldDeletePosts });
  const postsText = shouldDeletePosts ? `posts deleted: ${deletedCount}` : 'its posts remain';
  return `removed source ${idText}; ${postsText}`;
}
