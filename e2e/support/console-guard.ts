import type { BrowserContext } from '@playwright/test';

/** Messages that do not come from the app's code. */
const FOREIGN_MESSAGES = [
  // Chromium's own log line for a rejected or failed request.
  /^Failed to load resource/,
  // Metro's Fast Refresh sockets, while a test is offline.
  /^WebSocket connection to '.*\/(hot|message)' failed/,
  // Reanimated's notice in a development bundle, while a test emulates reduced motion.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the uncaught errors and the console errors and warnings of `context` to `errors`. */
export function recordConsoleErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => {
    errors.push(webError.error().stack || String(webError.error()));
  });
  context.on('console', (message) => {
    const isError = ['error', 'warning'].includes(message.type());
    if (isError && !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      errors.push(`console.${message.type()}: ${message.text()}`);
    }
  });
}
