import type { Post } from '@quadwire/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import { usePostRowLabel } from '../../hooks/feed/usePostRowLabel';
import { usePostRowText } from '../../hooks/feed/usePostRowText';
import { usePostStore } from '../../store/posts/postState';
import { isNewPost, useReadingStore } from '../../store/readingStore';
import { useSessionStore } from '../../store/sessionStore';
import { useIsLargeText } from '../../theme';
import { formatRelativeTime } from '../../utils/dateFormat';
import { AuthorName, AppText, Avatar } from '../common';
import { EventLine } from './EventLine';
import { LikeButton } from './LikeButton';
import { NewDot } from './NewDot';
import { PostChips } from './PostChips';
import { PostImage } from './PostImage';
import { usePostRowStyles } from './postRowStyles';
import { renderTextRuns } from './renderTextRuns';

interface PostRowProps {
  postId: string;
  /** Shows the post's image, if it has one, at full width above a larger title. */
  canBeFeatured: boolean;
  /** Dims the text of another member's post once it has been opened. */
  canBeDimmed: boolean;
  onOpen: (postId: string) => void;
}

/** Rows of one type consist of the same views, so recycling one for another mounts nothing. */
export function getRowType(postId: string): string {
  const post = usePostStore.getState().posts[postId];
  return `${post?.eventStart ? 'event' : 'story'}:${post?.imagePath ? 'image' : 'text'}`;
}

/** Subscribes to one post, so that a change to it renders this row and no other. */
export const PostRow = memo(function PostRow({ postId, ...rowProps }: PostRowProps) {
  const post = usePostStore(({ posts }) => posts[postId]);
  return post && <PostRowContent post={post} {...rowProps} />;
});

function PostRowContent({
  post,
  canBeFeatured,
  canBeDimmed,
  onOpen,
}: Omit<PostRowProps, 'postId'> & { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = usePostRowStyles();
  const isOwnPost = useSessionStore(({ user }) => user?.id === post.author.id);
  const isNew = useReadingStore((state) => !isOwnPost && isNewPost(state, post));
  const isDimmed = useReadingStore(
    (state) => canBeDimmed && !isOwnPost && state.openedPostIds.includes(post.id),
  );
  const age = useClock((nowMs) => formatRelativeTime(post.createdAt, nowMs));
  const text = usePostRowText(post);
  const excerpt = text.excerpt.join('');
  const label = usePostRowLabel(post, excerpt, isNew);
  const hasImage = post.imagePath !== null;
  const isFeatured = canBeFeatured && hasImage;
  const isLargeText = useIsLargeText();
  const isImageAboveText = isLargeText || isFeatured;
  const ageText = post.editedAt === null ? age : `${age} · ${t('post.edited')}`;
  const leadTitleVariant = isImageAboveText ? 'featuredTitle' : 'detailTitle';

  return (
    <View role="article" testID="post-row" style={styles.row}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onOpen(post.id)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {hasImage && isImageAboveText && (
          <PostImage
            post={post}
            size="medium"
            priority={isFeatured ? 'high' : 'normal'}
            style={styles.fullWidthImage}
          />
        )}
        <View style={styles.summary}>
          <View style={styles.text}>
            <PostChips post={post}>{isNew && <NewDot />}</PostChips>
            <AppText
              testID="post-title"
              variant={canBeFeatured ? leadTitleVariant : 'rowTitle'}
              color={isDimmed ? 'textTertiary' : 'textPrimary'}
            >
              {renderTextRuns(text.title, 'rowTitle')}
            </AppText>
            {post.eventStart !== null && <EventLine event={post} />}
            {excerpt !== '' && (
              <AppText
                variant="excerpt"
                color={isDimmed ? 'textTertiary' : 'textSecondary'}
                numberOfLines={2}
              >
                {renderTextRuns(text.excerpt, 'excerpt')}
              </AppText>
            )}
          </View>
          {hasImage && !isImageAboveText && (
            <PostImage post={post} size="thumbnail" style={styles.thumbnail} />
          )}
        </View>
        <View style={[styles.byline, isLargeText && styles.stackedByline]}>
          <Avatar memberId={post.author.id} name={post.author.displayName} size={20} />
          <AuthorName
            author={post.author}
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            style={[styles.author, isLargeText && styles.stackedAuthor]}
          />
          <AppText
            variant="caption"
            color="textTertiary"
            style={isLargeText ? styles.stackedAge : styles.age}
          >
            {isLargeText ? ageText : ` · ${ageText}`}
          </AppText>
        </View>
      </Pressable>
      {/* A sibling of the row's button, since a screen reader cannot reach a nested one. */}
      <View style={styles.likeButton}>
        <LikeButton post={post} />
      </View>
    </View>
  );
}
