// Draws mobile/assets: an attendance ring around a tick. Run with `npm run icons`.
import { chromium } from "@playwright/test";
import { palettes } from "../mobile/contexts/tokens";
import browserTests from "../playwright.config";

const SIDE = 1024;
const { accent, onAccent } = palettes.light;

/** In a box of 100, centred on 0. */
const mark = (scale: number): string => `
  <g transform="scale(${scale})" fill="none" stroke="${onAccent}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <circle r="32" opacity="0.2" />
    <circle r="32" pathLength="100" stroke-dasharray="78 100" transform="rotate(-90)" />
    <path d="M-13 1 L-4 10 L13 -9" />
  </g>`;

const PICTURES = {
  icon: `<rect x="-50" y="-50" width="100" height="100" rx="24" fill="${accent}" />${mark(0.9)}`,
  // A launcher may crop all but the middle 61%.
  "icon-foreground": mark(0.62),
};

const browser = await chromium.launch(browserTests.use?.launchOptions);
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const [name, shapes] of Object.entries(PICTURES)) {
  await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`);
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
