import { randomUUID } from 'node:crypto';

import type { Post, PostInput } from '@quadwire/contract';

import { isDatabaseUnavailable } from '../../infrastructure/database/errors';
import { prepareStatement, type Executor } from '../../infrastructure/database/named-sql';
import { createSessionError, createSuspensionError } from '../../infrastructure/http/api-error';
import { hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { getDailyLimit } from '../../infrastructure/rate-limits/daily-limits';
import {
  buildRateLimitSql,
  createRateLimitError,
} from '../../infrastructure/rate-limits/rate-limit';
import type { Services } from '../../infrastructure/services';
import { announceEventJob } from '../events/announce-event';
import { NO_IMAGE, reserveImage } from '../media/image-attachment';
import type { StoredImage } from '../media/store-image';
import { POST_JSON_SQL } from '../posts/post-sql';
import { selectUser } from '../users/select-user';
import { IS_SUSPENDED_SQL } from '../users/user-sql';
import { findRepeatedPost, hashContent } from './idempotency';
import { INSERT_POSTS_SQL, serializePosts } from './insert-posts';

const POST_LIMIT = getDailyLimit('posts');

/**
 * Writes the daily limit's hit, the post and its key in one statement. Returns no row if the member
 * is deleted or the key is used. A concurrent use of the key violates its primary key instead.
 */
const insertMemberPost = prepareStatement<
  { viewerId: string; emailHash: string; posts: string; key: string | null; contentHash: Buffer },
  { retryAfterSeconds: number; isSuspended: boolean; post: Post | null }
>(
  'insert-member-post',
  `with rate_limit as (
    select ${buildRateLimitSql(POST_LIMIT, '$emailHash')} as retry_after_seconds, is_suspended
    from (select ${IS_SUSPENDED_SQL} as is_suspended
      from users where id = $viewerId for key share) member
    where not exists (select from idempotency_keys where author_id = $viewerId and key = $key)
  ),
  new_post as (
    ${INSERT_POSTS_SQL} where (select retry_after_seconds = 0 and not is_suspended from rate_limit)
    returning id, ${POST_JSON_SQL} as post
  ),
  new_key as (
    insert into idempotency_keys (author_id, key, content_hash, post_id)
    select $viewerId, $key, $contentHash, id from new_post where $key is not null
  )
  select retry_after_seconds as "retryAfterSeconds", is_suspended as "isSuspended",
    (select post from new_post) from rate_limit`,
);

function publishPost(
  { config, database, pool, jobQueue, pushSender }: Services,
  viewer: Viewer,
  input: PostInput,
  key: string | null,
): Promise<Post> {
  async function insertPost(
    executor: Executor,
    image: StoredImage | typeof NO_IMAGE,
  ): Promise<Post> {
    const [result] = await insertMemberPost(executor, {
      viewerId: viewer.id,
      emailHash: hashEmail(config, viewer.email),
      posts: serializePosts([{ ...input, ...image, id: randomUUID(), authorId: viewer.id }]),
      key,
      contentHash: hashContent(input),
    });
    if (!result) throw createSessionError();
    if (result.isSuspended) throw createSuspensionError(viewer.id);
    if (!result.post) throw createRateLimitError(POST_LIMIT, result.retryAfterSeconds);
    return result.post;
  }

  const shouldAnnounce = input.category === 'event' && pushSender !== null;
  if (input.imagePath === null && !shouldAnnounce) return insertPost(pool, NO_IMAGE);
  return database.transaction().execute(async (transaction) => {
    // Account deletion also locks the member before the image.
    await selectUser(transaction, viewer.id)
      .forKeyShare()
      .executeTakeFirstOrThrow(createSessionError);
    const image = await reserveImage(transaction, viewer.id, input.imagePath);
    const post = await insertPost(transaction, image);
    if (shouldAnnounce) {
      await jobQueue.enqueueJob(transaction, announceEventJob, { postId: post.id });
    }
    return post;
  });
}

/** Publishes a member's post within the daily limit, once for each `idempotencyKey`. */
export function createPost(
  services: Services,
  viewer: Viewer,
  input: PostInput,
  idempotencyKey: string | null = null,
): Promise<Post> {
  return publishPost(services, viewer, input, idempotencyKey).catch(async (error: Error) => {
    // A repeated request fails on the key, the image or the limit, once the first has committed.
    if (idempotencyKey === null || isDatabaseUnavailable(error)) throw error;
    const repeatedPost = await findRepeatedPost(services.database, viewer, idempotencyKey, input);
    if (!repeatedPost) throw error;
    return repeatedPost;
  });
}
