import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { STYLESHEET } from './stylesheet';

interface Asset {
  contentType: string;
  content: Buffer | string;
}

const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-6 -6 60 60">
  <rect x="-6" y="-6" width="60" height="60" rx="14" fill="#0C1015"/>
  <g fill="#FFF">
    <rect x="4" y="4" width="18" height="18" rx="5"/>
    <rect x="26" y="4" width="18" height="18" rx="5"/>
    <rect x="4" y="26" width="18" height="18" rx="5"/>
  </g>
  <path d="M35 26a9 9 0 0 1 9 9v9h-9a9 9 0 0 1 0-18z" fill="#ED4956"/>
</svg>`;

async function loadFont(packagePath: string): Promise<Asset> {
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/${packagePath}`);
  return { contentType: 'font/ttf', content: await readFile(filePath) };
}

/** Returns the files under `/assets/` by name. The pages load nothing from another host. */
export async function loadAssets(): Promise<Map<string, Asset>> {
  return new Map([
    ['pages.css', { contentType: 'text/css; charset=utf-8', content: STYLESHEET }],
    ['icon.svg', { contentType: 'image/svg+xml', content: ICON_SVG }],
    ['brand.ttf', await loadFont('poppins/600SemiBold/Poppins_600SemiBold.ttf')],
    ['text.ttf', await loadFont('source-sans-3/400Regular/SourceSans3_400Regular.ttf')],
  ]);
}
