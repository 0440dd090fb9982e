import type { AuthorProfile } from '@quadwire/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommunityConfig } from '../../hooks/app/useCommunityConfig';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import {
  AppText,
  CaptionLine,
  profileAvatarSize,
  ProfileHeading,
  Skeleton,
  SkeletonBlock,
} from '../common';
import { VerifiedMark } from '../common/VerifiedMark';

export function AuthorHeader({ profile }: { profile: AuthorProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const community = useCommunityConfig().data?.communityName ?? t('common.appName');
  return (
    <View testID="author-header" style={styles.header}>
      <ProfileHeading member={profile}>
        <CaptionLine
          parts={[
            t('author.postCount', { count: profile.postCount }),
            t('author.joined', { month: format(parseISO(profile.joinedMonth), 'MMMM yyyy') }),
          ]}
        />
      </ProfileHeading>
      {profile.isVerified && (
        <View style={styles.verification}>
          <View aria-hidden>
            <VerifiedMark size={sizes.smallIcon} />
          </View>
          <AppText variant="excerpt" color="newsChipText" style={styles.text}>
            {t('author.verifiedBy', { community })}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function AuthorHeaderSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={[styles.header, styles.skeleton]}>
      <View style={styles.text}>
        <SkeletonBlock width="75%" height={28} />
        <SkeletonBlock width="50%" height={16} />
      </View>
      <SkeletonBlock width={profileAvatarSize} height={profileAvatarSize} radius={radii.full} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: 14,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: 14,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  skeleton: { flexDirection: 'row', alignItems: 'center' },
  verification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.group,
    backgroundColor: colors.newsChipBackground,
  },
  text: { flex: 1, gap: spacing.sm },
}));
