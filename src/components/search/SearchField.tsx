import { TEXT_LIMITS } from '@quadwire/contract';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { useIsListRefreshing } from '../../store/posts/listRequests';
import {
  barMaxFontScale,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { IconButton } from '../common';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ value, onChangeText, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const isSearching = useIsListRefreshing('search');

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      {isSearching ? (
        <ActivityIndicator aria-hidden color={colors.textTertiary} />
      ) : (
        <MagnifyingGlassIcon size={sizes.smallIcon} color={colors.textTertiary} />
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('feed.search.field')}
        placeholder={t('feed.search.field')}
        placeholderTextColor={colors.textTertiary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={TEXT_LIMITS.searchQuery.max}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={barMaxFontScale}

        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={XCircleIcon}
          iconSize={sizes.smallIcon}
          weight="fill"
          color="textTertiary"
          label={t('feed.search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
