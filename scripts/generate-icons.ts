import { chromium } from '@playwright/test';

import { EGG_PATH } from '@/ui/egg-path';

import { getLaunchOptions } from './chromium';

const OUTLINE =
  'stroke="#2B2118" stroke-width="1.1" stroke-linejoin="round" stroke-linecap="round"';

/** Draws an egg with a comb, a beak and a wing, centered in a 100 by 100 view box. */
function drawHen(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-12.8 -13)" ${OUTLINE}>
    <path fill="#C8412B" d="M8.5 3.5C5.8 1.2 7.6-1.8 10 0c0-3.6 4.2-3.6 4.2 0 2.4-1.8 4.2 1.2 1.3 3.5Z"/>
    <path fill="#E07B12" d="M19.5 8.5l5.3 1.7-3.8 3.3Z"/>
    <path fill="#FFFDF7" d="${EGG_PATH}"/>
    <circle cx="16" cy="10" r="0.6" fill="#2B2118"/>
    <path fill="none" d="M6.5 17c0.3 6 8.2 6.5 9 1"/>
  </g>`;
}

const SQUARE = '<rect width="100" height="100" fill="#F5B323"/>';
const CIRCLE = '<circle cx="50" cy="50" r="50" fill="#F5B323"/>';

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: SQUARE + drawHen(2.25) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawHen(1.55) },
  { fileName: 'splash-icon.png', size: 512, content: CIRCLE + drawHen(2.1) },
  { fileName: 'favicon.png', size: 96, content: CIRCLE + drawHen(2.4) },
  // Android draws a notification icon from its alpha channel alone.
  {
    fileName: 'notification-icon.png',
    size: 96,
    content: `<g style="filter: brightness(0) invert(1)">${drawHen(2.8)}</g>`,
  },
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
