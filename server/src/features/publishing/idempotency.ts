import { hash } from 'node:crypto';

import type { Post, PostInput } from '@quadwire/contract';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError } from '../../infrastructure/http/api-error';
import type { Viewer } from '../../infrastructure/identity/viewer';
import { loadPost } from '../posts/post-sql';

export function hashContent(input: PostInput): Buffer {
  return hash('sha256', JSON.stringify(input, Object.keys(input).sort()), 'buffer');
}

/** Returns the post that `key` created, as it is now, or undefined if `key` is new. */
export async function findRepeatedPost(
  database: Database,
  viewer: Viewer,
  key: string,
  input: PostInput,
): Promise<Post | undefined> {
  const firstRequest = await database
    .selectFrom('idempotencyKeys')
    .select(['postId', 'contentHash'])
    .where('authorId', '=', viewer.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (!firstRequest) return undefined;
  const { postId, contentHash } = firstRequest;
  const subject = `Idempotency-Key ${JSON.stringify(key)}`;
  if (contentHash === null) {
    throw new ApiError('idempotency_conflict', `${subject} created a post that is now deleted`);
  }
  if (!contentHash.equals(hashContent(input))) {
    const message = `${subject} created post ${postId} with other content`;
    throw new ApiError('idempotency_conflict', message, { postId });
  }
  return loadPost(database, viewer, postId);
}
