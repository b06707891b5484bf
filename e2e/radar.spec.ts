import { distanceKm, KM_PER_NM, TICK_S } from '@oddtrack/shared';
import { expect, test } from './support/test';

const TICK_MS = TICK_S * 1000;
const isRadar = (message) => message.url().endsWith('/api/radar');
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openRadar(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Radar' }).click();
}

async function pickHeathrow(page) {
  await page.getByRole('button', { name: 'Pick an airport' }).click();
  await page.getByRole('textbox').fill('lhr');
  await page.getByRole('dialog').getByRole('button', { name: 'Heathrow' }).click();
  await expect(page.getByTestId('scope')).toBeVisible();
}

async function distancesNm(page) {
  return (await page.getByTestId('contact-distance').allTextContents()).map(parseFloat);
}

test('check 7: the list is sorted by distance and refreshes within 10 s', async ({ page }) => {
  await page.clock.install();
  await openRadar(page);
  await pickHeathrow(page);
  await choose(page, 'List');
  await expect(page.getByTestId('contact').nth(9)).toBeAttached();
  const before = await distancesNm(page);
  expect(before).toEqual(before.toSorted((a, b) => a - b));

  await expect
    .poll(async () => (await distancesNm(page)).slice(0, 10), { intervals: [100], timeout: 4 * TICK_MS })
    .not.toEqual(before.slice(0, 10));
  const after = await distancesNm(page);
  expect(after).toEqual(after.toSorted((a, b) => a - b));

  // The list has just changed. The page gets 10 s more and no longer, however slow the machine.
  const asked = page.waitForRequest(isRadar);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + TICK_MS);
  await asked;
});

test('prompts for an airport when location is denied, and remembers it', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openRadar(page);
  await choose(page, 'My location');
  await expect(page.getByRole('heading', { name: 'Location is off' })).toBeVisible();
  await pickHeathrow(page);

  await openRadar(page);
  await expect(page.getByRole('radio', { name: 'Heathrow' })).toBeChecked();
  const ringLabels = page.getByTestId('scope').getByText(/^\d+ nm$/);
  await expect(ringLabels).toHaveText(['10 nm', '25 nm', '50 nm']);
  await choose(page, '25 nm');
  await expect(ringLabels).toHaveText(['10 nm', '25 nm']);
});

test.describe('around the user', () => {
  const EXACT = { lat: 51.4567, lon: -0.4432 };
  test.use({ permissions: ['geolocation'], geolocation: { latitude: EXACT.lat, longitude: EXACT.lon } });

  /** Keeps answering with the server's first reply, so that nothing moves under the test. */
  async function openFrozen(page, api) {
    const json = await api('radar', { lat: 51.5, lon: -0.4 });
    await page.route('**/api/radar', (route) => route.fulfill({ json }));
    await openRadar(page);
    await expect(page.getByTestId('scope')).toBeVisible();
    return json.blips;
  }

  test('sends a rounded centre, and measures from the exact position', async ({ page, api }) => {
    const sent = [];
    page.on('request', (request) => sent.push(request));
    const blips = await openFrozen(page, api);

    expect(sent.find(isRadar).postDataJSON()).toEqual({ lat: 51.5, lon: -0.4 });
    expect(sent.map((request) => request.url() + request.postData()).join()).not.toMatch(/51\.4|0\.44/);
    const nearestNm = blips.map((blip) => distanceKm(EXACT, blip) / KM_PER_NM).sort((a, b) => a - b);
    expect(await distancesNm(page)).toEqual(
      nearestNm.slice(0, 3).map((nm) => Number(nm.toFixed(nm < 10 ? 1 : 0))),
    );
  });

  test('points a blip along its track, and opens Flight detail from it and from a row', async ({
    page,
    api,
  }) => {
    const blips = await openFrozen(page, api);
    const detail = page.getByTestId('flight-detail');
    const [labelled] = (await page.getByTestId('blip-label').first().textContent()).split('\n');
    const blip = page.getByTestId(`blip-${labelled}`).first();
    const rotations = blips
      .filter(({ callsign }) => callsign === labelled)
      .map(({ trackDeg }) => `rotate(${trackDeg}deg)`);
    expect(rotations).toContain(await blip.evaluate(({ style }) => style.transform));
    // Blips take no touches themselves: the scope beneath finds the nearest.
    await blip.click({ force: true });
    await expect(detail).toContainText(labelled);

    await page.getByRole('button', { name: 'Back' }).click();
    await choose(page, 'List');
    const name = page.getByTestId('contact-name').nth(5);
    const listed = await name.textContent();
    await name.click();
    await expect(detail).toContainText(listed);
  });

  test('pauses offline and on another tab, and resumes by itself', async ({
    page,
    context,
    allowConsoleError,
  }) => {
    allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
    let requests = 0;
    page.on('request', (request) => (requests += Number(isRadar(request))));
    async function expectNoPolling() {
      const before = requests;
      for (let tick = 0; tick < 4; tick++) await page.clock.fastForward(TICK_MS);
      expect(requests).toBe(before);
    }
    await page.clock.install();
    await openRadar(page);
    await expect(page.getByTestId('scope')).toBeVisible();

    const banner = page.getByRole('alert').filter({ hasText: 'Live updates are paused' });
    await context.setOffline(true);
    await expect(banner).toBeVisible();
    await expectNoPolling();
    await expect(page.getByTestId('blip-label').first()).toBeVisible();
    await Promise.all([page.waitForResponse(isRadar), context.setOffline(false)]);
    await expect(banner).toBeHidden();

    await page.getByRole('tab', { name: 'Find' }).click();
    await expect(page.getByRole('heading', { name: 'Find a flight' })).toBeVisible();
    await expectNoPolling();
    await Promise.all([page.waitForResponse(isRadar), page.getByRole('tab', { name: 'Radar' }).click()]);
  });
});
