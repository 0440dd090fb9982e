import type { ModerationItem, PostDecision } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { usePostDecision } from '../../hooks/moderation/usePostDecision';
import { upsertPosts } from '../../store/posts';
import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dateFormat';
import { AppText, Button, CaptionLine, Chip, ChipRow } from '../common';
import { QueueRow } from './QueueRow';
import { ReportDetails } from './ReportDetails';

interface ModerationItemRowProps {
  item: ModerationItem;
  onHide: (item: ModerationItem) => void;
  onOpenMember: (memberId: string) => void;
}

/** A reported or hidden post with the decisions that apply to it. */
export function ModerationItemRow({
  item,
  onHide,
  onOpenMember,
}: ModerationItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { post, reportCount, isAutoHidden, isEditedWhileHidden } = item;
  const { startWrite, isPending, input } = usePostDecision(post.id);
  const postedTime = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs));
  const hasOpenReports = isAutoHidden || post.status === 'visible';
  const pendingDecision = isPending && input ? input.decision : null;

  function openPost(): void {
    upsertPosts([post]);
    navigation.navigate('PostDetail', { postId: post.id });
  }

  function renderDecision(decision: PostDecision, label: string): ReactElement {
    return (
      <Button
        label={label}
        variant={decision === 'hide' ? 'primary' : 'secondary'}
        size="medium"
        isLoading={pendingDecision === decision}
        isDisabled={pendingDecision !== null}
        onPress={() => startWrite({ post, decision, expectedReportCount: reportCount })}
      />
    );
  }

  return (
    <QueueRow
      member={post.author}
      onOpenMember={onOpenMember}
      onOpenPost={openPost}
      heading={
        <>
          <ChipRow>
            {reportCount > 0 && (
              <Chip label={t('moderation.reportCount', { count: reportCount })} tone="error" />
            )}
            {post.status === 'hidden' && (
              <Chip
                label={t(isAutoHidden ? 'moderation.autoHidden' : 'feed.hiddenByModerator')}
                tone="inverted"
              />
            )}
            {isEditedWhileHidden && <Chip label={t('moderation.editedWhileHidden')} tone="event" />}
          </ChipRow>
          <AppText variant="rowTitle">{post.title}</AppText>
          <CaptionLine parts={[post.author.displayName, postedTime]} />
        </>
      }
    >
      {post.hiddenReason !== null && (
        <AppText variant="excerpt">
          {t('post.hidden.reason', { reason: post.hiddenReason })}
        </AppText>
      )}
      <ReportDetails postId={post.id} summary={item} />
      <View style={styles.decisions}>
        {hasOpenReports ? (
          <Button
            label={t('moderation.decisions.hide')}
            size="medium"
            isDisabled={pendingDecision !== null}
            onPress={() => onHide(item)}
          />
        ) : (
          isEditedWhileHidden && renderDecision('hide', t('moderation.decisions.keepHidden'))
        )}
        {post.status === 'hidden' && renderDecision('restore', t('moderation.decisions.restore'))}
        {hasOpenReports && renderDecision('dismiss', t('moderation.decisions.dismiss'))}
      </View>
    </QueueRow>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
