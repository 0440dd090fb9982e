import type { Author } from '@quadwire/contract';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { formatAuthorLabel } from '../../utils/authorLabel';
import { AppText, AuthorName, Avatar, Button, OpacityPressable } from '../common';

/** More rows would push the posts under the keyboard. */
const collapsedRowCount = 3;

interface AuthorResultsProps {
  authors: Author[];
  onOpen: () => void;
}

export function AuthorResults({ authors, onOpen }: AuthorResultsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAuthors = isExpanded ? authors : authors.slice(0, collapsedRowCount);

  function openAuthor(memberId: string): void {
    navigation.navigate('Author', { memberId });
    onOpen();
  }

  return (
    <View role="group" aria-label={t('feed.search.authors')} style={styles.group}>
      {shownAuthors.map((author) => (
        <OpacityPressable
          key={author.id}
          aria-label={[formatAuthorLabel(author), author.faculty].filter(Boolean).join(', ')}
          onPress={() => openAuthor(author.id)}
          style={styles.row}
        >
          <Avatar memberId={author.id} name={author.displayName} size={36} />
          <View style={styles.names}>
            <AuthorName author={author} weight="semibold" numberOfLines={1} />
            {author.faculty !== null && (
              <AppText variant="caption" color="textTertiary" numberOfLines={1}>
                {author.faculty}
              </AppText>
            )}
          </View>
          <CaretRightIcon size={16} color={colors.textTertiary} />
        </OpacityPressable>
      ))}
      {shownAuthors.length < authors.length && (
        <Button
          label={t('feed.search.showAllAuthors', { count: authors.length })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
}));
