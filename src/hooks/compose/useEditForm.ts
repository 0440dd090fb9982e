import type { Post } from '@quadwire/contract';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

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
    editedPost: post,
    onPublished(savedPost) {
      upsertPosts([savedPost]);
      eraseStoredChanges();
      showToast(i18n.t('compose.edit.saved'));
      setIsSaved(true);
    },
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

  return { form, hasChanges, isSaved, eraseStoredChanges };
}
