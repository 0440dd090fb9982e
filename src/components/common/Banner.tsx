import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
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
  const color = tone === 'error' ? 'errorText' : 'textSecondary';
  useAnnouncement(message);
  return (
    <View style={[styles.banner, styles[tone], isRounded && styles.rounded, style]}>
      {LeadingIcon && <LeadingIcon size={16} color={colors[color]} />}
      <AppText role="alert" variant="footnote" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  neutral: { backgroundColor: colors.controlBackground },
  error: { backgroundColor: colors.errorBackground },
  rounded: { borderRadius: radii.group },
  message: { flex: 1, paddingVertical: 9 },
  action: { maxWidth: '50%', marginRight: -sizes.screenMargin },
}));
