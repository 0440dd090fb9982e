import { create } from 'zustand';

/** Longer than the 500 ms that platforms allow between the two taps of a double tap. */
const doubleTapIntervalMs = 600;

export const useDoubleTapStore = create(() => ({ isBlockingTaps: false }));

let unblockTimer: ReturnType<typeof setTimeout> | undefined;

/** Has `DoubleTapGuard` absorb taps until a double tap that starts now would have ended. */
export function blockSecondTap(): void {
  clearTimeout(unblockTimer);
  useDoubleTapStore.setState({ isBlockingTaps: true });
  unblockTimer = setTimeout(
    () => useDoubleTapStore.setState({ isBlockingTaps: false }),
    doubleTapIntervalMs,
  );
}
