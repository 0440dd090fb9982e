import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { inspectBundle, listBundleFaults } from '../bundle-inspection';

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
  ['production', 5_499_999, ['/App.tsx', '/node_modules/library/dev/index.js'], []],
  ['production', 5_500_000, ['/App.tsx'], [/got 5500000/]],
  ['production', 1, ['/App.tsx', '/dev/test-logins.ts'], [/holds \/dev\/test-logins.ts/]],
  ['development', 1, ['/dev/app/index.ts'], []],
  ['development', 1, ['dev/app/index.ts'], [/no module/]],
])('%s bundle of %i bytes with %j', async (entry, byteCount, sources, expectedFaults) => {
  expect(listBundleFaults(entry, await inspectExport(byteCount, sources))).toEqual(
    expectedFaults.map((pattern) => expect.stringMatching(pattern)),
  );
});
