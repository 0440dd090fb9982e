import { strFromU8, unzipSync } from 'fflate';

/** Returns the parsed `export.json` of an account's ZIP, and its other entries by name. */
export function readExportArchive(bytes) {
  const { 'export.json': json, ...files } = unzipSync(bytes);
  return { account: JSON.parse(strFromU8(json)), files };
}
