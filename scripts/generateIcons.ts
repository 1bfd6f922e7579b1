// Renders the app's mark to the PNG files in assets/. Run: npx tsx scripts/generateIcons.ts
import { chromium } from '@playwright/test';

import { findChromium } from '../dev/stack/prerequisites';

const INK = '#121212';
const PAPER = '#FAF9F6';
const GOLD = '#F5B83D';

/** A 3 × 3 grid of dots in a 100 × 100 box. The large one is the first day of the month. */
function drawMark(scale: number, firstDotColor: string, dotColor: string): string {
  const dots = [28, 50, 72].flatMap((y) => [28, 50, 72].map((x) => ({ x, y })));
  const circles = dots.map(({ x, y }, index) =>
    index === 0
      ? `<circle cx="${x}" cy="${y}" r="10.5" fill="${firstDotColor}"/>`
      : `<circle cx="${x}" cy="${y}" r="5" fill="${dotColor}"/>`,
  );
  return `<g transform-origin="50 50" transform="scale(${scale})">${circles.join('')}</g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${INK}"/>`;
}

// Android masks an adaptive icon to a circle of 61% of its width, which the scale of 0.68 fits.
const ICONS = [
  { name: 'icon', sizePx: 1024, content: drawBackground(0) + drawMark(1, GOLD, PAPER) },
  { name: 'splash-icon', sizePx: 512, content: drawBackground(24) + drawMark(1, GOLD, PAPER) },
  { name: 'adaptive-icon', sizePx: 1024, content: drawMark(0.68, GOLD, PAPER) },
  { name: 'monochrome-icon', sizePx: 1024, content: drawMark(0.68, 'white', 'white') },
  { name: 'notification-icon', sizePx: 96, content: drawMark(1.4, 'white', 'white') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
