import { MAX_LIKE_ACTIONS_PER_MINUTE, type LikeState } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement, type PreparedStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import {
  buildRateLimitSql,
  createRateLimitError,
  type RateLimit,
} from '../../infrastructure/rate-limits/rate-limit';
import { IS_READABLE_SQL, type PostAccess } from '../posts/post-sql';

const LIKE_LIMIT: RateLimit = {
  name: 'like',
  maxCount: MAX_LIKE_ACTIONS_PER_MINUTE,
  windowSeconds: 60,
  message: `You can like or unlike ${MAX_LIKE_ACTIONS_PER_MINUTE} times a minute.`,
};

interface LikeResult {
  retryAfterSeconds: number | null;
  /** Null if the action was rejected or the viewer may not read the post. */
  likeCount: number | null;
}

/**
 * The rate limit, the like and its count change in one statement. It locks the member, then the
 * post, then the like, as account deletion does, so the two cannot deadlock.
 */
function prepareLikeChange(
  name: string,
  changeSql: string,
): PreparedStatement<PostAccess, LikeResult> {
  return prepareStatement(
    name,
    `with rate_limit as (
      select ${buildRateLimitSql(LIKE_LIMIT, 'member.id')} as retry_after_seconds
      from (select id from users where id = $viewerId for key share) member
    ),
    post as (
      select id, like_count from posts
      where id = $postId and ${IS_READABLE_SQL} and (select retry_after_seconds from rate_limit) = 0
      for no key update
    ),
    change as (${changeSql})
    select (select retry_after_seconds from rate_limit) as "retryAfterSeconds",
      (select like_count from post) + coalesce((select delta from change), 0) as "likeCount"`,
  );
}

const insertLike = prepareLikeChange(
  'insert-like',
  `insert into likes (post_id, user_id) select id, $viewerId from post
  on conflict do nothing returning 1 as delta`,
);

const deleteLike = prepareLikeChange(
  'delete-like',
  `delete from likes where user_id = $viewerId and post_id = (select id from post)
  returning -1 as delta`,
);

export async function setLike(
  pool: pg.Pool,
  access: PostAccess,
  isLiked: boolean,
): Promise<LikeState> {
  const [result] = await (isLiked ? insertLike : deleteLike)(pool, access);
  const { retryAfterSeconds, likeCount } = result!;
  if (retryAfterSeconds) throw createRateLimitError(LIKE_LIMIT, retryAfterSeconds);
  if (likeCount === null) throw createNotFoundError('post', access.postId);
  return { likeCount, isLiked };
}
