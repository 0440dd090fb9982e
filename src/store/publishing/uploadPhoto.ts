import { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { uploadImage } from '../../api/services/publishing.service';
import { isInterruption } from '../../api/writeConfirmation';
import { i18n } from '../../i18n';
import type { DraftImageStorage } from '../../platform/draftImageStorage';

/** Statuses of rejections that an immediate retry would repeat. */
const nonRetryableStatuses = [400, 403, 413, 415, 429];

/** A failed upload. `message` is written for the member. */
export class PhotoUploadError extends Error {}

export interface UploadOptions {
  imageStorage: DraftImageStorage;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1 during the request, and null when it has ended. */
  onProgress: (fraction: number | null) => void;
}

function convertUploadError(error: unknown): unknown {
  if (isInterruption(error)) return error;
  const isClientError =
    error instanceof ApiError && nonRetryableStatuses.includes(error.status ?? 0);
  return new PhotoUploadError(
    isClientError ? getErrorMessage(error) : i18n.t('compose.photo.uploadFailed'),
  );
}

/** Returns the `imagePath`. Rejects with a `PhotoUploadError` unless it was interrupted. */
export async function uploadPhoto(
  imageKey: string,
  { imageStorage, signal, onProgress }: UploadOptions,
): Promise<string> {
  const formPart = await imageStorage.getFormPart(imageKey);
  if (formPart === null) throw new PhotoUploadError(i18n.t('compose.photo.missing'));
  // axios throttles progress events, so one can arrive after the request has ended.
  let isInFlight = true;
  onProgress(0);
  try {
    return await uploadImage(formPart, (fraction) => isInFlight && onProgress(fraction), signal);
  } catch (error) {
    throw convertUploadError(error);
  } finally {
    isInFlight = false;
    onProgress(null);
  }
}
