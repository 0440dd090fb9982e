import type { ErrorReason } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement, type PreparedStatement } from '../../infrastructure/database/named-sql';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error';
import {
  buildRateLimitSql,
  createRateLimitError,
  type RateLimit,
} from '../../infrastructure/rate-limits/rate-limit';
import { IS_READABLE_SQL, type PostAccess } from './post-sql';

/** A row for one member and one post, which a trigger counts in a column of the post. */
interface CountedMark {
  table: 'likes' | 'attendances';
  countColumn: string;
  rateLimit: RateLimit;
  /** SQL on `posts` for the `ErrorReason` with which an insert is rejected, or null. */
  rejectionSql?: string;
}

interface ChangeResult {
  retryAfterSeconds: number | null;
  rejection: ErrorReason | null;
  /** Null if the rate limit was exceeded or the viewer may not read the post. */
  markCount: number | null;
}

/** Inserts or deletes the viewer's mark, and returns the post's new count. */
type MarkSetter = (pool: pg.Pool, access: PostAccess, isMarked: boolean) => Promise<number>;

/**
 * The rate limit, the mark and its count change in one statement. It locks the member, then the
 * post, then the mark, as account deletion does, so the two cannot deadlock.
 */
function prepareChange(
  name: string,
  { countColumn, rateLimit, rejectionSql = 'null' }: CountedMark,
  changeSql: string,
): PreparedStatement<PostAccess, ChangeResult> {
  return prepareStatement(
    name,
    `with rate_limit as (
      select ${buildRateLimitSql(rateLimit, 'member.id')} as retry_after_seconds
      from (select id from users where id = $viewerId for key share) member
    ),
    post as (
      select id, ${countColumn} as mark_count, ${rejectionSql} as rejection from posts
      where id = $postId and ${IS_READABLE_SQL} and (select retry_after_seconds from rate_limit) = 0
      for no key update
    ),
    change as (${changeSql})
    select (select retry_after_seconds from rate_limit) as "retryAfterSeconds",
      (select rejection from post),
      (select mark_count from post) + coalesce((select delta from change), 0) as "markCount"`,
  );
}

export function createMarkSetter(mark: CountedMark): MarkSetter {
  const { table } = mark;
  const insertMark = prepareChange(
    `insert-into-${table}`,
    mark,
    `insert into ${table} (post_id, user_id) select id, $viewerId from post where rejection is null
    on conflict do nothing returning 1 as delta`,
  );
  const deleteMark = prepareChange(
    `delete-from-${table}`,
    { ...mark, rejectionSql: undefined },
    `delete from ${table} where user_id = $viewerId and post_id = (select id from post)
    returning -1 as delta`,
  );

  return async (pool, access, isMarked) => {
    const [result] = await (isMarked ? insertMark : deleteMark)(pool, access);
    const { retryAfterSeconds, rejection, markCount } = result!;
    if (retryAfterSeconds) throw createRateLimitError(mark.rateLimit, retryAfterSeconds);
    if (markCount === null) throw createNotFoundError('post', access.postId);
    if (rejection !== null) {
      throw new ApiError(rejection, `post ${access.postId} accepts no ${table}: ${rejection}`);
    }
    return markCount;
  };
}
