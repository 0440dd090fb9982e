import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostFormState } from '../../hooks/compose/usePostForm';
import { useEventState } from '../../hooks/feed/useEventState';
import { Banner } from '../common';

/** Warns if the form's valid times are those of a past event. It can still be published. */
export function EndedEventWarning({ form }: { form: PostFormState }): ReactElement | null {
  const { t } = useTranslation();
  const { values, errors } = form.formik;
  if (useEventState(values) !== 'past' || errors.eventStart || errors.eventEnd) return null;
  return <Banner isRounded icon={ClockCounterClockwiseIcon} message={t('compose.event.ended')} />;
}
