import type { BlockedMember } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnblockMember } from '../../hooks/profile/useBlocks';
import { createThemedStyles, radii, sizes, spacing, useIsLargeText } from '../../theme';
import { AuthorName, AppText, Avatar, Button, SkeletonBlock } from '../common';

const avatarSize = 44;

export function BlockedMemberRow({ member }: { member: BlockedMember }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { id, displayName: name, faculty } = member;
  const unblock = useUnblockMember(member);

  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <Avatar memberId={id} name={name} size={avatarSize} />
      <View style={styles.names}>
        <AuthorName author={member} weight="semibold" numberOfLines={1} />
        {faculty !== null && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {faculty}
          </AppText>
        )}
      </View>
      <Button
        label={t('post.actions.unblock.short')}
        aria-label={t('post.actions.unblock.long', { name })}
        variant="secondary"
        size="small"
        isLoading={unblock.isPending}
        onPress={() => unblock.startWrite()}
      />
    </View>
  );
}

export function BlockedMemberSkeletonRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={avatarSize} height={avatarSize} radius={radii.full} />
      <SkeletonBlock width="45%" height={16} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  names: { flexGrow: 1, flexShrink: 1 },
}));
