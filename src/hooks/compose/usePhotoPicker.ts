import type { FormikHelpers } from 'formik';
import { useState } from 'react';

import { importPhoto, pickPhoto } from '../../platform/photoPicker';
import { useServices } from '../../platform/services';
import type { PostFormValues } from '../../utils/postFormValues';

/** Each value is a key of `compose.photo`. */
type PhotoProblem = 'denied' | 'tooLarge' | 'unreadable';

export interface PhotoPicker {
  /** The picker is open, or its photo is being resized. */
  isBusy: boolean;
  /** Why the last attempt added no photo. */
  problem: PhotoProblem | null;
  addPhoto: () => Promise<void>;
  removePhoto: () => void;
}

export function usePhotoPicker(
  {
    values,
    setValues,
  }: Pick<FormikHelpers<PostFormValues>, 'setValues'> & { values: PostFormValues },
  imageDirectory: string,
): PhotoPicker {
  const { draftImageStorage } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);

  function setImageKey(imageKey: string | null): void {
    void setValues((current) => ({ ...current, imageKey, imagePath: null, imageAltText: '' }));
  }

  async function pickAndImportPhoto(): Promise<PhotoProblem | null> {
    const asset = await pickPhoto();
    if (asset === 'cancelled') return null;
    if (asset === 'denied') return 'denied';
    const imageKey = await importPhoto(asset, draftImageStorage, imageDirectory);
    if (imageKey === null) return 'tooLarge';
    setImageKey(imageKey);
    return null;
  }

  async function addPhoto(): Promise<void> {
    setIsBusy(true);
    setProblem(null);
    setProblem(await pickAndImportPhoto().catch(() => 'unreadable' as const));
    setIsBusy(false);
  }

  function removePhoto(): void {
    setImageKey(null);
    if (values.imageKey !== null) void draftImageStorage.removeImage(values.imageKey);
  }

  return { isBusy, problem, addPhoto, removePhoto };
}
