import { hasVisibleCharacter, removeCheckMarks } from '@quadwire/contract';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { getAvatarTint } from '../../theme/avatarTints';
import { AppText } from './AppText';

interface AvatarProps {
  memberId: string;
  name: string | null;
  size: number;
}

/** The initial of `name` on a tinted circle. Decorative: the name is always shown beside it. */
export function Avatar({ memberId, name, size }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const tint = getAvatarTint(memberId);
  const backgroundColor = colors[tint.background];
  // Array.from splits by code point, so a surrogate pair stays whole.
  const initial = Array.from(removeCheckMarks(name ?? '').toUpperCase()).find(hasVisibleCharacter);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initial === undefined ? (
        <UserIcon size={size * 0.45} color={colors[tint.text]} />
      ) : (
        <AppText
          weight="bold"
          color={tint.text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.48, lineHeight: size }}
        >
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
