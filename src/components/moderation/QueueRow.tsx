import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { OpacityPressable, SkeletonBlock } from '../common';

interface QueueRowProps {
  heading: ReactNode;
  /** Makes `heading` a button. */
  onOpenPost?: () => void;
  /** Shown beside `heading`. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The frame of a row in any moderation list: a heading, then details. */
export function QueueRow({ heading, onOpenPost, trailing, children }: QueueRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="moderation-row" style={styles.row}>
      <View style={styles.top}>
        {onOpenPost ? (
          <OpacityPressable onPress={onOpenPost} style={styles.heading}>
            {heading}
          </OpacityPressable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        {trailing}
      </View>
      {children}
    </View>
  );
}

export function QueueSkeletonRow(): ReactElement {
  return (
    <View style={useStyles().row}>
      <SkeletonBlock width={64} height={20} />
      <SkeletonBlock width="80%" height={20} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="60%" height={sizes.touchTarget} radius={radii.full} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 14,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  top: { flexDirection: 'row', gap: spacing.md },
  heading: { flex: 1, gap: spacing.xs },
}));
