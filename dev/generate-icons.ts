// Renders the app's icons from assets/logo.svg: npx tsx dev/generate-icons.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { lightColors } from '../src/theme/colors';

const { brandBackground, brandText, likeIcon } = lightColors;
const assetsDirectory = path.join(import.meta.dirname, '../assets');
const logoSvg = await readFile(path.join(assetsDirectory, 'logo.svg'), 'utf8');
const invertedSvg = logoSvg.replaceAll(brandBackground, brandText);

const icons = [
  { fileName: 'icon.png', size: 1024, padding: 176, isOpaque: true },
  // Android launchers may mask everything outside a circle of 66/108 of the width.
  { fileName: 'adaptive-icon.png', size: 1024, padding: 272 },
  { fileName: 'splash-icon.png', size: 512, padding: 0 },
  // The Android status bar draws only the alpha channel.
  {
    fileName: 'notification-icon.png',
    size: 96,
    padding: 0,
    svg: invertedSvg.replaceAll(likeIcon, brandText),
  },
];

for (const { fileName, size, padding, isOpaque = false, svg = invertedSvg } of icons) {
  await sharp(Buffer.from(svg))
    .resize(size - 2 * padding)
    .flatten(isOpaque && { background: brandBackground })
    .extend({
      top: padding,
      bottom: padding,
      left: padding,
      right: padding,
      background: isOpaque ? brandBackground : 'transparent',
    })
    .toFile(path.join(assetsDirectory, fileName));
}
