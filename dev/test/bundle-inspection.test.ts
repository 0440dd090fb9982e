import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { inspectBundle } from '../bundle-inspection';

async function inspectExport(byteCount, sources) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'quadwire-test-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const directory = join(outputDirectory, '_expo/static/js/ios');
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'index.hbc'), Buffer.alloc(byteCount));
  await writeFile(join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
  return inspectBundle(outputDirectory, 'ios');
}

test.each([
  [5_499_999, ['/App.tsx', '/node_modules/library/dev/index.js'], []],
  [5_500_000, ['/App.tsx'], ['the bytecode must be under 5500000 bytes, got 5500000']],
  [1, ['/App.tsx', '/dev/test-logins.ts'], ['the bundle holds /dev/test-logins.ts']],
  [1, ['App.tsx', 'dev/test-logins.ts'], ['the source map does not list /App.tsx']],
])('a bundle of %i bytes with the sources %j', async (byteCount, sources, expectedFaults) => {
  expect(await inspectExport(byteCount, sources)).toEqual({ byteCount, faults: expectedFaults });
});
