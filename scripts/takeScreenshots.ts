import type { ResponseOf } from '@oddtrack/shared';
import { SETTLE_MS, withExportedApp } from '../bench/support/browser';

const NEAR_HEATHROW = { latitude: 51.48, longitude: -0.46 };

await withExportedApp(async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    permissions: ['geolocation'],
    geolocation: NEAR_HEATHROW,
  });
  const reply = await page.request.post('/api/feed', { data: { filter: { ruleIds: ['hold'] } } });
  const { events } = (await reply.json()) as ResponseOf<'feed'>;
  const hold = events.find(
    ({ airportIcao, flight }) => airportIcao === 'EGLL' && flight?.status === 'landed',
  );

  const screens = [
    { name: 'feed', path: '/', colorScheme: 'light', sign: 'Live' },
    { name: 'flight', path: `/event/${hold?.id}`, colorScheme: 'dark', sign: 'Oddtrack simulator' },
    { name: 'airport', path: '/airport/EGLL', colorScheme: 'light', sign: 'usually' },
    { name: 'radar', path: '/radar', colorScheme: 'dark', sign: 'Nearest' },
  ] as const;

  for (const { name, path, colorScheme, sign } of screens) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path);
    await page.getByText(sign).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(2 * SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
});
