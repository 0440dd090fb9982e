import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { EXAMPLE_ENVIRONMENT } from '../../../dev/server-environment';

/** Makes the production build in a directory of its own, from which node_modules resolves. */
export async function buildServer() {
  const directory = resolve('server/dist', `test-${randomUUID()}`);
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts', directory]);
  return { directory, remove: () => rm(directory, { recursive: true, force: true }) };
}

/** Returns the variables with which a process shares the database, mail and media of `testServer`. */
export function getSharedEnvironment({ services: { config } }) {
  return {
    DATABASE_URL: config.databaseUrl,
    SMTP_URL: config.smtpUrl,
    MEDIA_DIRECTORY: config.mediaDirectory,
  };
}

/** Runs a script of `build`. The working directory has no `.env`, and only PG* is inherited. */
export function spawnScript(build, scriptArguments, environment, commandPrefix = []) {
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, ...scriptArguments];
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|PG[A-Z]+)$/.test(name),
  );
  const child = spawn(command, commandArguments, {
    cwd: build.directory,
    env: {
      ...Object.fromEntries(inheritedEntries),
      ...EXAMPLE_ENVIRONMENT,
      PORT: '0',
      ...environment,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, exit };
}

/** Starts `build` and waits until it listens. `LOG_LEVEL` must stay at `info` or below. */
export async function startServerProcess(build, environment, commandPrefix = []) {
  const { child, output, exit } = spawnScript(build, ['main.js'], environment, commandPrefix);
  const url = await new Promise((resolveUrl, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = /listening at (http[^"]+)"/.exec(output.stdout);
      if (match === null) return;
      child.stdout.off('data', findUrl);
      resolveUrl(match[1]);
    });
    exit.then(({ exitCode, stderr }) => reject(new Error(`exit code ${exitCode}: ${stderr}`)));
  });
  return {
    url,
    child,
    output,
    /** Resolves to `{exitCode, stdout, stderr}`. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
