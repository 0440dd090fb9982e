import type { Author } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { AppText, AuthorName, Avatar, OpacityPressable } from '../common';

interface QueueBylineProps {
  author: Author;
  details?: string[];
  /** Replaces opening the author's page. */
  onPress?: () => void;
}

export function QueueByline({ author, details = [], onPress }: QueueBylineProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openAuthor = (): void => navigation.navigate('Author', { memberId: author.id });
  return (
    <OpacityPressable testID="queue-byline" onPress={onPress ?? openAuthor} style={styles.byline}>
      <Avatar memberId={author.id} name={author.displayName} size={20} />
      <AuthorName author={author} variant="caption" color="textTertiary" style={styles.name} />
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="textTertiary">{`· ${detail}`}</AppText>
      ))}
      <CaretRightIcon size={14} color={colors.textTertiary} />
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    // The touch target takes the place of the row's gaps.
    marginVertical: -spacing.sm,
  },
  name: { marginLeft: 2 },
});
