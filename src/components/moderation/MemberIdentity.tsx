import type { MemberRecord } from '@quadwire/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, AuthorName, Avatar, DetailRow, detailRowLeadingSize } from '../common';

interface MemberIdentityProps {
  member: Pick<MemberRecord, 'id' | 'displayName' | 'email' | 'isVerified'>;
  avatarSize?: number;
  children?: ReactNode;
}

/** A member's avatar, name and address, as moderators alone see them. */
export function MemberIdentity({
  member: { id, displayName, email, isVerified },
  avatarSize = detailRowLeadingSize,
  children,
}: MemberIdentityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow leading={<Avatar memberId={id} name={displayName} size={avatarSize} />}>
      <AuthorName
        author={{ displayName: displayName ?? t('moderation.member.unnamed'), isVerified }}
        weight="semibold"
      />
      <AppText selectable variant="footnote" color="textSecondary">
        {email ?? t('moderation.member.deleted')}
      </AppText>
      {children}
    </DetailRow>
  );
}
