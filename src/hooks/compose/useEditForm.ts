import type { Post } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { upsertPosts } from '../../store/posts';
import type { PublishResult } from '../../store/publishing/publishPost';
import { eraseUnsavedEdit, getUnsavedEdit, storeUnsavedEdit } from '../../store/unsavedEditStore';
import { copyGroups, listChangedGroups, mergeEdit, type FieldGroup } from '../../utils/postEdit';
import { getFormValues, hasSameContent, type PostFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

/** What was changed on another device since the member began to edit. */
export interface RemoteChanges {
  changedGroups: FieldGroup[];
  /** Those that the member has changed too. They cannot save until they have chosen a version. */
  conflictingGroups: FieldGroup[];
  resolveConflict: (choice: 'mine' | 'published') => void;
}

interface EditForm {
  form: PostFormState;
  hasChanges: boolean;
  isSaved: boolean;
  remoteChanges: RemoteChanges;
  eraseStoredChanges: () => void;
}

/**
 * The form of an existing post, into which each newer version of `post` is merged. Changes are
 * stored until they are saved or discarded. Unmounting keeps them: it also happens when the session
 * expires and when Android destroys the activity.
 */
export function useEditForm(post: Post): EditForm {
  const navigation = useNavigation();
  const { draftImageStorage } = useServices();
  const publishedValues = getFormValues(post);
  const [initialEdit] = useState(
    () => getUnsavedEdit(post) ?? { baseValues: publishedValues, values: publishedValues },
  );
  const [baseValues, setBaseValues] = useState(initialEdit.baseValues);
  const [savedValues, setSavedValues] = useState<PostFormValues>();
  const eraseStoredChanges = (): void => eraseUnsavedEdit(post.id, draftImageStorage);

  function handleSaved({ post: savedPost, values: sentValues }: PublishResult): void {
    // A confirmation that follows a lost response can find further changes in the form.
    const currentValues = getUnsavedEdit(savedPost)?.values ?? sentValues;
    if (hasSameContent(currentValues, sentValues)) eraseStoredChanges();
    else storeUnsavedEdit(post.id, { baseValues: sentValues, values: currentValues });
    setBaseValues(sentValues);
    setSavedValues(sentValues);
    upsertPosts([savedPost]);
    const isMerged = listChangedGroups(sentValues, getFormValues(savedPost)).length > 0;
    showToast(i18n.t(isMerged ? 'compose.edit.merged' : 'compose.edit.saved'));
  }

  const form = usePostForm({
    initialValues: initialEdit.values,
    target: { post, baseValues },
    onPublished: handleSaved,
    onConflict(currentPost) {
      upsertPosts([currentPost]);
      if (!navigation.isFocused()) showToast(i18n.t('compose.edit.conflictAfterLeaving'));
    },
  });
  const { values, setValues } = form.formik;
  const mergedEdit = mergeEdit({ baseValues, values }, publishedValues);
  const { conflictingGroups } = mergedEdit;
  const hasChanges = listChangedGroups(mergedEdit.values, publishedValues).length > 0;
  const isSaved = savedValues !== undefined && hasSameContent(values, savedValues);

  const announceRestoredChanges = useEffectEvent(
    () => hasChanges && showToast(i18n.t('compose.edit.restored')),
  );
  useEffect(() => void announceRestoredChanges(), []);

  // The form takes a newer version's values first, and only then is that version its base.
  const hasValuesToAdopt = mergedEdit.adoptedGroups.length > 0;
  if (!hasValuesToAdopt && !shallow(baseValues, mergedEdit.baseValues)) {
    setBaseValues(mergedEdit.baseValues);
  }
  useEffect(() => {
    if (hasValuesToAdopt && !isSaved && !form.isSubmitting) void setValues(mergedEdit.values);
  });

  useEffect(() => {
    if (isSaved) return;
    // A picked photo stays listed until its file is erased.
    const isStored = hasChanges || values.imageKey !== null;
    storeUnsavedEdit(post.id, isStored ? { baseValues, values } : undefined);
  }, [baseValues, hasChanges, isSaved, post.id, values]);

  function resolveConflict(choice: 'mine' | 'published'): void {
    setBaseValues(publishedValues);
    if (choice === 'mine') return;
    if (conflictingGroups.includes('photo')) form.picker.removePhoto();
    void setValues(copyGroups(values, publishedValues, conflictingGroups));
  }

  const changedGroups = listChangedGroups(savedValues ?? initialEdit.baseValues, publishedValues);
  return {
    form,
    hasChanges,
    isSaved,
    remoteChanges: { changedGroups, conflictingGroups, resolveConflict },
    eraseStoredChanges,
  };
}
