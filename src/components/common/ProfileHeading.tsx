import { removeCheckMarks, type Author, type User } from '@quadwire/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { VerifiedMark } from './VerifiedMark';

export const profileAvatarSize = 72;
const markSize = 22;

interface ProfileHeadingProps {
  member: Author | User;
  /** Further lines beneath the faculty. */
  children?: ReactNode;
}

export function ProfileHeading({ member, children }: ProfileHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant={isLargeText ? 'featuredTitle' : 'detailTitle'}>
          {removeCheckMarks(member.displayName ?? '')}
          {/* Inline, so that it follows the last word of a name that wraps. */}
          {member.isVerified && (
            <>
              {'\u00A0'}
              <View style={styles.mark}>
                <VerifiedMark size={markSize} />
              </View>
            </>
          )}
        </AppText>
        {member.faculty !== null && (
          <AppText color="textSecondary">{removeCheckMarks(member.faculty)}</AppText>
        )}
        {children}
      </View>
      <Avatar memberId={member.id} name={member.displayName} size={profileAvatarSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flexDirection: 'column-reverse', gap: spacing.sm },
  // An inline view stands on the baseline.
  mark: { transform: [{ translateY: 2 }] },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
