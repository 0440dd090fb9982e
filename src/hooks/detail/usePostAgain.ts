import type { Post } from '@quadwire/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getApiUrl, getAuthorizationHeaders } from '../../api/client';
import { i18n } from '../../i18n';
import { downloadPhoto } from '../../platform/photoImport';
import { useServices } from '../../platform/services';
import { getDraftValues, replaceDraft } from '../../store/draftStore';
import { useSessionStore } from '../../store/sessionStore';
import { isEventPost } from '../../utils/eventDays';
import { getNextOccurrence } from '../../utils/nextOccurrence';
import { draftFormId, getFormValues, getImageDirectory } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { useIsDraftPublishing } from '../compose/usePublishMutation';

/** Replaces the draft with the next occurrence of the member's own event, and opens Submit. */
export function usePostAgain(post: Post): UseMutationResult<string | null, Error, void> {
  const navigation = useNavigation();
  const { draftImageStorage } = useServices();
  const isDraftPublishing = useIsDraftPublishing();

  /** An image belongs to one post, so the copy is uploaded like a picked photo. */
  async function copyPhoto(): Promise<string | null> {
    const { token } = useSessionStore.getState();
    if (post.imagePath === null || token === null) return null;
    const source = { uri: getApiUrl(post.imagePath), headers: getAuthorizationHeaders(token) };
    return downloadPhoto(source, draftImageStorage, getImageDirectory(post.author.id, draftFormId));
  }

  function removePhoto(imageKey: string | null): void {
    if (imageKey !== null) void draftImageStorage.removeImage(imageKey);
  }

  return useMutation({
    mutationFn: copyPhoto,
    onSuccess(imageKey) {
      if (isDraftPublishing) showToast(i18n.t('events.postAgain.draftIsPublishing'));
      // A member who left during the download may be writing again.
      if (isDraftPublishing || !navigation.isFocused() || !isEventPost(post)) {
        return removePhoto(imageKey);
      }
      removePhoto(getDraftValues().imageKey);
      const period = getNextOccurrence(post, Date.now());
      replaceDraft({ ...getFormValues(post), ...period, imageKey, imagePath: null });
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Submit' }));
    },
    onError: () => showToast(i18n.t('events.postAgain.photoFailed')),
  });
}
