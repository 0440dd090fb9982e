import type { BlockedMember } from '@quadwire/contract';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessage';
import { queryKeys } from '../../api/queryKeys';
import { fetchBlockedMembers } from '../../api/services/blocks.service';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  Screen,
  SkeletonBlock,
  StackHeader,
} from '../../components/common';
import { PagedQueryList } from '../../components/list/PagedQueryList';
import { useUnblockMember } from '../../hooks/useBlocks';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { showToast } from '../../utils/toast';

const avatarSize = 44;

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = usePagedQuery(queryKeys.blocks, fetchBlockedMembers);

  return (
    <Screen>
      <StackHeader title={t('profile.blocks.title')} />
      {!!query.data?.length && (
        <AppText variant="excerpt" color="textSecondary" style={styles.description}>
          {t('profile.blocks.description')}
        </AppText>
      )}
      <PagedQueryList
        query={query}
        keyExtractor={(member) => member.id}
        // The key keeps a pending request from moving to another member with a recycled row.
        renderItem={({ item }) => <BlockedMemberRow key={item.id} member={item} />}
        SkeletonRow={SkeletonRow}
        emptyState={
          <EmptyState
            icon={ProhibitIcon}
            title={t('profile.blocks.emptyTitle')}
            description={t('profile.blocks.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({ member }: { member: BlockedMember }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unblock = useUnblockMember();
  const { id, displayName: name, faculty } = member;

  async function unblockMember(): Promise<void> {
    showToast(
      await unblock
        .mutateAsync(id)
        .then(() => t('profile.blocks.unblocked', { name }), getErrorMessage),
    );
  }

  return (
    <View style={styles.row}>
      <Avatar name={name} size={avatarSize} />
      <View style={styles.names}>
        <AppText weight="semibold">{name}</AppText>
        {faculty !== null && (
          <AppText variant="caption" color="textTertiary">
            {faculty}
          </AppText>
        )}
      </View>
      <Button
        label={t('profile.blocks.unblock')}
        aria-label={t('profile.blocks.unblockLabel', { name })}
        variant="secondary"
        size="small"
        isLoading={unblock.isPending}
        onPress={unblockMember}
      />
    </View>
  );
}

function SkeletonRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={avatarSize} height={avatarSize} radius={radii.full} />
      <SkeletonBlock width="45%" height={16} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  description: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  names: { flex: 1 },
}));
