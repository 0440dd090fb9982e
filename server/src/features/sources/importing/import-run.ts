import type { Selectable } from 'kysely';

import type { Database, Tables } from '../../../infrastructure/database/connection';
import { selectUser } from '../../users/select-user';
import { getActiveSuspension } from '../../users/user-json';

/** A source that is not removed. */
export type Source = Selectable<Tables['sources']> & { url: string };

export interface ImportRun {
  source: Source;
  /** When the response was requested. */
  fetchedAt: Date;
  /** The epoch milliseconds after which no further item's image is downloaded. */
  imageDeadlineMs: number;
  signal?: AbortSignal;
}

/** The source was removed, or an import of a later response has begun and completes the work. */
export class SupersededImportError extends Error {}

/** A suspension waits until the transaction `database` ends, so it can hide that batch's posts. */
export async function assertSourceActive(database: Database, source: Source): Promise<void> {
  const author = await selectUser(database, source.authorId)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  const suspension = getActiveSuspension(author);
  if (suspension) throw new Error(`a moderator has suspended the source until ${suspension.until}`);
}

/** Runs `write` in a transaction, so that two imports of one source never both write. */
export function writeForImport(
  database: Database,
  { source, fetchedAt, signal }: ImportRun,
  write: (transaction: Database) => Promise<unknown>,
): Promise<unknown> {
  signal?.throwIfAborted();
  return database.transaction().execute(async (transaction) => {
    await assertSourceActive(transaction, source);
    await transaction
      .selectFrom('sources')
      .select('id')
      .where('id', '=', source.id)
      .where('fetchedAt', '=', fetchedAt)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new SupersededImportError());
    return write(transaction);
  });
}
