import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFrozenValue } from '../../hooks/common/useFrozenValue';
import { useRemoveVerification } from '../../hooks/moderation/useVerification';
import type { RootStackScreenProps } from '../../types/navigation';
import { BottomSheet, ConfirmDialog } from '../common';
import type { MemberTool } from './MemberTools';
import { VerificationForm } from './VerificationForm';

interface VerificationModalsProps {
  memberId: string;
  openTool: MemberTool | null;
  onCloseTool: () => void;
  /** Called before another screen opens. */
  onLeave: () => void;
}

/** The member tools that give and remove the verified mark. */
export function VerificationModals({
  memberId,
  openTool,
  onCloseTool,
  onLeave,
}: VerificationModalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootStackScreenProps<'Author'>['navigation']>();
  const removal = useRemoveVerification(memberId, onCloseTool);
  // Kept while a modal animates out.
  const member = useFrozenValue(openTool?.member, openTool === null);
  const name = member?.displayName ?? '';

  function openAuthor(authorId: string): void {
    onCloseTool();
    onLeave();
    navigation.push('Author', { memberId: authorId });
  }

  return (
    <>
      <BottomSheet
        isVisible={openTool?.name === 'verify'}
        title={t('verification.title', { name })}
        description={t('verification.description')}
        onClose={onCloseTool}
      >
        {member && (
          <VerificationForm member={member} onOpenAuthor={openAuthor} onFinished={onCloseTool} />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={openTool?.name === 'unverify'}
        title={t('verification.removal.title', { name })}
        message={t('verification.removal.message')}
        confirmLabel={t('verification.removal.confirm')}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={removal.startWrite}
        onCancel={onCloseTool}
      />
    </>
  );
}
