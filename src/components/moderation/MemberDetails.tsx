import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../api/apiError';
import { useMemberRecord } from '../../hooks/moderation/useMemberTools';
import { useCurrentUser } from '../../store/sessionStore';
import { radii, sizes, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import {
  AppText,
  Banner,
  CaptionLine,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
} from '../common';
import { ActionSummary } from './ActionSummary';
import { MemberIdentity } from './MemberIdentity';
import { MemberTools, type MemberTool } from './MemberTools';

const avatarSize = 56;

interface MemberDetailsProps {
  memberId: string;
  onOpenTool: (tool: MemberTool) => void;
}

export function MemberDetails({ memberId, onOpenTool }: MemberDetailsProps): ReactElement {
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

  const { suspension, actions } = member;
  return (
    <>
      <MemberIdentity member={member} avatarSize={avatarSize}>
        <CaptionLine
          parts={[
            member.isModerator ? t('moderation.member.moderator') : null,
            member.faculty,
            t('moderation.member.joined', { date: formatDateTime(member.createdAt) }),
          ]}
        />
      </MemberIdentity>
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
