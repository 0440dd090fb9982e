import type { MemberRecord } from '@quadwire/contract';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiftSuspension } from '../../hooks/moderation/useMemberTools';
import { RowGroup, SettingsRow } from '../common';

/** An open tool, and the member as the moderator saw them when opening it. */
export type MemberTool = {
  name: 'verify' | 'unverify' | 'resetName' | 'suspend';
  member: MemberRecord;
};

interface MemberToolsProps {
  member: MemberRecord;
  onOpenTool: (tool: MemberTool) => void;
}

export function MemberTools({ member, onOpenTool }: MemberToolsProps): ReactElement {
  const { t } = useTranslation();
  const suspensionLift = useLiftSuspension(member.id);

  return (
    <RowGroup>
      <SettingsRow
        icon={SealCheckIcon}
        label={t(member.isVerified ? 'verification.removal.action' : 'verification.action')}
        isDisabled={member.displayName === null}
        onPress={() => onOpenTool({ name: member.isVerified ? 'unverify' : 'verify', member })}
      />
      <SettingsRow
        icon={ArrowCounterClockwiseIcon}
        label={t('moderation.resetName.action')}
        isDisabled={member.displayName === null}
        onPress={() => onOpenTool({ name: 'resetName', member })}
      />
      {member.suspension ? (
        <SettingsRow
          icon={PlayCircleIcon}
          label={t('moderation.lift.action')}
          trailing={null}
          isDisabled={suspensionLift.isPending}
          onPress={() =>
            suspensionLift.startWrite({ expectedSuspendedUntil: member.suspension?.until })
          }
        />
      ) : (
        <SettingsRow
          icon={PauseCircleIcon}
          label={t('moderation.suspend.action')}
          isDestructive
          onPress={() => onOpenTool({ name: 'suspend', member })}
        />
      )}
    </RowGroup>
  );
}
