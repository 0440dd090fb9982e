import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { queryKeys } from '../../api/queryKeys';
import { fetchBlockedMembers } from '../../api/services/blocks.service';
import { AppText, EmptyState, Screen, StackHeader } from '../../components/common';
import { PagedQueryList } from '../../components/list/PagedQueryList';
import {
  BlockedMemberRow,
  BlockedMemberSkeletonRow,
} from '../../components/profile/BlockedMemberRow';
import { usePagedQuery } from '../../hooks/list/usePagedQuery';
import { sizes, spacing } from '../../theme';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(queryKeys.blocks, fetchBlockedMembers);

  return (
    <Screen>
      <StackHeader title={t('profile.blocks.title')} />
      <PagedQueryList
        query={query}
        header={
          <AppText variant="excerpt" color="textSecondary" style={styles.description}>
            {t('profile.blocks.description')}
          </AppText>
        }
        keyExtractor={(member) => member.id}
        // The key keeps a pending request from moving to another member with a recycled row.
        renderItem={({ item }) => <BlockedMemberRow key={item.id} member={item} />}
        SkeletonRow={BlockedMemberSkeletonRow}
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

const styles = StyleSheet.create({
  description: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
