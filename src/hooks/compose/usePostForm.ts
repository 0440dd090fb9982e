import type { Post } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { Keyboard } from 'react-native';

import { ApiError, isCancellation } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useIsOffline } from '../../store/networkStore';
import { PhotoUploadError } from '../../store/publishing/uploadPhoto';
import { useCurrentUser } from '../../store/sessionStore';
import { findFormErrors, type PostFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { usePublishMutation, type PublishMutation } from './usePublishMutation';

type PostFormik = ReturnType<typeof useFormik<PostFormValues>>;

interface PostFormOptions {
  initialValues: PostFormValues;
  /** The directory in `DraftImageStorage` for picked photos. */
  imageDirectory: string;
  editedPost?: Post;
  onPublished: (post: Post) => void;
  /** Handles a response with status 409, for which the form then shows no error. */
  onConflict?: (error: ApiError) => void;
}

export interface PostFormState {
  formik: PostFormik;
  picker: PhotoPicker;
  mutation: PublishMutation;
  /** False while offline, suspended, or waiting for a photo. */
  canSubmit: boolean;
  isSubmitting: boolean;
  /** Validates the values and publishes them. */
  submitForm: () => void;
}

/** Shows `error` on its fields. A toast shows it if it has none, or if the form is not visible. */
function reportError(error: unknown, { setErrors }: PostFormik, isFormVisible: boolean): void {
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
  editedPost,
  onPublished,
  onConflict,
}: PostFormOptions): PostFormState {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { suspension } = useCurrentUser();
  const mutation = usePublishMutation({
    onUploaded: (imagePath) => void formik.setFieldValue('imagePath', imagePath, false),
    onSuccess: onPublished,
    onError(error) {
      if (onConflict && error instanceof ApiError && error.status === 409) onConflict(error);
      else reportError(error, formik, navigation.isFocused());
    },
  });
  const formik: PostFormik = useFormik({
    initialValues,
    validate: (values) => findFormErrors(values, { storedEventStart: editedPost?.eventStart }),
    validateOnMount: true,
    // Validation replaces all errors, and those from the server must last until the next change.
    validateOnBlur: false,
    onSubmit: (values) => mutation.sendRequest({ values, postId: editedPost?.id }),
  });
  const picker = usePhotoPicker(formik, imageDirectory);

  return {
    formik,
    picker,
    mutation,
    canSubmit: !isOffline && suspension === null && !picker.isBusy,
    isSubmitting: formik.isSubmitting || mutation.isPending,
    submitForm() {
      Keyboard.dismiss();
      void formik.submitForm();
    },
  };
}
