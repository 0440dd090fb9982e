import type { Post } from '@quadwire/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { barMaxFontScale, createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import type { PostAction } from '../../utils/postActions';
import { AppText, ScalePressable } from '../common';
import { BookmarkButton } from '../feed/BookmarkButton';
import { LikeButton } from '../feed/LikeButton';
import { postActionIcons } from './postActionIcons';

/** Rare actions, and those on the author, are offered in the menu only. */
const menuOnlyActions: PostAction[] = [
  'postAgain',
  'cancel',
  'block',
  'unblock',
  'notice',
  'member',
];

interface PostActionBarProps {
  post: Post;
  actions: PostAction[];
  onAction: (action: PostAction) => void;
}

export function PostActionBar({
  post,
  actions,
  onAction,
}: PostActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const barActions = actions.filter((action) => !menuOnlyActions.includes(action));
  if (post.status !== 'visible' && barActions.length === 0) return null;

  function renderAction(action: PostAction): ReactElement {
    const ActionIcon = postActionIcons[action];
    const isDisabled = action === 'reported';
    const color = isDisabled ? 'textTertiary' : 'textSecondary';
    return (
      <ScalePressable
        key={action}
        disabled={isDisabled}
        onPress={() => onAction(action)}
        style={styles.action}
      >
        <ActionIcon size={sizes.smallIcon} color={colors[color]} />
        <AppText color={color} maxFontSizeMultiplier={barMaxFontScale}>
          {t(`post.actions.${action}.short`)}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <View style={styles.bar}>
      {post.status === 'visible' && (
        <>
          <LikeButton post={post} variant="pill" />
          <BookmarkButton post={post} />
        </>
      )}
      <View style={styles.actions}>{barActions.map(renderAction)}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 10,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  actions: { flexDirection: 'row', gap: spacing.lg, marginLeft: 'auto' },
  action: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
