import type { Selectable } from 'kysely';
import { sql } from 'kysely';

import type { Database, Tables } from '../../../infrastructure/database/connection';
import type { PostRow } from '../../posts/lock-post';

export type StoredItem = Selectable<Tables['sourceItems']> & Pick<PostRow, 'status' | 'eventStart'>;

/** Lists a source's items that have one of `keys`, its current events and deleted occurrences. */
export function listStoredItems(
  database: Database,
  sourceId: number,
  keys: string[] = [],
): Promise<StoredItem[]> {
  return database
    .selectFrom('sourceItems')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('sourceItems')
    .select(['status', 'eventStart'])
    .where('sourceId', '=', sourceId)
    .where(
      sql<boolean>`(key = any(${keys}) or event_effective_end > now()
        or status = 'deleted' and key like '%/%')`,
    )
    .execute();
}
