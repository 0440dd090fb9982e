import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import './load-environment';
import { SetupError } from './setup-error';

const DISABLED_FEATURES = [
  // Chromium loads these two pages for every window, even a headless one. They take as much CPU
  // time as starting the app, and each browser context is a window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries that affect a page's behavior.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

/** Returns Playwright's launch options for the system's Chromium. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).map((directory) => join(directory, 'chromium'));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new SetupError(`No chromium ${location}: set CHROMIUM_PATH to Chromium or Chrome.`);
  }
  return {
    executablePath,
    args: [
      // Playwright turns background networking off; what remains of it cannot resolve a host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
