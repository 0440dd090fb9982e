import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { resetTimePattern } from '../../utils/dateFormat';

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

/** Notifies the listeners on each full minute and on return to the foreground. */
function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(emitTick, millisecondsInMinute - (Date.now() % millisecondsInMinute) + 1);
  }
  function emitTick(): void {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    resetTimePattern();
    emitTick();
  });
  scheduleTick();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/**
 * Derives a value from the current time. One timer serves the whole app, and a component renders
 * again only when its value changes, so `selectValue` must not return `nowMs` itself. React
 * Compiler memoizes any other read of the clock or of the device's time format during a render.
 */
export function useClock<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}
