import { profileUpdateSchema } from '@quadwire/contract';
import { useFormik, yupToFormErrors } from 'formik';

import { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { useCurrentUser } from '../../store/sessionStore';
import { showToast } from '../../utils/toast';
import { useUpdateProfile } from './useUpdateProfile';

export interface ProfileValues {
  displayName: string;
  faculty: string;
}

export type ProfileForm = ReturnType<typeof useFormik<ProfileValues>>;

/** The form shared by Profile setup and Edit profile. */
export function useProfileForm(onSaved?: () => void): { form: ProfileForm; isSaved: boolean } {
  const user = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const form = useFormik<ProfileValues>({
    initialValues: { displayName: user.displayName ?? '', faculty: user.faculty ?? '' },
    // `validationSchema` would turn '' into undefined, which this schema reads as "unchanged".
    validate: (values) =>
      profileUpdateSchema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),
    onSubmit: async (values, { setErrors }) => {
      try {
        await profileUpdate.mutateAsync(profileUpdateSchema.cast(values));
        onSaved?.();
      } catch (error) {
        if (error instanceof ApiError && error.fieldErrors) setErrors(error.fieldErrors);
        else showToast(getErrorMessage(error));
      }
    },
  });
  return { form, isSaved: profileUpdate.isSuccess };
}
