import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme } from '../../theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string | null;
  size: number;
}

/** The initial of `name` on a circle. Decorative: the name is always shown beside it. */
export function Avatar({ name, size }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // Array.from splits by code point, so a surrogate pair stays whole.
  const initial = Array.from(name?.trim().toUpperCase() ?? '')[0];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initial === undefined ? (
        <UserIcon size={size * 0.45} color={colors.textTertiary} />
      ) : (
        <AppText
          weight="bold"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.48, lineHeight: size }}
        >
          {initial}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
}));
