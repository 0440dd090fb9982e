import { MAX_PAGE_SIZE } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { formatTimeSql, POST_JSON_SQL } from '../posts/post-sql';

// List statements write parameters as `(select $name)`. The planner then cannot tailor a plan to
// the values, so it keeps one plan per connection: planning takes longer than these queries run.

/** Sort key of a list's row. */
export interface ListPosition {
  /** In a ranked list, the key before `time`. */
  rank?: number;
  time: string;
  id: string;
}

interface PageRequest {
  viewerId: string;
  limit: number;
  /** Null for the first page. */
  after: ListPosition | null;
}

export interface PostPage {
  /** Comma-separated `Post` objects, which are sent without being parsed. */
  itemsJson: string;
  itemCount: number;
  /** Null unless the page is full. */
  lastPosition: ListPosition | null;
  hasMore: boolean;
  /** The database's time and MVCC snapshot when the page was read. */
  asOf: string;
  snapshot: string;
  /** Further fields of the response. */
  extraFields: object | null;
}

interface PageRow {
  itemsJson: string;
  summary: Omit<PostPage, 'itemsJson'>;
}

export type PostList<Filter = object> = (
  pool: pg.Pool,
  request: PageRequest & Filter,
) => Promise<PostPage>;

export const NOW_SQL = '(select now()::timestamptz(3))';
/** One row past the page shows that more follow. */
export const ROW_LIMIT_SQL = '(select $limit::integer + 1)';
/** A constant limit, which makes the planner optimize for the first rows. */
export const MAX_ROW_LIMIT = MAX_PAGE_SIZE + 1;
export const AFTER_TIME_SQL = `(select coalesce($afterTime::timestamptz, 'infinity'))`;
/** Never null, which would end an index scan on a row comparison early. */
export const AFTER_ID_SQL = `(select coalesce($afterId::uuid, '00000000-0000-0000-0000-000000000000'))`;
/** The ids of the page's posts, or null if it is empty. */
export const PAGE_IDS_SQL = '(select array_agg(page.id) filter (where page.number <= $limit))';

/**
 * Defines a paged list. `positionsSql` selects the `ListPosition` columns of the posts that follow
 * `$afterRank`, `$afterTime` and `$afterId`, in list order; these are null on the first page.
 * `extraFieldsSql` is a JSON object, and may use `PAGE_IDS_SQL`.
 */
export function preparePostList<Filter = object>(
  name: string,
  positionsSql: string,
  extraFieldsSql = 'null',
): PostList<Filter> {
  const selectPage = prepareStatement<object, PageRow>(
    name,
    `select
      coalesce(
        string_agg((select ${POST_JSON_SQL}::text from posts where posts.id = page.id), ',')
          filter (where page.number <= $limit::integer),
        '') as "itemsJson",
      json_build_object(
        'itemCount', least(count(*), $limit),
        'lastPosition', json_agg(page.position) filter (where page.number = $limit) -> 0,
        'hasMore', count(*) > $limit,
        'asOf', ${formatTimeSql(NOW_SQL)},
        'snapshot', pg_current_snapshot(),
        'extraFields', ${extraFieldsSql}
      ) as summary
    from (
      select id, positions as position, row_number() over () as number
      from (${positionsSql} limit ${MAX_ROW_LIMIT}) positions
      limit ${ROW_LIMIT_SQL}
    ) page`,
  );
  return async (pool, request) => {
    const { rank: afterRank, time: afterTime, id: afterId } = request.after ?? {};
    const [row] = await selectPage(pool, { afterRank, afterTime, afterId, ...request });
    const { itemsJson, summary } = row!;
    return { itemsJson, ...summary };
  };
}
