import { applyFilters, button, cards, openFeed, readWholeFeed } from './support/feed';
import { expect, test } from './support/test';

const OFFLINE = 'Offline, showing saved results';

test('check 1: a fresh install shows the confirmed events of the last 48 h, with no sign-in and no ads', async ({
  page,
  baseURL,
  controls,
}) => {
  const origins = new Set();
  const replies = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('response', (response) => response.url().endsWith('/api/feed') && replies.push(response.json()));
  const openedAt = await controls.nowS();

  await openFeed(page);
  const shown = await readWholeFeed(page);

  expect(shown.length).toBeGreaterThan(50);
  expect(new Set(shown.map(([family]) => family))).toEqual(
    new Set(['Emergency', 'Change of plan', 'Airport', 'Unusual', 'Military']),
  );
  const pages = await Promise.all(replies);
  expect(pages[0].events).toHaveLength(50);
  for (const { state, confirmedAt } of pages.flatMap(({ events }) => events)) {
    expect(state).toBe('confirmed');
    expect(openedAt - confirmedAt).toBeLessThanOrEqual(48 * 3_600);
  }
  await expect(page.getByText(/sign in|log in|sponsored|Happening now/i)).toHaveCount(0);
  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

test('check 11: reopened offline, the feed shows its saved cards under a banner, and recovers by itself', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await openFeed(page);
  await applyFilters(page, () => page.getByRole('checkbox', { name: 'Diversion' }).click());
  const headline = await cards(page)
    .first()
    .getByText(/instead of/)
    .innerText();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:savedFeed')))
    .toMatch(/filterKey.{0,40}diversion/);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(cards(page).first()).toContainText(headline);

  await page.unrouteAll();
  await expect(page.getByText(OFFLINE)).toBeHidden();
});

test('with nothing saved, an unreachable server is explained and can be tried again', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/502/);
  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }));
  await page.goto('/');
  await button(page, 'Try again').click();
  await expect(page.getByText('Can’t reach Oddtrack')).toBeVisible();

  await page.unrouteAll();
  await expect(cards(page).first()).toBeVisible();
});

test('Highlights gives 20 stories, each with its measured reason, under the same filters', async ({
  page,
}) => {
  await openFeed(page);
  await expect(page.getByRole('radio', { name: 'Latest' })).toBeChecked();
  await page.getByRole('radio', { name: 'Highlights' }).click();
  await expect(cards(page)).toHaveText(Array(20).fill(/ today|rules on one flight/));

  await applyFilters(page, () => page.getByRole('checkbox', { name: 'Jet-stream speed' }).click());
  await expect(cards(page).first()).toContainText('Fastest ground speed today');
  await expect(cards(page).filter({ hasNotText: 'ground speed' })).toHaveCount(0);
});

test('the feed marks where the user left off', async ({ page, api, controls }) => {
  await openFeed(page);
  await expect(page.getByText('You left off here')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:savedFeed')))
    .toMatch(/"seenUpTo":"\d/);
  await page.goto('about:blank');

  const { icao24, callsign } = await controls.inject('squawk_7600');
  const addressesOnFeed = async () => (await api('feed', {})).events.map(({ flight }) => flight?.icao24);
  await expect.poll(addressesOnFeed, { timeout: 80_000 }).toContain(icao24);

  await openFeed(page);
  await expect(page.getByTestId('card-list')).toHaveText(new RegExp(`${callsign}.*You left off here.* ago`));
});
