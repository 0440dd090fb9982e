import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

const MAX_BYTE_COUNT = 5_500_000;

interface BundleReport {
  byteCount: number;
  /** Modules under dev/ that the bundle's source map lists. */
  developmentSources: string[];
}

/** Reads the Hermes bytecode and source maps that `expo export` wrote for `platform`. */
export async function inspectBundle(
  outputDirectory: string,
  platform: string,
): Promise<BundleReport> {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.hbc'));
  if (fileNames.length !== 1) {
    throw new Error(`expected one .hbc file in ${directory}, got ${fileNames.length}`);
  }
  const bytecodePath = join(directory, ...fileNames);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bytecodePath}.map`, 'utf8'),
  );
  return {
    byteCount: (await stat(bytecodePath)).size,
    // Sources are relative to Metro's server root, which is the repository.
    developmentSources: sources.filter((source) => source.startsWith('/dev/')),
  };
}

export function listBundleFaults(
  entry: 'production' | 'development',
  { byteCount, developmentSources }: BundleReport,
): string[] {
  if (entry === 'development') {
    // If the format of source paths changed, the production check would otherwise always pass.
    return developmentSources.length > 0 ? [] : ['the source map lists no module under /dev/'];
  }
  const faults = developmentSources.map((source) => `the bundle holds ${source}`);
  if (byteCount >= MAX_BYTE_COUNT) {
    faults.push(`the bytecode must be under ${MAX_BYTE_COUNT} bytes, got ${byteCount}`);
  }
  return faults;
}
