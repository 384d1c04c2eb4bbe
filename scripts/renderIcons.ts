// Renders the app icons and the splash image in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;

const IMAGES = [
  { fileName: 'icon.png', markSizePct: 76, background: '#0E2240', filter: 'none' },
  // Android's launcher masks guarantee only a central circle of 61% of the image.
  { fileName: 'adaptive-icon.png', markSizePct: 47, background: 'none', filter: 'none' },
  { fileName: 'monochrome-icon.png', markSizePct: 47, background: 'none', filter: 'brightness(0) invert(1)' },
  { fileName: 'splash-icon.png', markSizePct: 76, background: 'none', filter: 'none' },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { fileName, markSizePct, background, filter } of IMAGES) {
    await page.setContent(`<!doctype html>
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
        svg { width: ${markSizePct}%; filter: ${filter}; }
      </style>
      ${markSvg}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
