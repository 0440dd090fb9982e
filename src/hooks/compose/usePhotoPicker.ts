import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { FormikHelpers } from 'formik';
import { useEffect } from 'react';

import { importPhoto } from '../../platform/photoImport';
import type { PhotoLibrary } from '../../platform/photoLibrary';
import { useServices } from '../../platform/services';
import { usePhotoPickStore } from '../../store/photoPickStore';
import { useCurrentUser } from '../../store/sessionStore';
import { getImageDirectory, type PostFormValues } from '../../utils/postFormValues';
import { useForegroundEffect } from '../common/useForegroundEffect';

/** Each value is a key of `compose.photo`. */
type PhotoErrorReason = 'denied' | 'tooLarge' | 'unreadable';

export interface PhotoPicker {
  /** The picker is open, or its photo is being resized. */
  isBusy: boolean;
  /** Why the last attempt added no photo. */
  errorReason: PhotoErrorReason | null;
  addPhoto: () => void;
  removePhoto: () => void;
}

export function usePhotoPicker(
  {
    values,
    setValues,
  }: Pick<FormikHelpers<PostFormValues>, 'setValues'> & { values: PostFormValues },
  formId: string,
): PhotoPicker {
  const { draftImageStorage, photoLibrary } = useServices();
  const imageDirectory = getImageDirectory(useCurrentUser().id, formId);
  const recoveredAsset = usePhotoPickStore((pick) =>
    pick.formId === formId ? pick.recoveredAsset : null,
  );

  function setImageKey(imageKey: string | null): void {
    void setValues((current) => ({ ...current, imageKey, imagePath: null, imageAltText: '' }));
  }

  const {
    mutate: attachPhoto,
    reset,
    isPending,
    isError,
    data = null,
  } = useMutation({
    async mutationFn(getPhoto: PhotoLibrary['pickPhoto']): Promise<PhotoErrorReason | null> {
      const asset = await getPhoto();
      if (asset === 'cancelled') return null;
      if (asset === 'denied') return 'denied';
      const imageKey = await importPhoto(asset, draftImageStorage, imageDirectory);
      if (imageKey === null) return 'tooLarge';
      setImageKey(imageKey);
      return null;
    },
  });
  const errorReason = isError ? 'unreadable' : data;

  useEffect(() => {
    if (recoveredAsset === null) return;
    usePhotoPickStore.setState({ formId: null, recoveredAsset: null });
    attachPhoto(async () => recoveredAsset);
  }, [attachPhoto, recoveredAsset]);

  // An error ends when the member leaves the form, or returns from the system settings.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused && errorReason !== null) reset();
  }, [errorReason, isFocused, reset]);
  useForegroundEffect(() => errorReason === 'denied' && reset());

  return {
    isBusy: isPending,
    errorReason,
    addPhoto() {
      usePhotoPickStore.setState({ formId });
      attachPhoto(photoLibrary.pickPhoto);
    },
    removePhoto() {
      setImageKey(null);
      if (values.imageKey !== null) void draftImageStorage.removeImage(values.imageKey);
    },
  };
}
