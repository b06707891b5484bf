import { SILHOUETTE_PATHS } from '@oddtrack/app/src/components/aircraft/silhouettePaths';
import { BRAND_GRADIENT } from '@oddtrack/app/src/theme/colors';
import { chromium } from '@playwright/test';
import { findChromium } from '../dev/stack/prerequisites';

/** A track that loops once on its way, and so draws an O. */
const mark = (scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-51 -50)" fill="white">
    <path d="M14 74 C30 73 51 66 52 48 C52.6 33 27 30 25.5 47 C24 63 46 66 62 52" fill="none" stroke="white" stroke-width="5.5" stroke-linecap="round"/>
    <path d="${SILHOUETTE_PATHS.widebody}" transform="translate(77 38) rotate(47) scale(0.33)" stroke="white" stroke-width="4" stroke-linejoin="round"/>
  </g>`;

const ground = (cornerRadius: number) => `
  <linearGradient id="sky" x2="1" y1="1" y2="0"><stop stop-color="${BRAND_GRADIENT[0]}"/><stop offset="1" stop-color="${BRAND_GRADIENT[1]}"/></linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#sky)"/>`;

const ICONS = [
  { name: 'icon', sizePx: 1024, drawing: ground(0) + mark(0.98) },
  // Android may crop an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', sizePx: 1024, drawing: mark(0.62) },
  { name: 'splash-icon', sizePx: 512, drawing: ground(23) + mark(0.98) },
  { name: 'notification-icon', sizePx: 96, drawing: mark(1.2) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, sizePx, drawing } of ICONS) {
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path: `projects/app/assets/${name}.png`, omitBackground: true });
}
await browser.close();
