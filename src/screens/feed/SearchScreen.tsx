import { normalizeSingleLineText } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen, StackHeader } from '../../components/common';
import { RecentSearches } from '../../components/search/RecentSearches';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { addRecentSearch } from '../../store/recentSearchStore';

const debounceDelayMs = 200;

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const typedQuery = normalizeSingleLineText(text);
  const query = useDebouncedValue(typedQuery, typedQuery === '' ? 0 : debounceDelayMs);

  function repeatSearch(recentQuery: string): void {
    setText(recentQuery);
    Keyboard.dismiss();
  }

  return (
    <Screen>
      <StackHeader>
        <SearchField
          value={text}
          onChangeText={setText}
          onSubmit={() => addRecentSearch(typedQuery)}
        />
      </StackHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {query === '' ? (
          <RecentSearches onSelect={repeatSearch} />
        ) : (
          <SearchResults query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
