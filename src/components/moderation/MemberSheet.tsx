import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName, useResetMemberName } from '../../hooks/moderation/useMemberTools';
import { BottomSheet, ConfirmDialog } from '../common';
import { MemberDetails } from './MemberDetails';
import type { MemberTool } from './MemberTools';
import { SuspendSheet } from './SuspendSheet';
import { VerificationModals } from './VerificationModals';

interface MemberSheetProps {
  memberId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** What moderators alone see of a member, and what they can do to the account. */
export function MemberSheet({ memberId, isVisible, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  // While a tool is open, its modal replaces the sheet.
  const [openTool, setOpenTool] = useState<MemberTool | null>(null);
  const closeTool = (): void => setOpenTool(null);
  const nameReset = useResetMemberName(memberId, closeTool);
  const memberName = useMemberName(memberId);

  return (
    <>
      <BottomSheet
        isVisible={isVisible && openTool === null}
        title={t('moderation.member.title')}
        onClose={onClose}
      >
        <MemberDetails memberId={memberId} onOpenTool={setOpenTool} />
      </BottomSheet>
      <ConfirmDialog
        isVisible={openTool?.name === 'resetName'}
        title={t('moderation.resetName.title', { name: memberName })}
        message={t('moderation.resetName.message')}
        confirmLabel={t('moderation.resetName.action')}
        isDestructive
        isLoading={nameReset.isPending}
        onConfirm={() =>
          nameReset.startWrite({ expectedDisplayName: openTool?.member.displayName ?? undefined })
        }
        onCancel={closeTool}
      />
      <VerificationModals
        memberId={memberId}
        openTool={openTool}
        onCloseTool={closeTool}
        onLeave={onClose}
      />
      <SuspendSheet
        key={memberId}
        memberId={memberId}
        memberName={memberName}
        isVisible={openTool?.name === 'suspend'}
        onClose={closeTool}
      />
    </>
  );
}
