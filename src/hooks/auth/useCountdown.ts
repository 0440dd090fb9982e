import { useEffect, useState } from 'react';

/**
 * Returns the whole seconds left until `deadlineMs`. It reads the clock on each tick, since timers
 * pause while the member is in their mail app. Remount the caller when the deadline changes.
 */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
