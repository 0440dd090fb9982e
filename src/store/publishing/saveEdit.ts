import type { Post } from '@quadwire/contract';

import { hasErrorReason } from '../../api/apiError';
import { fetchPost } from '../../api/services/posts.service';
import { updatePost } from '../../api/services/publishing.service';
import { sendWrite } from '../../api/writeConfirmation';
import { getPostPatch, mergeEdit, type PostEdit } from '../../utils/postEdit';
import { getFormValues } from '../../utils/postFormValues';

/** Nothing was saved: the member must first choose between the form's values and `post`. */
export class PostConflictError extends Error {
  constructor(readonly post: Post) {
    super(`values conflict with version ${post.version} of post ${post.id}`);
  }
}

/** Sends the fields that `edit` changes in `post`, or in a newer version if they don't overlap. */
export async function saveEdit(
  post: Post,
  edit: PostEdit,
  onLateResult: (post: Post) => void,
): Promise<Post> {
  const publishedValues = getFormValues(post);
  const { values, conflictingGroups } = mergeEdit(edit, publishedValues);
  if (conflictingGroups.length > 0) throw new PostConflictError(post);
  const patch = getPostPatch(values, publishedValues);
  try {
    return await sendWrite({
      key: ['edit', post.id],
      sendRequest: () => updatePost(post.id, { ...patch, expectedVersion: post.version }),
      async findResult() {
        const currentPost = await fetchPost(post.id);
        const unsavedFields = getPostPatch(values, getFormValues(currentPost));
        return Object.keys(patch).some((name) => name in unsavedFields) ? null : currentPost;
      },
      onLateResult,
    });
  } catch (error) {
    if (!hasErrorReason(error, 'post_changed')) throw error;
    return saveEdit(await fetchPost(post.id), edit, onLateResult);
  }
}
