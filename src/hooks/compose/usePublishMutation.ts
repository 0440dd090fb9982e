import { useIsMutating } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../platform/services';
import {
  publishPost,
  type PublishRequest,
  type PublishResult,
} from '../../store/publishing/publishPost';
import { useSessionStore } from '../../store/sessionStore';
import { draftFormId } from '../../utils/postFormValues';
import { useWrite, type WriteState } from '../common/useWrite';

interface PublishCallbacks {
  onUploaded: (imagePath: string) => void;
  onSuccess: (result: PublishResult) => void;
  onError: (error: Error) => void;
}

export interface PublishMutation extends WriteState<PublishRequest> {
  /** A fraction from 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  cancelUpload: () => void;
}

function getMutationKey(formId: string): string[] {
  return ['publish', formId];
}

/** Also true for a request that an earlier instance of the form started. */
function useIsPublishing(formId: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(formId) }) > 0;
}

export function useIsDraftPublishing(): boolean {
  return useIsPublishing(draftFormId);
}

/** Runs `publishPost`. It continues after an unmount, and its upload stops with the session. */
export function usePublishMutation(
  formId: string,
  { onUploaded, onSuccess, onError }: PublishCallbacks,
): PublishMutation {
  const { draftImageStorage } = useServices();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  function cancelUpload(): void {
    abortControllerRef.current?.abort();
  }

  function sendRequest(request: PublishRequest): Promise<PublishResult> {
    abortControllerRef.current = new AbortController();
    const unsubscribe = useSessionStore.subscribe(({ token }) => token === null && cancelUpload());
    return publishPost(request, {
      imageStorage: draftImageStorage,
      signal: abortControllerRef.current.signal,
      onProgress: setUploadProgress,
      onUploaded,
      onLateResult(result) {
        write.clearError();
        onSuccess(result);
      },
    }).finally(unsubscribe);
  }

  const write = useWrite({ key: getMutationKey(formId), sendRequest, onSuccess, onError });
  return { ...write, isPending: useIsPublishing(formId), uploadProgress, cancelUpload };
}
