import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../api/apiError';
import { useMemberRecord, useResetMemberName } from '../../hooks/useMemberTools';
import { useCurrentUser } from '../../store/sessionStore';
import { radii, sizes, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import {
  AppText,
  Avatar,
  Banner,
  BottomSheet,
  CaptionLine,
  ConfirmDialog,
  DetailRow,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
} from '../common';
import { ActionSummary } from './ActionSummary';
import { MemberTools, type MemberTool } from './MemberTools';
import { SuspendSheet } from './SuspendSheet';

const avatarSize = 56;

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
  const nameReset = useResetMemberName(memberId);
  const closeTool = (): void => setOpenTool(null);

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
        isVisible={openTool === 'resetName'}
        title={t('moderation.resetName.title')}
        message={t('moderation.resetName.message')}
        confirmLabel={t('moderation.resetName.action')}
        isDestructive
        isLoading={nameReset.isPending}
        onConfirm={() => nameReset.mutate(undefined, { onSuccess: closeTool })}
        onCancel={closeTool}
      />
      <SuspendSheet
        key={memberId}
        memberId={memberId}
        isVisible={openTool === 'suspend'}
        onClose={closeTool}
      />
    </>
  );
}

interface MemberDetailsProps {
  memberId: string;
  onOpenTool: (tool: MemberTool) => void;
}

function MemberDetails({ memberId, onOpenTool }: MemberDetailsProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const { data: member, error, refetch } = useMemberRecord(memberId);

  if (hasErrorReason(error, 'not_found')) {
    return <EmptyState icon={UserIcon} title={t('moderation.member.deleted')} />;
  }
  if (member === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton style={{ gap: spacing.lg }}>
        <SkeletonBlock width="70%" height={avatarSize} radius={radii.group} />
        <SkeletonBlock height={2 * sizes.row} radius={radii.group} />
        <SkeletonBlock height={sizes.row} radius={radii.group} />
      </Skeleton>
    );
  }

  const { displayName, suspension, actions } = member;
  return (
    <>
      <DetailRow leading={<Avatar name={displayName} size={avatarSize} />}>
        <AppText weight="semibold">{displayName ?? t('moderation.member.unnamed')}</AppText>
        <AppText selectable variant="footnote" color="textSecondary">
          {member.email}
        </AppText>
        <CaptionLine
          parts={[
            member.isModerator ? t('moderation.member.moderator') : null,
            member.faculty,
            t('moderation.member.joined', { date: formatDateTime(member.createdAt) }),
          ]}
        />
      </DetailRow>
      {suspension && (
        <Banner
          message={t('moderation.member.suspension', {
            until: formatDateTime(suspension.until),
            reason: suspension.reason,
          })}
          icon={PauseCircleIcon}
          tone="error"
          isRounded
        />
      )}
      {member.id !== viewer.id && <MemberTools member={member} onOpenTool={onOpenTool} />}
      <AppText role="heading" variant="fieldLabel">
        {t('moderation.member.history')}
      </AppText>
      {actions.length === 0 && (
        <AppText variant="excerpt" color="textSecondary">
          {t('moderation.member.emptyHistory')}
        </AppText>
      )}
      {actions.map((action) => (
        <ActionSummary key={action.id} action={action} />
      ))}
    </>
  );
}
