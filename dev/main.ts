import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { APP_SCHEME } from '@quadwire/contract';

import { printMail, printSummary } from './console-output';
import { PROJECT_ROOTS, spawnExpo, waitForWebBundle } from './expo-cli';
import { getLanAddress, readPorts } from './network';
import { SetupError } from './setup-error';
import { startBackend } from './start-backend';

function parseOptions(): { lan?: boolean; empty?: boolean } {
  try {
    return parseArgs({ options: { lan: { type: 'boolean' }, empty: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. Usage: npm run dev -- [--lan] [--empty]`);
  }
}

/** Runs the backend and Expo until a signal arrives or Expo exits. Returns the exit code. */
async function runDevelopment(): Promise<number> {
  const { lan: isLan = false, empty: isEmpty = false } = parseOptions();
  const lanAddress = isLan ? getLanAddress(process.env) : undefined;
  const listenHost = isLan ? '0.0.0.0' : '127.0.0.1';
  const ports = await readPorts(process.env, listenHost);
  const address = lanAddress ?? '127.0.0.1';
  const apiUrl = `http://${address}:${ports.PORT}`;
  const appUrl = `http://localhost:${ports.DEV_APP_PORT}`;

  const backend = await startBackend({
    ports,
    listenHost,
    lanAddress,
    apiUrl,
    isEmpty,
    onMail: printMail,
  });

  const hostArgs = isLan ? ['--lan', '--dev-client', '--scheme', APP_SCHEME] : ['--localhost'];
  const expo = spawnExpo(
    PROJECT_ROOTS.development,
    ['start', ...hostArgs, '--port', String(ports.DEV_APP_PORT)],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_MAIL_URL: backend.mailUrl,
      EXPO_PUBLIC_PUSH_RELAY_URL: `http://${address}:${ports.DEV_TOOLS_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  );
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());

  void waitForWebBundle(appUrl)
    // Metro prints its own build errors, and the addresses stay valid.
    .catch(() => {})
    .then(() => {
      if (expo.killed) return;
      const phoneUrl = lanAddress && `http://${lanAddress}:${ports.DEV_APP_PORT}`;
      printSummary({ App: appUrl, Phone: phoneUrl, API: apiUrl, Mail: backend.mailUrl });
    });

  const [exitCode] = await once(expo, 'exit');
  await backend.close();
  return exitCode ?? 0;
}

try {
  process.exit(await runDevelopment());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
