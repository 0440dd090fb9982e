import { removeCheckMarks, type User } from '@quadwire/contract';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing, typography } from '../../theme';
import { formatAuthorLabel } from '../../utils/authorLabel';
import { AppText } from './AppText';
import { VerifiedMark } from './VerifiedMark';

const maxMarkSize = 22;
/** The height of a capital letter in Source Sans 3, relative to the font size. */
const capHeightRatio = 0.66;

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
  const { fontSize } = typography[variant];
  const name = removeCheckMarks(displayName ?? '');
  const markSize = Math.min(fontSize + 2, maxMarkSize) * fontScale;
  const capHeight = fontSize * capHeightRatio * fontScale;
  const mark = isVerified && <VerifiedMark size={markSize} />;
  // An inline mark follows the last word of a name that wraps, but truncation would cut it off.
  const isMarkInline = isVerified && textProps.numberOfLines === undefined;
  return (
    <View style={[styles.line, style]}>
      <AppText
        {...textProps}
        // VoiceOver does not read a view inside a text.
        aria-label={isMarkInline ? formatAuthorLabel({ displayName: name, isVerified }) : undefined}
        variant={variant}
        style={styles.name}
      >
        {name}
        {isMarkInline && (
          <>
            {'\u00A0'}
            {/* An inline view stands on the baseline. The mark is centered on the capitals. */}
            <View style={{ width: markSize, height: capHeight }}>
              <View style={[styles.inlineMark, { top: (capHeight - markSize) / 2 }]}>{mark}</View>
            </View>
          </>
        )}
      </AppText>
      {!isMarkInline && mark}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
  inlineMark: { position: 'absolute' },
});
