import type { MemberRecord } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSimilarNames, useVerifyMember } from '../../hooks/moderation/useVerification';
import { radii, sizes } from '../../theme';
import { AppText, Button, ErrorState, OpacityPressable, Skeleton, SkeletonBlock } from '../common';
import { MemberIdentity } from './MemberIdentity';

interface VerificationFormProps {
  member: MemberRecord;
  onOpenAuthor: (memberId: string) => void;
  onFinished: () => void;
}

/** Shows who already has a similar name, and only then offers to verify `member`. */
export function VerificationForm({
  member,
  onOpenAuthor,
  onFinished,
}: VerificationFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: similarNames, error, refetch } = useSimilarNames(member.id);
  const { startWrite, isPending } = useVerifyMember(member.id, onFinished);
  if (similarNames === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton>
        <SkeletonBlock height={3 * sizes.row} radius={radii.group} />
      </Skeleton>
    );
  }

  const { members, totalCount: count } = similarNames;
  return (
    <>
      <MemberIdentity member={member} />
      <View>
        {count > 0 && (
          <AppText role="heading" weight="semibold" color="errorText">
            {t('verification.similarNames.title', { count })}
          </AppText>
        )}
        <AppText variant="excerpt" color="textSecondary">
          {t(`verification.similarNames.${count > 0 ? 'description' : 'none'}`)}
        </AppText>
      </View>
      {members.map((otherMember) => (
        <OpacityPressable
          key={otherMember.id}
          onPress={() => onOpenAuthor(otherMember.id)}
          style={{ minHeight: sizes.touchTarget }}
        >
          <MemberIdentity member={otherMember} />
        </OpacityPressable>
      ))}
      <Button
        label={t('verification.submit')}
        isLoading={isPending}
        onPress={() => startWrite({ expectedDisplayName: member.displayName ?? undefined })}
      />
    </>
  );
}
