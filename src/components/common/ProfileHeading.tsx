import { removeCheckMarks, type Author, type User } from '@quadwire/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { AppText } from './AppText';
import { AuthorName } from './AuthorName';
import { Avatar } from './Avatar';

export const profileAvatarSize = 72;
/** Matches a word or a name that is too long for `detailTitle` on a 320 pt screen. */
const longNamePattern = /\S{14}|.{29}/;

interface ProfileHeadingProps {
  member: Author | User;
  /** Further lines beneath the faculty. */
  children?: ReactNode;
}

export function ProfileHeading({ member, children }: ProfileHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isLongName = longNamePattern.test(member.displayName ?? '');
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={styles.text}>
        <AuthorName
          author={member}
          role="heading"
          variant={isLargeText || isLongName ? 'featuredTitle' : 'detailTitle'}
        />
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
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
