import AxeBuilder from '@axe-core/playwright';
import { cards, openFeed } from './support/feed';
import { boxOf, findEvent, openEvent } from './support/flightDetail';
import { expect, test } from './support/test';

const CONTROLS = ['button', 'checkbox', 'link', 'radio', 'slider', 'tab']
  .map((role) => `[role=${role}]`)
  .join();

const controlsUnder44 = (controls) =>
  controls
    .filter(
      (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.innerText);

test.use({
  viewport: { width: 360, height: 740 },
  reducedMotion: 'reduce',
  permissions: ['geolocation'],
  geolocation: { latitude: 51.48, longitude: -0.46 },
});

for (const colorScheme of ['light', 'dark']) {
  test(`every screen meets WCAG AA and has 44 pt targets, in ${colorScheme}`, async ({ page, api }) => {
    const screens = {
      '/': / ago$/,
      '/filters': 'Event types',
      '/find': 'Today',
      '/radar': 'Simulated sky',
      '/settings': 'Free plan',
      '/pro': 'Subscribe for',
      '/credits': 'Simulated sky',
      '/airport/EGLL': /usually/i,
      [`/event/${(await findEvent(api, 'go_around')).id}`]: 'Oddtrack simulator',
    };
    await page.emulateMedia({ colorScheme });

    for (const [path, sign] of Object.entries(screens)) {
      await page.goto(path);
      await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();

      const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          path,
        )
        .toEqual([]);
      expect.soft(await page.locator(CONTROLS).evaluateAll(controlsUnder44), path).toEqual([]);
    }
  });
}

test('a wide window shows the app in a column as wide as a phone', async ({ page, api }) => {
  await openEvent(page, await findEvent(api, 'go_around'));
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect
    .poll(() => boxOf(page.getByTestId('scrubber').locator('svg')))
    .toMatchObject({ x: 640, width: 380 });
});

test('a change of scheme reaches the whole screen, even in the middle of a render', async ({
  page,
  context,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await openFeed(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await context.setOffline(true);

  await expect(cards(page).first()).toHaveCSS('background-color', 'rgb(18, 23, 34)');
  await expect(page.getByRole('heading', { name: 'Oddtrack' })).toHaveCSS('color', 'rgb(241, 244, 250)');
});
