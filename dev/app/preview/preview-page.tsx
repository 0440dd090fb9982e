import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { spacing, ThemeContext, themes } from '../../../src/theme';
import { fontSources } from '../../../src/theme/fonts';
import { PhoneFrame } from './phone-frame';
import { SidePanel } from './side-panel';

const MIN_WIDTH_WITH_PANEL = 820;

const queryClient = new QueryClient();

/** The page of a wide browser window: the app at phone size, the test logins and the mail. */
export function PreviewPage(): ReactElement {
  useFonts(fontSources);
  const { width } = useWindowDimensions();
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <View style={[styles.page, { backgroundColor: theme.colors.controlBackground }]}>
          <PhoneFrame />
          {width >= MIN_WIDTH_WITH_PANEL && <SidePanel />}
        </View>
      </ThemeContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xxxl,
    padding: spacing.lg,
  },
});
