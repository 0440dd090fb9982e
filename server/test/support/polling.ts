import { vi } from 'vitest';

/** Polls until `assertion` stops throwing. */
export function waitUntil(assertion, timeoutMs = 50_000) {
  return vi.waitFor(assertion, { timeout: timeoutMs, interval: 50 });
}
