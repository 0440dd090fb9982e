import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteState } from '../../hooks/common/useWrite';
import { showToast } from '../../utils/toast';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  write: Pick<WriteState, 'isPending' | 'isUnconfirmed'>;
  onDiscard?: () => void;
}

/**
 * Asks before an edit screen is left with changes, and closes the screen once they are saved. A
 * save in flight continues after the screen is left, so no question is asked then.
 */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
  write: { isPending, isUnconfirmed },
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data: { action } }) => {
    if (!isPending) return setDeferredAction(action);
    showToast(t('common.stillSaving'));
    navigation.dispatch(action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function leaveScreen(): void {
    if (deferredAction === null) return;
    if (!isUnconfirmed) onDiscard?.();
    navigation.dispatch(deferredAction);
  }

  const textKey = isUnconfirmed ? 'common.unconfirmedSave' : 'common.unsavedChanges';
  return (
    <ConfirmDialog
      isVisible={deferredAction !== null}
      isDestructive={!isUnconfirmed}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.leave`)}
      cancelLabel={t('common.unsavedChanges.keep')}
      onConfirm={leaveScreen}
      onCancel={() => setDeferredAction(null)}
    />
  );
}
