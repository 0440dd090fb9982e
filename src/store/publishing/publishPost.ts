import type { Post } from '@quadwire/contract';

import { ApiError } from '../../api/apiError';
import { createPost, updatePost } from '../../api/services/publishing.service';
import { getPostInput, type PostFormValues } from '../../utils/postFormValues';
import { getIdempotencyKey, renewIdempotencyKey } from '../draftStore';
import { uploadPhoto, type UploadOptions } from './uploadPhoto';

export interface PublishRequest {
  /** Must be valid. */
  values: PostFormValues;
  /** The post to update. Without it, a post is created with the draft's idempotency key. */
  postId?: string;
}

interface PublishOptions extends UploadOptions {
  /** The caller keeps `imagePath` in its values, so that a retry repeats the same request body. */
  onUploaded: (imagePath: string) => void;
}

/** Uploads the photo unless `values` has its `imagePath`, then creates or updates the post. */
export async function publishPost(request: PublishRequest, options: PublishOptions): Promise<Post> {
  const { postId } = request;
  const values = { ...request.values };
  const isUploadReused = values.imageKey !== null && values.imagePath !== null;
  if (values.imageKey !== null && values.imagePath === null) {
    values.imagePath = await uploadPhoto(values.imageKey, options);
    options.onUploaded(values.imagePath);
  }

  const input = getPostInput(values);
  try {
    return await (postId ? updatePost(postId, input) : createPost(input, getIdempotencyKey()));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (isUploadReused && error.fieldErrors?.imagePath) {
      // The earlier upload has expired, or belongs to the post of an earlier attempt.
      return publishPost({ ...request, values: { ...values, imagePath: null } }, options);
    }
    if (error.reason === 'idempotency_conflict' && error.postId === undefined) {
      // The post that the key created has been deleted.
      renewIdempotencyKey();
      return publishPost({ ...request, values }, options);
    }
    throw error;
  }
}
