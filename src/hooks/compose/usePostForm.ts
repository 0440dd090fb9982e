import type { Post } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { Keyboard } from 'react-native';

import { ApiError } from '../../api/apiError';
import { useIsOffline } from '../../store/networkStore';
import type { EditTarget, PublishResult } from '../../store/publishing/publishPost';
import { PostConflictError } from '../../store/publishing/saveEdit';
import { PhotoUploadError } from '../../store/publishing/uploadPhoto';
import { useCurrentUser } from '../../store/sessionStore';
import { draftFormId, findFormErrors, type PostFormValues } from '../../utils/postFormValues';
import { showToast } from '../../utils/toast';
import { useFormErrorToast } from '../common/useFormErrorToast';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import { usePublishMutation, type PublishMutation } from './usePublishMutation';

type PostFormik = ReturnType<typeof useFormik<PostFormValues>>;

interface PostFormOptions {
  initialValues: PostFormValues;
  /** Absent in Submit. */
  target?: EditTarget;
  onPublished: (result: PublishResult) => void;
  /** Receives the published post with which the values conflict. */
  onConflict: (post: Post) => void;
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

/** The state of the form that Submit and Edit share. */
export function usePostForm({
  initialValues,
  target,
  onPublished,
  onConflict,
}: PostFormOptions): PostFormState {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { suspension } = useCurrentUser();
  const showFormError = useFormErrorToast();
  const formId = target?.post.id ?? draftFormId;

  function handleError(error: Error): void {
    if (error instanceof PostConflictError) {
      onConflict(error.post);
    } else if (error instanceof PhotoUploadError) {
      formik.setErrors({ imagePath: error.message });
      if (!navigation.isFocused()) showToast(error.message);
    } else {
      if (error instanceof ApiError && error.fieldErrors) formik.setErrors(error.fieldErrors);
      showFormError(error);
    }
  }

  const mutation = usePublishMutation(formId, {
    onUploaded: (imagePath) => void formik.setFieldValue('imagePath', imagePath, false),
    onSuccess: onPublished,
    onError: handleError,
  });
  const formik: PostFormik = useFormik({
    initialValues,
    validate: (values) =>
      findFormErrors(values, {
        storedEventStart: target?.post.eventStart,
        storedValues: target?.post,
      }),
    validateOnMount: true,
    // Validation replaces all errors, and those from the server must last until the next change.
    validateOnBlur: false,
    onSubmit: (values) => mutation.startWrite({ values, target }),
  });
  const picker = usePhotoPicker(formik, formId);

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
