import type { Post } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';
import { clearDraft, getDraftValues, renewIdempotencyKey, saveDraft } from '../../store/draftStore';
import { useCurrentUser } from '../../store/sessionStore';
import {
  draftFormId,
  getFormValues,
  getImageDirectory,
  hasSameContent,
} from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePostForm, type PostFormState } from './usePostForm';

interface DraftForm {
  form: PostFormState;
  discardDraft: () => void;
  /** The post that an earlier attempt published from this draft, with other content. */
  earlierPost: Post | undefined;
  /**
   * The member must choose what happens to `earlierPost`. False while another screen has the
   * focus: iOS cannot present the dialog then, and it would block every other modal.
   */
  hasConflict: boolean;
  resolveConflict: (choice: 'update' | 'publishAsNew' | 'cancel') => void;
}

/**
 * The form of a new post. It starts from the stored draft and saves every change to it. Its
 * component must be keyed by `useDraftGeneration`.
 */
export function useDraftForm(onPublished: (post: Post) => void): DraftForm {
  const { draftImageStorage } = useServices();
  const isFocused = useIsFocused();
  const userId = useCurrentUser().id;
  const [initialValues] = useState(getDraftValues);
  // The post outlives `isOpen`, so that the dialog keeps its text while it closes.
  const [conflict, setConflict] = useState<{ post: Post; isOpen: boolean }>();
  const form = usePostForm({
    initialValues,
    onPublished({ post, values: publishedValues }) {
      if (hasSameContent(getDraftValues(), publishedValues)) discardDraft();
      onPublished(post);
    },
    onConflict(post) {
      setConflict({ post, isOpen: true });
      if (!isFocused) showToast(i18n.t('compose.conflict.title'));
    },
  });
  const { values } = form.formik;

  useEffect(() => saveDraft(values), [values]);

  function discardDraft(): void {
    clearDraft();
    void draftImageStorage.removeImages(getImageDirectory(userId, draftFormId));
  }

  return {
    form,
    discardDraft,
    earlierPost: conflict?.post,
    hasConflict: conflict?.isOpen === true && isFocused,
    resolveConflict(choice) {
      if (!conflict?.isOpen) return;
      const { post } = conflict;
      setConflict({ post, isOpen: false });
      if (choice === 'cancel') return;
      if (choice === 'publishAsNew') renewIdempotencyKey();
      const target = choice === 'update' ? { post, baseValues: getFormValues(post) } : undefined;
      void form.mutation.startWrite({ values, target });
    },
  };
}
