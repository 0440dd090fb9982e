import { useEffect, useRef, useState } from 'react';

import { ApiError, isCancellation } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { uploadImage } from '../../api/services/publishing.service';
import { i18n } from '../../i18n';
import { useServices } from '../../platform/services';

/** Statuses of refusals that an immediate retry cannot overcome. */
const refusalStatuses = [400, 403, 413, 415, 429];

/** A failed upload. `message` is written for the member. */
export class PhotoUploadError extends Error {}

export interface PhotoUpload {
  /** A fraction from 0 to 1 during an upload, otherwise null. */
  progress: number | null;
  /** Returns the `imagePath`. Rejects with a `PhotoUploadError` unless it was cancelled. */
  uploadPhoto: (imageKey: string) => Promise<string>;
  cancelUpload: () => void;
}

function convertUploadError(error: unknown): Error {
  if (isCancellation(error)) return error;
  const isRefusal = error instanceof ApiError && refusalStatuses.includes(error.status ?? 0);
  return new PhotoUploadError(
    isRefusal ? getErrorMessage(error) : i18n.t('compose.photo.uploadFailed'),
  );
}

export function usePhotoUpload(): PhotoUpload {
  const { draftImageStorage } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  function cancelUpload(): void {
    abortControllerRef.current?.abort();
  }

  useEffect(() => cancelUpload, []);

  async function uploadPhoto(imageKey: string): Promise<string> {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    const formPart = await draftImageStorage.getFormPart(imageKey);
    if (formPart === null) throw new PhotoUploadError(i18n.t('compose.photo.missing'));
    setProgress(0);
    try {
      return await uploadImage(
        formPart,
        // axios throttles progress events, so one can arrive after the request has ended.
        (fraction) => setProgress((current) => (current === null ? null : fraction)),
        abortController.signal,
      );
    } catch (error) {
      throw convertUploadError(error);
    } finally {
      setProgress(null);
    }
  }

  return { progress, uploadPhoto, cancelUpload };
}
