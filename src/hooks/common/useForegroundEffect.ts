import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time that the app returns from the background. */
export function useForegroundEffect(onForeground: (backgroundDurationMs: number) => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    let backgroundStartMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundStartMs = Date.now();
      if (appState !== 'active' || backgroundStartMs === null) return;
      handleForeground(Date.now() - backgroundStartMs);
      backgroundStartMs = null;
    });
    return () => subscription.remove();
  }, []);
}
