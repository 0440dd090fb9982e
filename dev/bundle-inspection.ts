import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const MAX_BYTE_COUNT = 5_500_000;

/** Checks the production bytecode and source map that `expo export` wrote for `platform`. */
export async function inspectBundle(
  outputDirectory: string,
  platform: string,
): Promise<{ byteCount: number; faults: string[] }> {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.hbc'));
  if (fileNames.length !== 1) {
    throw new Error(`expected one .hbc file in ${directory}, got ${fileNames.length}`);
  }
  const bytecodePath = join(directory, ...fileNames);
  const { size: byteCount } = await stat(bytecodePath);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bytecodePath}.map`, 'utf8'),
  );

  const faults = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `the bundle holds ${source}`);
  // With another format of source paths, the filter above would never match.
  if (!sources.includes('/App.tsx')) faults.push('the source map does not list /App.tsx');
  if (byteCount >= MAX_BYTE_COUNT) {
    faults.push(`the bytecode must be under ${MAX_BYTE_COUNT} bytes, got ${byteCount}`);
  }
  return { byteCount, faults };
}
