import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

/** Expo project roots of the two entries. */
export const PROJECT_ROOTS = {
  production: fileURLToPath(new URL('..', import.meta.url)),
  development: fileURLToPath(new URL('app', import.meta.url)),
};

/** Keeps the CLI from contacting Expo's services, opening a browser or writing a tsconfig.json. */
const CLI_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const POLL_INTERVAL_MS = 250;

export function spawnExpo(
  projectRoot: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: projectRoot,
    env: { ...CLI_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Runs an Expo command and rejects if it fails. */
export async function runExpo(
  projectRoot: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectRoot, args, environment), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${args[0]} in ${projectRoot} exited with code ${exitCode}`);
}

/** Waits for Metro and has it build the web bundle, so that the first page load is immediate. */
export async function waitForWebBundle(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page) page = await fetch(appUrl).catch(() => sleep(POLL_INTERVAL_MS, undefined));
  for (const [bundlePath] of (await page.text()).matchAll(/(?<=<script src=")[^"]+/g)) {
    await fetch(new URL(bundlePath, appUrl), { method: 'HEAD' });
  }
}
