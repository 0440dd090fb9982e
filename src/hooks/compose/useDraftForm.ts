import type { Post, PostInput } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { hasErrorReason } from '../../api/apiError';
import { createPost, updatePost } from '../../api/services/publishing.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import {
  clearDraft,
  getDraftValues,
  getIdempotencyKey,
  renewIdempotencyKey,
  saveDraft,
} from '../../store/draftStore';
import { useCurrentUser } from '../../store/sessionStore';
import { emptyPostValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

interface DraftForm {
  form: PostFormState;
  publishDraft: () => void;
  discardDraft: () => void;
  /**
   * An earlier attempt published this draft with other content. False while another screen has the
   * focus: iOS cannot present the dialog then, and it would block every other modal.
   */
  hasConflict: boolean;
  resolveConflict: (choice: 'update' | 'publishAsNew' | 'cancel') => void;
}

/** The form of a new post. It starts from the stored draft and saves every change to it. */
export function useDraftForm(onPublished: (post: Post) => void): DraftForm {
  const { draftImageStorage } = useServices();
  const isFocused = useIsFocused();
  const imageDirectory = `${useCurrentUser().id}/draft`;
  const [initialValues] = useState(getDraftValues);
  const [conflictingPostId, setConflictingPostId] = useState<string | null>(null);
  const form = usePostForm({ initialValues, imageDirectory });
  const { values, resetForm } = form.formik;

  useEffect(() => saveDraft(values), [values]);

  useEffect(() => {
    if (conflictingPostId !== null && !isFocused) showToast(i18n.t('compose.conflict.title'));
  }, [conflictingPostId, isFocused]);

  function discardDraft(): void {
    clearDraft();
    resetForm({ values: emptyPostValues });
    void draftImageStorage.removeImages(imageDirectory);
  }

  function finishPublishing(post: Post): void {
    discardDraft();
    onPublished(post);
  }

  async function publishAsNew(input: PostInput): Promise<void> {
    finishPublishing(await createPost(input, renewIdempotencyKey()));
  }

  async function publishInput(input: PostInput): Promise<void> {
    try {
      finishPublishing(await createPost(input, getIdempotencyKey()));
    } catch (error) {
      if (!hasErrorReason(error, 'idempotency_conflict')) throw error;
      // Without `postId` the earlier post has been deleted, so there is nothing to choose.
      if (error.postId === undefined) await publishAsNew(input);
      else setConflictingPostId(error.postId);
    }
  }

  return {
    form,
    publishDraft: () => form.submitForm(publishInput),
    discardDraft,
    hasConflict: conflictingPostId !== null && isFocused,
    resolveConflict(choice) {
      if (conflictingPostId === null) return;
      setConflictingPostId(null);
      if (choice === 'publishAsNew') form.submitForm(publishAsNew);
      if (choice === 'update') {
        form.submitForm((input) => updatePost(conflictingPostId, input).then(finishPublishing));
      }
    },
  };
}
