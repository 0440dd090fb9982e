import type { Post } from '@quadwire/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useLike } from '../../hooks/feed/usePostToggles';
import { barMaxFontScale, createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText, ScalePressable } from '../common';
import { DisabledReason } from '../common/DisabledReason';

interface LikeButtonProps {
  post: Post;
  variant?: 'row' | 'pill';
}

export function LikeButton({ post, variant = 'row' }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLiked, likeCount, disabledReason, toggleValue } = useLike(post);
  const isDisabled = disabledReason !== null;
  const heartScale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const isPill = variant === 'pill';
  const unlikedColor = isPill && !isDisabled ? 'textPrimary' : 'textTertiary';

  function toggleLike(): void {
    if (!toggleValue()) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    // Reanimated skips the animation under reduced motion.
    heartScale.set(
      withSequence(
        withTiming(1.35, { duration: 110 }),
        withSpring(1, { duration: 260, dampingRatio: 0.5 }),
      ),
    );
  }

  return (
    <DisabledReason reason={disabledReason}>
      <ScalePressable
        accessibilityHint={disabledReason ?? undefined}
        aria-label={t(isLiked ? 'feed.unlike' : 'feed.like', { count: likeCount })}
        disabled={isDisabled}
        onPress={toggleLike}
        style={[styles.button, styles[variant]]}
      >
        <Animated.View style={[pulseStyle, isDisabled && styles.disabledHeart]}>
          <HeartIcon
            size={isPill ? 22 : sizes.smallIcon}
            weight={isLiked ? 'fill' : 'regular'}
            color={colors[isLiked ? 'likeIcon' : unlikedColor]}
          />
        </Animated.View>
        <AppText
          variant={isPill ? 'body' : 'footnote'}
          weight={isPill ? 'semibold' : 'regular'}
          color={isLiked ? 'errorText' : unlikedColor}
          maxFontSizeMultiplier={isPill ? barMaxFontScale : 2}
        >
          {likeCount}
        </AppText>
      </ScalePressable>
    </DisabledReason>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  row: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin },
  pill: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  disabledHeart: { opacity: 0.5 },
}));
