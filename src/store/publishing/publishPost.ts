import type { Post } from '@quadwire/contract';

import { ApiError } from '../../api/apiError';
import { fetchPost } from '../../api/services/posts.service';
import { createPost } from '../../api/services/publishing.service';
import { getPostInput, type PostFormValues } from '../../utils/postFormValues';
import { getIdempotencyKey, renewIdempotencyKey } from '../draftStore';
import { PostConflictError, saveEdit } from './saveEdit';
import { uploadPhoto, type UploadOptions } from './uploadPhoto';

/** A published post, and its values when the member began to change them. */
export interface EditTarget {
  post: Post;
  baseValues: PostFormValues;
}

export interface PublishRequest {
  /** Must be valid. */
  values: PostFormValues;
  /** Without it, a post is created with the draft's idempotency key. */
  target?: EditTarget;
}

export interface PublishResult {
  post: Post;
  /** The request's values, with the `imagePath` of their photo. */
  values: PostFormValues;
}

interface PublishOptions extends UploadOptions {
  /** The caller keeps `imagePath` in its values, so that a retry repeats the same request body. */
  onUploaded: (imagePath: string) => void;
  /** Called if an edit that was rejected with a connection error turns out to be saved. */
  onLateResult: (result: PublishResult) => void;
}

/** Uploads the photo unless `values` has its `imagePath`, then creates or updates the post. */
export async function publishPost(
  request: PublishRequest,
  options: PublishOptions,
): Promise<PublishResult> {
  const { target } = request;
  const values = { ...request.values };
  const isUploadReused = values.imageKey !== null && values.imagePath !== null;
  if (values.imageKey !== null && values.imagePath === null) {
    values.imagePath = await uploadPhoto(values.imageKey, options);
    options.onUploaded(values.imagePath);
  }

  try {
    const post = await (target
      ? saveEdit(target.post, { baseValues: target.baseValues, values }, (savedPost) =>
          options.onLateResult({ post: savedPost, values }),
        )
      : createPost(getPostInput(values), getIdempotencyKey()));
    return { post, values };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (isUploadReused && error.fieldErrors?.imagePath) {
      // The earlier upload has expired, or belongs to the post of an earlier attempt.
      return publishPost({ target, values: { ...values, imagePath: null } }, options);
    }
    if (error.reason !== 'idempotency_conflict') throw error;
    if (error.postId !== undefined) throw new PostConflictError(await fetchPost(error.postId));
    // The post that the key created has been deleted.
    renewIdempotencyKey();
    return publishPost({ values }, options);
  }
}
