import type { ModerationItem } from '@quadwire/contract';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ModerationListName } from '../../api/services/moderation.service';
import { useSelectedList } from '../../hooks/moderation/useSelectedList';
import { usePollStatus } from '../../store/sync/pollStore';
import { sizes } from '../../theme';
import { EmptyState, SegmentedControl } from '../common';
import { DeletedPostRow } from './DeletedPostRow';
import { HideSheet } from './HideSheet';
import { LogRow } from './LogRow';
import { MemberSheet } from './MemberSheet';
import { ModerationItemRow } from './ModerationItemRow';
import { ModerationList } from './ModerationList';

const listNames: ModerationListName[] = ['reports', 'hidden', 'deleted', 'log'];

/** The four moderation lists. The sheets are held here, since a refetch can unmount any row. */
export function ModerationQueue(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useSelectedList();
  const editedPostCount = usePollStatus('reviewCounts')?.editedHiddenPostCount ?? 0;
  // The subject outlives `isVisible`, so that a sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{
    isVisible: boolean;
    item?: ModerationItem;
    memberId?: string;
  }>({
    isVisible: false,
  });
  const openHideSheet = (item: ModerationItem): void => setSheet({ isVisible: true, item });
  const openMemberSheet = (memberId: string): void => setSheet({ isVisible: true, memberId });
  // A write can finish after another sheet has opened, which must stay open.
  const closeSheet = (): void =>
    setSheet((current) => (current === sheet ? { ...sheet, isVisible: false } : current));
  const sheetProps = { isVisible: sheet.isVisible, onClose: closeSheet };

  return (
    <>
      <SegmentedControl
        label={t('moderation.listPicker')}
        options={listNames.map((value) => ({ value, label: t(`moderation.lists.${value}.label`) }))}
        value={listName}
        onChange={setListName}
        style={styles.segments}
      />
      {(listName === 'reports' || listName === 'hidden') && (
        <ModerationList
          listName={listName}
          emptyState={
            listName === 'reports' && editedPostCount > 0 ? (
              <EmptyState
                icon={EyeSlashIcon}
                title={t('moderation.editedPosts.title')}
                description={t('moderation.editedPosts.description', { count: editedPostCount })}
                action={{
                  label: t('moderation.editedPosts.action'),
                  onPress: () => setListName('hidden'),
                }}
              />
            ) : undefined
          }
          keyExtractor={({ post }) => post.id}
          renderItem={({ item }) => <ModerationItemRow item={item} onHide={openHideSheet} />}
        />
      )}
      {listName === 'deleted' && (
        <ModerationList
          listName={listName}
          keyExtractor={({ postId }) => postId}
          renderItem={({ item }) => <DeletedPostRow item={item} onOpenMember={openMemberSheet} />}
        />
      )}
      {listName === 'log' && (
        <ModerationList
          listName={listName}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LogRow action={item} onOpenMember={openMemberSheet} />}
        />
      )}
      {sheet.item && (
        <HideSheet
          key={sheet.item.post.id}
          {...sheetProps}
          post={sheet.item.post}
          reportCount={sheet.item.reportCount}
        />
      )}
      {sheet.memberId !== undefined && <MemberSheet {...sheetProps} memberId={sheet.memberId} />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: sizes.screenMargin, marginTop: 2, marginBottom: 6 },
});
