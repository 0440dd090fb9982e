import type { Author } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsLargeText, useTheme } from '../../theme';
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
  const isLargeText = useIsLargeText();
  const openAuthor = (): void => navigation.navigate('Author', { memberId: author.id });
  return (
    <OpacityPressable
      testID="queue-byline"
      onPress={onPress ?? openAuthor}
      style={[styles.byline, isLargeText && styles.wrapped]}
    >
      <Avatar memberId={author.id} name={author.displayName} size={20} />
      <AuthorName
        author={author}
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        style={styles.name}
      />
      {details.map((detail) => (
        <AppText
          key={detail}
          variant="caption"
          color="textTertiary"
          style={styles.detail}
        >{`· ${detail}`}</AppText>
      ))}
      <View>
        <CaretRightIcon size={14} color={colors.textTertiary} />
      </View>
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
    // The touch target takes the place of the row's gaps.
    marginVertical: -spacing.sm,
  },
  wrapped: { flexWrap: 'wrap', alignContent: 'center' },
  name: { marginLeft: 2 },
  detail: { flexShrink: 0 },
});
