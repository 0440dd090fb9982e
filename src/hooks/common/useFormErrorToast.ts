import { useNavigation } from '@react-navigation/native';

import { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import { i18n } from '../../i18n';
import { showToast } from '../../utils/toast';

/**
 * Returns a function that shows the error of a save in a toast, unless the form shows it on a
 * field. After the member has left the form, the toast also says that it concerns their changes.
 */
export function useFormErrorToast(): (error: Error) => void {
  const navigation = useNavigation();
  return (error) => {
    const [fieldMessage] = Object.values((error instanceof ApiError && error.fieldErrors) || {});
    const reason = fieldMessage ?? getErrorMessage(error);
    if (!navigation.isFocused()) showToast(i18n.t('common.saveError', { reason }));
    else if (fieldMessage === undefined) showToast(reason);
  };
}
