import { hash } from 'node:crypto';

import type { Post, PostInput } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError, createSessionError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { listDailyLimitHits } from '../../infrastructure/rate-limits/daily-limits';
import { consumeRateLimits } from '../../infrastructure/rate-limits/rate-limit';
import type { Services } from '../../infrastructure/services';
import { reserveImage } from '../media/image-attachment';
import { loadPost, selectPostJson } from '../posts/post-sql';
import { announceEventJob } from '../push/jobs';
import { selectUser } from '../users/select-user';

function hashContent(input: PostInput): Buffer {
  return hash('sha256', JSON.stringify(input, Object.keys(input).sort()), 'buffer');
}

/** Returns the post that `key` created, as it is now, or undefined if `key` is new. */
async function findRepeatedPost(
  transaction: Database,
  viewer: Viewer,
  key: string,
  input: PostInput,
): Promise<Post | undefined> {
  const firstRequest = await transaction
    .selectFrom('idempotencyKeys')
    .innerJoin('posts', 'posts.id', 'postId')
    .select(['postId', 'contentHash', 'status'])
    .where('idempotencyKeys.authorId', '=', viewer.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (!firstRequest) return undefined;
  const { postId, contentHash, status } = firstRequest;
  const subject = `Idempotency-Key ${JSON.stringify(key)}`;
  if (status === 'deleted') {
    throw new ApiError('idempotency_conflict', `${subject} created a post that is now deleted`);
  }
  if (!contentHash.equals(hashContent(input))) {
    const message = `${subject} created post ${postId} with other content`;
    throw new ApiError('idempotency_conflict', message, { postId });
  }
  return loadPost(transaction, viewer, postId);
}

export function createPost(
  { config, database, jobQueue, pushSender }: Services,
  viewer: Viewer,
  input: PostInput,
  idempotencyKey: string | undefined,
): Promise<Post> {
  return database.transaction().execute(async (transaction) => {
    const authorId = viewer.id;
    // Serializes the author's requests, so a concurrent repeat finds the first one's key.
    await selectUser(transaction, authorId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createSessionError);
    if (idempotencyKey) {
      const repeatedPost = await findRepeatedPost(transaction, viewer, idempotencyKey, input);
      if (repeatedPost) return repeatedPost;
    }

    await consumeRateLimits(transaction, listDailyLimitHits(config, viewer, 'posts'));
    const image = await reserveImage(transaction, authorId, input.imagePath);
    const { post } = await transaction
      .insertInto('posts')
      .values({ ...input, ...image, authorId })
      .returning(selectPostJson(authorId).as('post'))
      .executeTakeFirstOrThrow();
    if (idempotencyKey) {
      await transaction
        .insertInto('idempotencyKeys')
        .values({ authorId, key: idempotencyKey, contentHash: hashContent(input), postId: post.id })
        .execute();
    }
    if (post.category === 'event' && pushSender) {
      await jobQueue.enqueueJob(transaction, announceEventJob, { postId: post.id });
    }
    return post;
  });
}
