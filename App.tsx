import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './src/api/queryClient';
import { AppThemeProvider } from './src/components/app/AppThemeProvider';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { MinimumVersionGate } from './src/components/app/MinimumVersionGate';
import { DoubleTapGuard, ToastHost } from './src/components/common';
import { useAppStartup } from './src/hooks/app/useAppStartup';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext, type AppServices } from './src/platform/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppThemeProvider>
                  <ErrorBoundary>
                    <MinimumVersionGate>
                      <RootNavigator />
                    </MinimumVersionGate>
                  </ErrorBoundary>
                  <ToastHost />
                  <DoubleTapGuard />
                </AppThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
