import type { Post } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { clearDraft, getDraftValues, renewIdempotencyKey, saveDraft } from '../../store/draftStore';
import { useCurrentUser } from '../../store/sessionStore';
import { emptyPostValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

interface DraftForm {
  form: PostFormState;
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
  const form = usePostForm({
    initialValues,
    imageDirectory,
    onPublished(post) {
      discardDraft();
      onPublished(post);
    },
    onConflict: ({ postId = null }) => setConflictingPostId(postId),
  });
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

  return {
    form,
    discardDraft,
    hasConflict: conflictingPostId !== null && isFocused,
    resolveConflict(choice) {
      if (conflictingPostId === null) return;
      setConflictingPostId(null);
      if (choice === 'cancel') return;
      if (choice === 'publishAsNew') renewIdempotencyKey();
      const postId = choice === 'update' ? conflictingPostId : undefined;
      void form.mutation.sendRequest({ values, postId });
    },
  };
}
