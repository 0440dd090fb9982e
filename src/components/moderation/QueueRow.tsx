import type { Author } from '@quadwire/contract';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { IconButton, OpacityPressable, SkeletonBlock } from '../common';

interface QueueRowProps {
  heading: ReactNode;
  /** Makes `heading` a button. */
  onOpenPost?: () => void;
  member: Author | null;
  onOpenMember: (memberId: string) => void;
  children?: ReactNode;
}

/** The frame of a row in any moderation list: a heading beside the member's button, then details. */
export function QueueRow({
  heading,
  onOpenPost,
  member,
  onOpenMember,
  children,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation();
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
        {member && (
          <IconButton
            icon={UserIcon}
            iconSize={sizes.smallIcon}
            hasBackground
            label={t('moderation.openMember', { name: member.displayName })}
            onPress={() => onOpenMember(member.id)}
          />
        )}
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
