import { create } from 'zustand';

/** Longer than the 500 ms that platforms allow between the two taps of a double tap. */
const doubleTapIntervalMs = 600;

/** `blockCount` is the number of `blockSecondTap` calls whose duration has not passed. */
export const useDoubleTapStore = create(() => ({ blockCount: 0 }));

function changeBlockCount(delta: number): void {
  useDoubleTapStore.setState(({ blockCount }) => ({ blockCount: blockCount + delta }));
}

/** Has `DoubleTapGuard` absorb taps until a double tap that starts now would have ended. */
export function blockSecondTap(durationMs = doubleTapIntervalMs): void {
  changeBlockCount(1);
  setTimeout(() => changeBlockCount(-1), durationMs);
}
