import type { Post } from '@quadwire/contract';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendance } from '../../hooks/events/useAttendance';
import { Chip } from '../common';

/** "Cancelled", or else "Going" if the member is. */
export function AttendanceChip({ event }: { event: Post }): ReactElement | null {
  const { t } = useTranslation();
  const { isAttending } = useAttendance(event);
  if (event.isCancelled) return <Chip label={t('events.cancelled')} tone="error" />;
  return isAttending ? (
    <Chip label={t('events.going.label')} tone="inverted" icon={CheckIcon} />
  ) : null;
}
