import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  onDiscard?: () => void;
}

/** Asks before an edit screen is left with changes, and closes the screen once they are saved. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setDeferredAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function discardChanges(): void {
    if (deferredAction === null) return;
    onDiscard?.();
    navigation.dispatch(deferredAction);
  }

  return (
    <ConfirmDialog
      isVisible={deferredAction !== null}
      isDestructive
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keep')}
      onConfirm={discardChanges}
      onCancel={() => setDeferredAction(null)}
    />
  );
}
