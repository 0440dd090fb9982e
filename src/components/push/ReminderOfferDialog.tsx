import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnableNotifications } from '../../hooks/push/useEnableNotifications';
import { useReminderPermission } from '../../hooks/push/useReminderPermission';
import {
  dismissReminderOffer,
  useNotificationPromptStore,
} from '../../store/notificationPromptStore';
import { ConfirmDialog } from '../common';

/** Shown by `offerNotifications`. Accepting leaves "New event notifications" as it is. */
export function ReminderOfferDialog(): ReactElement {
  const { t } = useTranslation();
  const isVisible = useNotificationPromptStore((state) => state.reminderOffer === 'visible');
  const { isDenied } = useReminderPermission();
  const { mutate, isPending } = useEnableNotifications(dismissReminderOffer);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('push.reminderOffer.title')}
      message={t(isDenied ? 'push.reminderOffer.deniedMessage' : 'push.reminderOffer.message')}
      confirmLabel={t(isDenied ? 'common.openSettings' : 'push.reminderOffer.enable')}
      cancelLabel={t('push.prompt.dismiss')}
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={dismissReminderOffer}
    />
  );
}
