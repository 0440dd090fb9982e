import type { Post } from '@quadwire/contract';

import type { PostFormValues } from '../utils/postFormValues';
import { createUserStore } from './persistedStore';

interface UnsavedEdit extends Pick<Post, 'id' | 'editedAt'> {
  values: PostFormValues;
}

export const unsavedEditStore = createUserStore<{ edit: UnsavedEdit | null }>({
  name: 'unsavedEdit',
  version: 1,
  retention: 'account',
  initialState: { edit: null },
});

/** Returns the stored changes if they were made to this version of `post`, otherwise null. */
export function getUnsavedEdit({ id, editedAt }: Post): PostFormValues | null {
  const { edit } = unsavedEditStore.getState();
  return edit?.id === id && edit.editedAt === editedAt ? edit.values : null;
}

export function storeUnsavedEdit({ id, editedAt }: Post, values: PostFormValues | null): void {
  unsavedEditStore.setState({ edit: values && { id, editedAt, values } });
}
