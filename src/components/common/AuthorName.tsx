import { removeCheckMarks, type User } from '@quadwire/contract';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { VerifiedMark } from './VerifiedMark';

const maxMarkSize = 22;

interface AuthorNameProps
  extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'>, Pick<ViewProps, 'style'> {
  author: Pick<User, 'displayName' | 'isVerified'>;
}

/** A member's name and verified mark. A name stored by release 1.0.0 can hold a check mark. */
export function AuthorName({
  author: { displayName, isVerified },
  variant = 'body',
  style,
  ...textProps
}: AuthorNameProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const markSize = Math.min(typography[variant].fontSize + 2, maxMarkSize) * fontScale;
  return (
    <View style={[styles.line, style]}>
      <AppText {...textProps} variant={variant} style={styles.name}>
        {removeCheckMarks(displayName ?? '')}
      </AppText>
      {isVerified && <VerifiedMark size={markSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
