import type { Post, PostInput } from '@quadwire/contract';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { updatePost } from '../../api/services/publishing.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { upsertPosts } from '../../store/posts';
import { useCurrentUser } from '../../store/sessionStore';
import { getUnsavedEdit, storeUnsavedEdit } from '../../store/unsavedEditStore';
import { getFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

interface EditForm {
  form: PostFormState;
  hasChanges: boolean;
  isSaved: boolean;
  saveChanges: () => void;
  eraseStoredChanges: () => void;
}

/**
 * The form of an existing post; `post` must not change between renders. Changes are stored until
 * they are saved or discarded. Unmounting keeps them: it also happens when the session expires and
 * when Android destroys the activity.
 */
export function useEditForm(post: Post): EditForm {
  const { draftImageStorage } = useServices();
  const imageDirectory = `${useCurrentUser().id}/edit`;
  const [restoredValues] = useState(() => getUnsavedEdit(post));
  const [isSaved, setIsSaved] = useState(false);
  const publishedValues = getFormValues(post);
  const form = usePostForm({
    initialValues: restoredValues ?? publishedValues,
    imageDirectory,
    storedEventStart: post.eventStart,
  });
  const { values } = form.formik;
  const hasChanges = !shallow(values, publishedValues);

  useEffect(() => {
    if (restoredValues !== null) showToast(i18n.t('compose.edit.restored'));
  }, [restoredValues]);

  const unsavedValues = hasChanges && !isSaved ? values : null;
  useEffect(() => storeUnsavedEdit(post, unsavedValues), [post, unsavedValues]);

  function eraseStoredChanges(): void {
    storeUnsavedEdit(post, null);
    void draftImageStorage.removeImages(imageDirectory);
  }

  async function savePost(input: PostInput): Promise<void> {
    upsertPosts([await updatePost(post.id, input)]);
    eraseStoredChanges();
    showToast(i18n.t('compose.edit.saved'));
    setIsSaved(true);
  }

  return {
    form,
    hasChanges,
    isSaved,
    saveChanges: () => form.submitForm(savePost),
    eraseStoredChanges,
  };
}
