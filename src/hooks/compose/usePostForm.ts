import type { PostInput, PostValidationContext } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikHelpers } from 'formik';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { ApiError, isCancellation } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useIsOffline } from '../../store/networkStore';
import { useCurrentUser } from '../../store/sessionStore';
import { findFormErrors, getPostInput, type PostFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { PhotoUploadError, usePhotoUpload, type PhotoUpload } from './usePhotoUpload';

type PostSaver = (input: PostInput) => Promise<void>;
type Helpers = FormikHelpers<PostFormValues>;

interface PostFormOptions extends PostValidationContext {
  initialValues: PostFormValues;
  /** The directory in `DraftImageStorage` for picked photos. */
  imageDirectory: string;
}

export interface PostFormState {
  formik: ReturnType<typeof useFormik<PostFormValues>>;
  picker: PhotoPicker;
  upload: PhotoUpload;
  /** False while offline, suspended, or waiting for a photo. */
  canSubmit: boolean;
  /** Validates, uploads the photo and calls `savePost`. Ignored during another submission. */
  submitForm: (savePost: PostSaver) => void;
}

/** Shows `error` on its fields. A toast shows it if it has none, or if the form is not visible. */
function reportError(error: unknown, { setErrors }: Helpers, isFormVisible: boolean): void {
  if (error instanceof PhotoUploadError) {
    setErrors({ imagePath: error.message });
    if (!isFormVisible) showToast(error.message);
  } else if (!isCancellation(error)) {
    const fieldErrors = error instanceof ApiError && error.fieldErrors;
    if (fieldErrors) setErrors(fieldErrors);
    if (!fieldErrors || !isFormVisible) showToast(getErrorMessage(error));
  }
}

/** The state of the form that Submit and Edit share. */
export function usePostForm({
  initialValues,
  imageDirectory,
  storedEventStart,
}: PostFormOptions): PostFormState {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { suspension } = useCurrentUser();
  const upload = usePhotoUpload();
  // A ref, because two taps can arrive before `isSubmitting` is rendered.
  const activeSaverRef = useRef<PostSaver>(null);

  /** Reuses an earlier upload, so that a retry repeats the same request body. */
  async function saveValues(values: PostFormValues, helpers: Helpers): Promise<void> {
    const { imageKey } = values;
    let { imagePath } = values;
    if (imageKey !== null && imagePath === null) {
      imagePath = await upload.uploadPhoto(imageKey);
      await helpers.setFieldValue('imagePath', imagePath, false);
    }
    try {
      await activeSaverRef.current?.(getPostInput({ ...values, imagePath }));
    } catch (error) {
      const isUploadReused = imageKey !== null && values.imagePath !== null;
      const isUploadRefused = error instanceof ApiError && !!error.fieldErrors?.imagePath;
      if (!isUploadReused || !isUploadRefused) throw error;
      // The earlier upload has expired, or belongs to the post of an earlier attempt.
      await saveValues({ ...values, imagePath: null }, helpers);
    }
  }

  const formik = useFormik<PostFormValues>({
    initialValues,
    validate: (values) => findFormErrors(values, { storedEventStart }),
    validateOnMount: true,
    // Validation replaces all errors, and those from the server must last until the next change.
    validateOnBlur: false,
    onSubmit: (values, helpers) =>
      saveValues(values, helpers).catch((error: unknown) =>
        reportError(error, helpers, navigation.isFocused()),
      ),
  });
  const picker = usePhotoPicker(formik, imageDirectory);

  function submitForm(savePost: PostSaver): void {
    if (activeSaverRef.current !== null) return;
    activeSaverRef.current = savePost;
    Keyboard.dismiss();
    void formik.submitForm().finally(() => {
      activeSaverRef.current = null;
    });
  }

  const canSubmit = !isOffline && suspension === null && !picker.isBusy;
  return { formik, picker, upload, canSubmit, submitForm };
}
