// Draws the app's icons: an attendance ring around a tick. Run with `npm run icons`.
import { chromium } from "@playwright/test";
import { palettes } from "../mobile/contexts/tokens";
import browserTests from "../playwright.config";

const { accent, onAccent } = palettes.light;

/** In a box of 100, centred on 0. */
const mark = (scale: number): string => `
  <g transform="scale(${scale})" fill="none" stroke="${onAccent}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <circle r="32" opacity="0.2" />
    <circle r="32" pathLength="100" stroke-dasharray="78 100" transform="rotate(-90)" />
    <path d="M-13 1 L-4 10 L13 -9" />
  </g>`;

const tile = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${accent}" />`;
const icon = tile(24) + mark(0.9);

const PICTURES: [path: string, side: number, shapes: string][] = [
  ["assets/icon", 1024, icon],
  // A launcher may crop all but the middle 61%.
  ["assets/icon-foreground", 1024, mark(0.62)],
  ["public/icon-192", 192, icon],
  ["public/icon-512", 512, icon],
  ["public/icon-maskable", 192, tile(0) + mark(0.75)],
];

const browser = await chromium.launch(browserTests.use?.launchOptions);
const page = await browser.newPage();
for (const [path, side, shapes] of PICTURES) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`);
  await page.screenshot({ path: `mobile/${path}.png`, omitBackground: true });
}
await browser.close();
