import type { MemberRecord } from '@quadwire/contract';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiftSuspension, useResetMemberName } from '../../hooks/useMemberTools';
import { ConfirmDialog, RowGroup, SettingsRow } from '../common';
import { SuspendSheet } from './SuspendSheet';

export function MemberTools({ member }: { member: MemberRecord }): ReactElement {
  const { t } = useTranslation();
  const [visibleModal, setVisibleModal] = useState<'resetName' | 'suspend' | null>(null);
  const nameReset = useResetMemberName(member.id);
  const suspensionLift = useLiftSuspension(member.id);
  const closeModal = (): void => setVisibleModal(null);

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon={ArrowCounterClockwiseIcon}
          label={t('moderation.resetName.action')}
          isDisabled={member.displayName === null}
          onPress={() => setVisibleModal('resetName')}
        />
        {member.suspension ? (
          <SettingsRow
            icon={PlayCircleIcon}
            label={t('moderation.lift.action')}
            trailing={null}
            isDisabled={suspensionLift.isPending}
            onPress={() => suspensionLift.mutate()}
          />
        ) : (
          <SettingsRow
            icon={PauseCircleIcon}
            label={t('moderation.suspend.action')}
            isDestructive
            onPress={() => setVisibleModal('suspend')}
          />
        )}
      </RowGroup>
      <ConfirmDialog
        isVisible={visibleModal === 'resetName'}
        title={t('moderation.resetName.title')}
        message={t('moderation.resetName.message')}
        confirmLabel={t('moderation.resetName.action')}
        isDestructive
        isLoading={nameReset.isPending}
        onConfirm={() => nameReset.mutate(undefined, { onSuccess: closeModal })}
        onCancel={closeModal}
      />
      <SuspendSheet
        memberId={member.id}
        isVisible={visibleModal === 'suspend'}
        onClose={closeModal}
      />
    </>
  );
}
