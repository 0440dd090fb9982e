import {
  normalizeSingleLineText,
  profileUpdateSchema,
  type ProfileUpdate,
  type User,
} from '@quadwire/contract';
import { useFormik, yupToFormErrors, type FormikErrors } from 'formik';
import { useState } from 'react';

import { ApiError } from '../../api/apiError';
import { findUpdatedProfile, updateProfile } from '../../api/services/account.service';
import { setCurrentUser, useCurrentUser } from '../../store/sessionStore';
import { useFormErrorToast } from '../common/useFormErrorToast';
import { useWrite, type WriteState } from '../common/useWrite';

export interface ProfileValues {
  displayName: string;
  faculty: string;
}

export interface ProfileForm {
  /** What was typed, and the current profile in every other field. */
  values: ProfileValues;
  /** Empty until the first submission. */
  errors: FormikErrors<ProfileValues>;
  hasChanges: boolean;
  isSaved: boolean;
  write: WriteState<ProfileUpdate>;
  setFieldValue: (name: keyof ProfileValues, text: string) => void;
  submitForm: () => void;
  /** The submitted name would remove the verified mark, and has not been sent. */
  isAwaitingConfirmation: boolean;
  resolveConfirmation: (shouldSave: boolean) => void;
}

/** The form shared by Profile setup and Edit profile. It sends only the fields that were changed. */
export function useProfileForm(onSaved: (user: User, update: ProfileUpdate) => void): ProfileForm {
  const user = useCurrentUser();
  const showFormError = useFormErrorToast();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [pendingUpdate, setPendingUpdate] = useState<ProfileUpdate | null>(null);
  const storedValues = { displayName: user.displayName ?? '', faculty: user.faculty ?? '' };
  const write = useWrite<ProfileUpdate, User>({
    key: ['profile'],
    sendRequest: updateProfile,
    findResult: findUpdatedProfile,
    onSuccess(updatedUser, update) {
      setCurrentUser(updatedUser);
      setIsConfirmed(true);
      onSaved(updatedUser, update);
    },
    onError(error) {
      if (error instanceof ApiError && error.fieldErrors) formik.setErrors(error.fieldErrors);
      showFormError(error);
    },
  });
  const formik = useFormik<Partial<ProfileValues>>({
    initialValues: {},
    // `validationSchema` would turn '' into undefined, which this schema reads as "unchanged".
    validate: (changes) =>
      profileUpdateSchema
        .validate({ ...storedValues, ...changes }, { abortEarly: false, context: { storedValues } })
        .then(() => ({}), yupToFormErrors),
    async onSubmit(changes): Promise<void> {
      const update = {
        ...profileUpdateSchema.cast(changes),
        ...(user.displayName === null && { isInitialSetup: true }),
      };
      const displayName = update.displayName ?? user.displayName;
      if (user.isVerified && displayName !== user.displayName) setPendingUpdate(update);
      else await write.startWrite(update);
    },
  });

  const values = { ...storedValues, ...formik.values };
  const hasChanges = (['displayName', 'faculty'] as const).some(
    (name) => normalizeSingleLineText(values[name]) !== normalizeSingleLineText(storedValues[name]),
  );
  return {
    values,
    errors: formik.submitCount > 0 ? formik.errors : {},
    hasChanges,
    isSaved: isConfirmed && !hasChanges,
    write,
    setFieldValue(name, text) {
      setIsConfirmed(false);
      void formik.setFieldValue(name, text === storedValues[name] ? undefined : text);
    },
    submitForm: () => void formik.submitForm(),
    isAwaitingConfirmation: pendingUpdate !== null,
    resolveConfirmation(shouldSave) {
      setPendingUpdate(null);
      if (shouldSave && pendingUpdate) void write.startWrite(pendingUpdate);
    },
  };
}
