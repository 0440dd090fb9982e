import { hash, randomUUID } from 'node:crypto';

import { profileUpdateSchema, type PostCategory } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { validateInput } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { assertNameAvailable } from '../users/name-availability';
import { getDatabaseTime } from './database-time';
import { fetchFirstDocument } from './fetching/fetch-document';
import type { Source } from './importing/import-run';
import { parseInSubprocess } from './parse-in-subprocess';
import { syncSource, type SyncResult } from './sync-source';
import { createWebPageError } from './web-page-error';

export interface SourceInput {
  url: string;
  name: string;
  /** For a feed only. */
  category?: 'news' | 'extra';
}

/**
 * A removed source with the same address or name is resumed, with its author and posts. That is
 * also how a source gets a new address or a new name.
 */
async function storeSource(
  transaction: Database,
  { url, name, category }: { url: string; name: string; category: PostCategory },
): Promise<Source> {
  const urlHash = hash('sha256', url);
  const previousSource = await transaction
    .selectFrom('sources')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['sources.id', 'authorId', 'url'])
    .where(sql<boolean>`url_hash = ${urlHash} or url is null and display_name = ${name}`)
    .orderBy(sql`url_hash = ${urlHash}`, 'desc')
    .executeTakeFirst();
  if (previousSource?.url) throw new Error(`url is already that of source ${previousSource.id}`);

  const authorId = previousSource?.authorId ?? randomUUID();
  await assertNameAvailable(transaction, authorId, name);
  const profile = { displayName: name, verifiedAt: new Date() };
  await transaction
    .insertInto('users')
    // Sign-in accepts only an e-mail address, which this is not.
    .values({ id: authorId, email: `source:${authorId}`, ...profile })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .execute();
  const columns = { url, urlHash, category };
  return transaction
    .insertInto('sources')
    .values({ authorId, ...columns })
    .onConflict((conflict) => conflict.column('authorId').doUpdateSet(columns))
    .returningAll()
    .$narrowType<{ url: string }>()
    .executeTakeFirstOrThrow();
}

/** Stores a source only if it responds with a feed or calendar, and imports that response. */
export async function addSource(
  services: Services,
  input: SourceInput,
): Promise<{ sourceId: number } & SyncResult> {
  const { config, database } = services;
  const name = validateInput(profileUpdateSchema, { displayName: input.name }).displayName!;
  const fetchedAt = await getDatabaseTime(database);
  const { sourceUrl, document } = await fetchFirstDocument(input.url);
  const parsedSource = await parseInSubprocess({
    ...document,
    sourceUrls: [document.url, sourceUrl],
    asOf: fetchedAt.getTime(),
    timeZone: config.communityTimeZone,
    knownKeys: new Set(),
  });
  if (parsedSource.kind === 'page') throw createWebPageError(parsedSource.feedUrls);
  if (parsedSource.kind === 'calendar' && input.category) {
    throw new Error(`category must be absent for a calendar, got "${input.category}"`);
  }
  const category = parsedSource.kind === 'calendar' ? 'event' : (input.category ?? 'news');
  const source = await database
    .transaction()
    .execute((transaction) => storeSource(transaction, { url: sourceUrl, name, category }));
  const response = { document, parsedSource, fetchedAt };
  return { sourceId: source.id, ...(await syncSource(services, source, { response })) };
}
