import type { Post } from '@quadwire/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { RemoteChanges } from '../../hooks/compose/useEditForm';
import { useEventTimeText } from '../../hooks/events/useEventTimeText';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatEventRange } from '../../utils/eventTimeFormat';
import type { FieldGroup } from '../../utils/postEdit';
import { AppText, Button } from '../common';
import { PostImage } from '../feed/PostImage';

const thumbnailSize = 64;
/** Unless the member must choose between two versions, a long story is shortened to this. */
const previewLineCount = 6;

function getGroupText(
  group: FieldGroup,
  post: Post,
  eventTimeText: string | null,
  t: TFunction,
): string | null {
  switch (group) {
    case 'category':
      return t(`compose.category.${post.category}`);
    case 'eventTimes':
      return eventTimeText;
    case 'photo':
      return post.imagePath && (post.imageAltText ?? t('compose.changes.noDescription'));
    default:
      return post[group];
  }
}

/** Shows the published value of each field that another device changed during this edit. */
export function RemoteChangesNotice({
  post,
  changedGroups,
  conflictingGroups,
  resolveConflict,
}: RemoteChanges & { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const eventTimeText = useEventTimeText(post, formatEventRange);
  const hasConflict = conflictingGroups.length > 0;
  const message = t(hasConflict ? 'compose.changes.conflict' : 'compose.changes.merged');
  useAnnouncement(message);

  return (
    <View testID="remote-changes" style={[styles.notice, hasConflict && styles.conflict]}>
      <View role="alert" style={styles.item}>
        <AppText weight="semibold" color={hasConflict ? 'errorText' : 'textPrimary'}>
          {t('compose.changes.title')}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </View>
      {(hasConflict ? conflictingGroups : changedGroups).map((group) => (
        <View key={group} style={styles.item}>
          <AppText variant="fieldLabel">{t(`compose.changes.labels.${group}`)}</AppText>
          {group === 'photo' && <PostImage post={post} size="thumbnail" style={styles.thumbnail} />}
          <AppText
            selectable
            variant="excerpt"
            numberOfLines={hasConflict ? undefined : previewLineCount}
          >
            {getGroupText(group, post, eventTimeText, t) ?? t('compose.changes.removed')}
          </AppText>
        </View>
      ))}
      {hasConflict && (
        <View style={styles.choices}>
          <Button
            size="compact"
            label={t('compose.changes.keepMine')}
            onPress={() => resolveConflict('mine')}
            style={styles.choice}
          />
          <Button
            size="compact"
            variant="secondary"
            label={t('compose.changes.usePublished')}
            onPress={() => resolveConflict('published')}
            style={styles.choice}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.group,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  conflict: { borderColor: colors.errorText },
  item: { gap: spacing.xs },
  thumbnail: { width: thumbnailSize, height: thumbnailSize, borderRadius: radii.image },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
}));
