import type { Post } from '@quadwire/contract';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { useCurrentUser } from '../../store/sessionStore';
import { sizes, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dateFormat';
import { AppText, Avatar, Banner, CaptionLine, DetailRow, detailRowLeadingSize } from '../common';
import { PostChips } from '../feed/PostChips';
import { EventDetails } from './EventDetails';
import { PostBody } from './PostBody';
import { PostPhoto } from './PostPhoto';
import { formatPostOrigin, SourceLink } from './SourceLink';

/** Beyond this, common words in the title are wider than a phone's screen. */
const titleMaxFontScale = 1.5;

/** The scrolling content of Post detail. */
export const PostArticle = memo(function PostArticle({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { author, eventStart } = post;
  const postedTime = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {post.status === 'hidden' && <HiddenNotice post={post} />}
      <PostPhoto post={post} />
      <View style={styles.heading}>
        <PostChips post={post} />
        <AppText
          selectable
          role="heading"
          variant="detailTitle"
          maxFontSizeMultiplier={titleMaxFontScale}
        >
          {post.title}
        </AppText>
      </View>
      <DetailRow leading={<Avatar name={author.displayName} size={detailRowLeadingSize} />}>
        <AppText weight="semibold">{author.displayName}</AppText>
        <CaptionLine
          parts={[
            formatPostOrigin(post) ?? author.faculty,
            postedTime,
            post.editedAt && t('post.edited'),
          ]}
        />
      </DetailRow>
      {eventStart !== null && <EventDetails post={{ ...post, eventStart }} />}
      {post.body !== '' && <PostBody body={post.body} />}
      <SourceLink post={post} />
    </ScrollView>
  );
});

function HiddenNotice({ post: { author, hiddenReason: reason } }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const audience = t(`post.hidden.${useCurrentUser().id === author.id ? 'author' : 'moderator'}`);
  const message = reason ? `${audience}\n${t('post.hidden.reason', { reason })}` : audience;
  return <Banner message={message} icon={EyeSlashIcon} tone="error" isRounded />;
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
  heading: { gap: spacing.sm },
});
