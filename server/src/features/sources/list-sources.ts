import type { PostCategory } from '@quadwire/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../../infrastructure/database/connection';
import type { Source } from './importing/import-run';

export interface SourceStatus extends Pick<
  Source,
  'id' | 'authorId' | 'url' | 'lastSuccessAt' | 'lastErrorAt' | 'lastError' | 'skippedCount'
> {
  name: string | null;
  category: PostCategory;
  /** True if the latest check failed. */
  isFailing: boolean;
}

function selectSources(database: Database): SelectQueryBuilder<Tables, 'sources', object> {
  return database.selectFrom('sources').where('url', 'is not', null).orderBy('sources.id');
}

/** Returns undefined if the source is absent or removed. */
export function findSource(database: Database, sourceId: number): Promise<Source | undefined> {
  return selectSources(database)
    .selectAll()
    .where('id', '=', sourceId)
    .$narrowType<{ url: string }>()
    .executeTakeFirst();
}

export function listSourceStatuses(database: Database): Promise<SourceStatus[]> {
  return selectSources(database)
    .innerJoin('users', 'users.id', 'authorId')
    .select(['sources.id', 'authorId', 'displayName as name', 'url', 'category', 'skippedCount'])
    .select(['lastSuccessAt', 'lastErrorAt', 'lastError'])
    .select(
      sql<boolean>`(last_error_at >= coalesce(last_success_at, '-infinity')) is true`.as(
        'isFailing',
      ),
    )
    .$narrowType<{ url: string }>()
    .execute();
}
