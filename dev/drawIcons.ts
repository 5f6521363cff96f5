// Draws the app's icons from frontend/assets/mark.svg: npx tsx dev/drawIcons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from './browser/chromium';

const ASSETS = join(__dirname, '../frontend/assets');
const NO_SKY = '#sky { display: none }';

const ICONS = [
  { file: 'icon.png', side: 1024, css: '' },
  {
    file: 'adaptive-icon.png',
    side: 1024,
    css: `${NO_SKY} #house { scale: 0.72; transform-origin: center }`,
  },
  { file: 'splash-icon.png', side: 512, css: NO_SKY },
  { file: 'favicon.png', side: 216, css: '#sky { rx: 230px }' },
  {
    file: 'notification-icon.png',
    side: 96,
    css: `${NO_SKY} svg { filter: brightness(0) invert(1); scale: 1.4 }`,
  },
];

async function draw() {
  const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  for (const { file, side, css } of ICONS) {
    const page = await browser.newPage();
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } ${css}</style>${mark}`);
    await page.screenshot({ path: join(ASSETS, file), omitBackground: true });
  }
  await browser.close();
}

void draw();
