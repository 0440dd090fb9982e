import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useEffect } from 'react';

import type { WriteState } from './useWrite';

/** A form that keeps its values until `write` is confirmed, at once or by a later check. */
export function useWriteForm<Values extends FormikValues>(
  { successCount }: Pick<WriteState, 'successCount'>,
  config: FormikConfig<Values>,
): ReturnType<typeof useFormik<Values>> {
  const form = useFormik(config);
  const { resetForm } = form;
  useEffect(() => resetForm(), [resetForm, successCount]);
  return form;
}
