import type { Post } from '@quadwire/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';

import { queryClient } from '../../api/queryClient';
import { useServices } from '../../platform/services';
import { publishPost, type PublishRequest } from '../../store/publishing/publishPost';

interface PublishCallbacks {
  onUploaded: (imagePath: string) => void;
  onSuccess: (post: Post) => void;
  onError: (error: Error) => void;
}

export interface PublishMutation {
  isPending: boolean;
  /** A fraction from 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  /** Ignored while a request is pending. Resolves after the callbacks, also on an error. */
  sendRequest: (request: PublishRequest) => Promise<void>;
  cancelUpload: () => void;
}

export function usePublishMutation({
  onUploaded,
  onSuccess,
  onError,
}: PublishCallbacks): PublishMutation {
  const { draftImageStorage } = useServices();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const mutationKey = [useId()];
  const { isPending, mutateAsync } = useMutation({
    mutationKey,
    mutationFn(request: PublishRequest) {
      abortControllerRef.current = new AbortController();
      return publishPost(request, {
        imageStorage: draftImageStorage,
        signal: abortControllerRef.current.signal,
        onProgress: setUploadProgress,
        onUploaded,
      });
    },
    onSuccess,
    onError,
  });

  async function sendRequest(request: PublishRequest): Promise<void> {
    // Two taps can arrive before `isPending` is rendered.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    await Promise.allSettled([mutateAsync(request)]);
  }

  function cancelUpload(): void {
    abortControllerRef.current?.abort();
  }

  useEffect(() => cancelUpload, []);

  return { isPending, uploadProgress, sendRequest, cancelUpload };
}
