import type { Post } from '@quadwire/contract';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../store/sessionStore';
import { sizes, spacing } from '../../theme';
import { AppText, Banner } from '../common';
import { PostChips } from '../feed/PostChips';
import { BlockedAuthorBanner } from './BlockedAuthorBanner';
import { EventDetails } from './EventDetails';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';
import { PostPhoto } from './PostPhoto';
import { SourceLink } from './SourceLink';

/** Beyond this, common words in the title are wider than a phone's screen. */
const titleMaxFontScale = 1.5;

interface PostArticleProps {
  post: Post;
  /** Replaces the notice that the post is hidden. */
  header: ReactElement | null;
}

/** The scrolling content of Post detail. */
export const PostArticle = memo(function PostArticle({
  post,
  header,
}: PostArticleProps): ReactElement {
  const { author, eventStart } = post;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {header}
      <BlockedAuthorBanner author={author} />
      <PostPhoto post={post} />
      <View style={styles.heading}>
        <PostChips post={post} showsAttendance={false} />
        {post.status === 'hidden' && header === null && <HiddenNotice post={post} />}
        <AppText
          selectable
          role="heading"
          variant="detailTitle"
          maxFontSizeMultiplier={titleMaxFontScale}
        >
          {post.title}
        </AppText>
      </View>
      <PostByline post={post} />
      {eventStart !== null && <EventDetails post={{ ...post, eventStart }} />}
      {post.body !== '' && <PostBody body={post.body} />}
      <SourceLink post={post} />
    </ScrollView>
  );
});

function HiddenNotice({ post }: { post: Post }): ReactElement {
  const { author, hiddenReason: reason, isAutoHidden } = post;
  const { t } = useTranslation();
  const audience = t(`post.hidden.${useCurrentUser().id === author.id ? 'author' : 'moderator'}`);
  const message = [
    isAutoHidden && t('post.hidden.automatic'),
    audience,
    reason && t('post.hidden.reason', { reason }),
  ]
    .filter(Boolean)
    .join('\n');
  return <Banner message={message} icon={EyeSlashIcon} tone="error" isRounded />;
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
  heading: { gap: spacing.sm },
});
