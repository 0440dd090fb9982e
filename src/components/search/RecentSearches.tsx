import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearchStore,
} from '../../store/recentSearchStore';
import { sizes, spacing, useTheme } from '../../theme';
import { AppText, Button, EmptyState, IconButton, OpacityPressable } from '../common';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const queries = useRecentSearchStore((state) => state.queries);

  if (queries.length === 0) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('feed.search.promptTitle')}
        description={t('feed.search.promptDescription')}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View style={styles.row}>
        <AppText role="heading" variant="fieldLabel" style={styles.text}>
          {t('feed.search.recent')}
        </AppText>
        <Button
          label={t('feed.search.clearRecent')}
          variant="text"
          size="small"
          onPress={clearRecentSearches}
        />
      </View>
      {queries.map((query) => (
        <View key={query} style={styles.row}>
          <OpacityPressable onPress={() => onSelect(query)} style={styles.query}>
            <ClockCounterClockwiseIcon size={sizes.smallIcon} color={colors.textTertiary} />
            <AppText numberOfLines={1} style={styles.text}>
              {query}
            </AppText>
          </OpacityPressable>
          <IconButton
            icon={XIcon}
            iconSize={16}
            color="textTertiary"
            label={t('feed.search.removeRecent', { query })}
            onPress={() => removeRecentSearch(query)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: sizes.screenMargin },
  query: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
