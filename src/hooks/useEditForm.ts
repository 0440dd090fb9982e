import type { Post, PostInput } from '@quadwire/contract';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { updatePost } from '../api/services/publishing.service';
import { i18n } from '../i18n';
import { useServices } from '../platform/services';
import { upsertPosts } from '../store/posts';
import { useCurrentUser, useSessionStore } from '../store/sessionStore';
import { getUnsavedEdit, storeUnsavedEdit } from '../store/unsavedEditStore';
import { getFormValues } from '../utils/postFormValues';
import { showToast } from '../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

interface EditForm {
  form: PostFormState;
  hasChanges: boolean;
  isSaved: boolean;
  saveChanges: () => void;
}

/**
 * The form of an existing post; `post` must not change between renders. Changes are stored until
 * the member leaves the screen, so a restart or an expired session does not lose them.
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

  useEffect(() => storeUnsavedEdit(post, hasChanges ? values : null), [post, hasChanges, values]);

  useEffect(
    () => () => {
      const hasSessionEnded = useSessionStore.getState().user === null;
      if (hasSessionEnded) return;
      storeUnsavedEdit(post, null);
      void draftImageStorage.removeImages(imageDirectory);
    },
    [post, draftImageStorage, imageDirectory],
  );

  async function savePost(input: PostInput): Promise<void> {
    upsertPosts([await updatePost(post.id, input)]);
    showToast(i18n.t('compose.edit.saved'));
    setIsSaved(true);
  }

  return { form, hasChanges, isSaved, saveChanges: () => form.submitForm(savePost) };
}
