import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface BannerProps {
  message: string;
  icon?: Icon;
  tone?: 'neutral' | 'error';
  action?: ButtonAction;
  /** Rounds the corners, for a banner inside the screen margins. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon: LeadingIcon,
  tone = 'neutral',
  action,
  isRounded = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = tone === 'error' ? 'errorText' : 'textSecondary';
  const firstLineHeight = typography.footnote.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(message);
  return (
    <View style={[styles.banner, styles[tone], isRounded && styles.rounded, style]}>
      <View style={[styles.content, isLargeText && styles.fullWidth]}>
        {LeadingIcon && (
          <View style={[styles.icon, { height: firstLineHeight }]}>
            <LeadingIcon size={16} color={colors[color]} />
          </View>
        )}
        <AppText role="alert" variant="footnote" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  neutral: { backgroundColor: colors.controlBackground },
  error: { backgroundColor: colors.errorBackground },
  rounded: { borderRadius: radii.group },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 9 },
  fullWidth: { minWidth: '100%' },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
  action: { maxWidth: '50%', marginRight: -sizes.screenMargin },
}));
