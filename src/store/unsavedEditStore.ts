import type { Post } from '@quadwire/contract';

import type { DraftImageStorage } from '../platform/draftImageStorage';
import type { PostEdit } from '../utils/postEdit';
import { emptyPostValues, getFormValues } from '../utils/postFormValues';
import { createUserStore } from './persistedStore';

/** Version 1 held one edit, and the `editedAt` of its post in place of `baseValues`. */
type Version1Edit = Pick<Post, 'id' | 'editedAt'> & Pick<PostEdit, 'values'>;

interface UnsavedEdits {
  editsByPostId: Record<string, PostEdit | Version1Edit | undefined>;
}

export const unsavedEditStore = createUserStore<UnsavedEdits>({
  name: 'unsavedEdit',
  version: 2,
  retention: 'account',
  initialState: { editsByPostId: {} },
  fromStored(stored, storedVersion) {
    if (storedVersion !== 1) return stored;
    const { edit } = stored as { edit?: Version1Edit | null };
    return { editsByPostId: edit ? { [edit.id]: edit } : {} };
  },
});

export function getUnsavedEdit(post: Post): PostEdit | undefined {
  const edit = unsavedEditStore.getState().editsByPostId[post.id];
  if (edit === undefined || 'baseValues' in edit) return edit;
  // Against an empty base, each text that differs from the published one is a conflict.
  const baseValues = edit.editedAt === post.editedAt ? getFormValues(post) : emptyPostValues;
  return { baseValues, values: edit.values };
}

export function storeUnsavedEdit(postId: string, edit: PostEdit | undefined): void {
  unsavedEditStore.setState(({ editsByPostId }) => ({
    editsByPostId: { ...editsByPostId, [postId]: edit },
  }));
}

/** Erases the stored changes to a post, with their photo. */
export function eraseUnsavedEdit(postId: string, imageStorage: DraftImageStorage): void {
  const imageKey = unsavedEditStore.getState().editsByPostId[postId]?.values.imageKey;
  storeUnsavedEdit(postId, undefined);
  if (imageKey) void imageStorage.removeImage(imageKey);
}
