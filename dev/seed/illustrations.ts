import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

/** Renders images/`name`.svg to a PNG, as a member would upload it. */
export function renderIllustration(name: string): Promise<Buffer> {
  const path = fileURLToPath(new URL(`images/${name}.svg`, import.meta.url));
  return sharp(path).png({ compressionLevel: 1 }).toBuffer();
}
