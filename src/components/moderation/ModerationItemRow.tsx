import type { ModerationItem } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { upsertPosts } from '../../store/posts';
import { formatDate, formatRelativeTime } from '../../utils/dateFormat';
import { buildRowText } from '../../utils/postExcerpt';
import { AppText } from '../common';
import { PostImage } from '../feed/PostImage';
import { usePostRowStyles } from '../feed/postRowStyles';
import { DecisionButtons } from './DecisionButtons';
import { QueueByline } from './QueueByline';
import { QueueRow } from './QueueRow';
import { ReportDetails } from './ReportDetails';
import { ReviewStatus } from './ReviewStatus';

interface ModerationItemRowProps {
  item: ModerationItem;
  onHide: (item: ModerationItem) => void;
}

/** A reported or hidden post with the decisions that apply to it. */
export function ModerationItemRow({ item, onHide }: ModerationItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = usePostRowStyles();
  const { post, authorJoinedAt } = item;
  const postedTime = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs));
  const joinedTime = useClock((nowMs) =>
    isSameDay(authorJoinedAt, nowMs)
      ? t('moderation.joinedToday')
      : t('moderation.joined', { date: formatDate(authorJoinedAt, nowMs) }),
  );

  function openPost(): void {
    upsertPosts([post]);
    navigation.navigate('PostDetail', { postId: post.id });
  }

  return (
    <QueueRow
      onOpenPost={openPost}
      heading={
        <View style={styles.summary}>
          <View style={styles.text}>
            <ReviewStatus item={item} />
            <AppText variant="rowTitle">{post.title}</AppText>
            {/* More lines of an edited post are shown, since the edit can be anywhere. */}
            <AppText variant="excerpt" color="textSecondary" numberOfLines={post.editedAt ? 6 : 2}>
              {buildRowText(post).excerpt.join('')}
            </AppText>
          </View>
          <PostImage post={post} size="thumbnail" style={styles.thumbnail} />
        </View>
      }
    >
      <QueueByline author={post.author} details={[postedTime, joinedTime]} />
      {post.hiddenReason !== null && (
        <AppText variant="excerpt">
          {t('post.hidden.reason', { reason: post.hiddenReason })}
        </AppText>
      )}
      <ReportDetails postId={post.id} summary={item} />
      <DecisionButtons item={item} onHide={onHide} />
    </QueueRow>
  );
}
