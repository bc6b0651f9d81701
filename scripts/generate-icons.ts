import { chromium } from '@playwright/test';

import { EGG_PATH } from '@/ui/egg-path';

import { getLaunchOptions } from './chromium';

const HEN_COLORS = { outline: '#2B2118', comb: '#C8412B', beak: '#E07B12', body: '#FFFDF7' };
const MASK_COLORS = { outline: 'black', comb: 'white', beak: 'white', body: 'white' };

/** Draws an egg with a comb, a beak and a wing, centered in a 100 by 100 view box. */
function drawHen(scale: number, { outline, comb, beak, body } = HEN_COLORS): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-12.8 -13)"
    stroke="${outline}" stroke-width="1.1" stroke-linejoin="round" stroke-linecap="round">
    <path fill="${comb}" d="M8.5 3.5C5.8 1.2 7.6-1.8 10 0c0-3.6 4.2-3.6 4.2 0 2.4-1.8 4.2 1.2 1.3 3.5Z"/>
    <path fill="${beak}" d="M19.5 8.5l5.3 1.7-3.8 3.3Z"/>
    <path fill="${body}" d="${EGG_PATH}"/>
    <circle cx="16" cy="10" r="0.6" fill="${outline}"/>
    <path fill="none" d="M6.5 17c0.3 6 8.2 6.5 9 1"/>
  </g>`;
}

/** Draws a white hen with transparent lines, for icons that Android draws from the alpha channel. */
function drawMonochromeHen(scale: number): string {
  return `<mask id="hen">${drawHen(scale, MASK_COLORS)}</mask>
    <rect width="100" height="100" fill="white" mask="url(#hen)"/>`;
}

const SQUARE = '<rect width="100" height="100" fill="#F5B323"/>';
const CIRCLE = '<circle cx="50" cy="50" r="50" fill="#F5B323"/>';

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: SQUARE + drawHen(2.25) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawHen(1.55) },
  { fileName: 'monochrome-icon.png', size: 1024, content: drawMonochromeHen(1.4) },
  { fileName: 'splash-icon.png', size: 512, content: CIRCLE + drawHen(2.1) },
  { fileName: 'favicon.png', size: 96, content: CIRCLE + drawHen(2.4) },
  { fileName: 'notification-icon.png', size: 96, content: drawMonochromeHen(2.8) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg display="block" viewBox="0 0 100 100">${content}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
