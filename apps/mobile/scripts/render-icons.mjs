// Draws the app icon, a dollar coin in front of a second coin, in every size that is needed.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { provideChromium } from '../../../scripts/lib/chromium.mjs';

const GROUND = '<rect x="-50" y="-50" width="100" height="100" fill="#0A64D8"/>';
const COINS = `
  <mask id="behind"><rect x="-50" y="-50" width="100" height="100" fill="#fff"/><circle cx="-8" cy="7" r="26.5"/></mask>
  <mask id="dollar">
    <circle cx="-8" cy="7" r="23" fill="#fff"/>
    <path transform="translate(-8 7)" fill="none" stroke="#000" stroke-width="3.8" stroke-linecap="round"
      d="M0 -14.5V-10M0 10V14.5M6.5 -6C5.5 -11.4 -6.6 -11.4 -6.6 -4.8C-6.6 1.6 7 -1.8 7 4.8C7 11.4 -6 11.4 -7 5.8"/>
  </mask>
  <circle cx="11" cy="-10" r="20" fill="#fff" opacity="0.6" mask="url(#behind)"/>
  <circle cx="-8" cy="7" r="23" fill="#fff" mask="url(#dollar)"/>`;

/** Android crops its icons, and so do home screens, so theirs are drawn smaller. */
const FILES = [
  { path: 'assets/icon.png', size: 1024, scale: 1.05, ground: GROUND },
  { path: 'assets/mark.png', size: 240, scale: 1.05, ground: GROUND },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.72, ground: '' },
  { path: 'public/icon-192.png', size: 192, scale: 1.05, ground: GROUND },
  { path: 'public/icon-512.png', size: 512, scale: 0.95, ground: GROUND },
];

await provideChromium();
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { path, size, scale, ground } of FILES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${ground}<g transform="scale(${scale})">${COINS}</g></svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../${path}`, import.meta.url)),
    omitBackground: ground === '',
  });
}
await browser.close();
