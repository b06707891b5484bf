import { randomUUID } from 'node:crypto';
import { DEV_STORAGE_KEYS, pushTokenOf } from '../dev/device/identity';
import { applyFilters, button, cards, readWholeFeed } from './support/feed';
import { test as base, expect } from './support/test';

const storeOnDevice = (context, key, value) =>
  context.addInitScript((entry) => location.host && localStorage.setItem(...entry), [key, value]);

const test = base.extend({
  account: [
    async ({ context }, use) => {
      const account = randomUUID();
      await storeOnDevice(context, DEV_STORAGE_KEYS.account, account);
      await use(account);
    },
    { auto: true },
  ],
});

const tab = (page, name) => page.getByRole('tab', { name });
const subscription = (page) => page.getByTestId('subscription');
const emergencies = (page) => page.getByRole('switch', { name: 'Emergencies' });
const subscribe = (page) => page.getByRole('button', { name: /^Subscribe for .* a month/ }).click();

async function openPaywall(page) {
  await page.goto('/settings');
  await expect(emergencies(page)).toBeDisabled();
  await button(page, 'Upgrade').click();
}

async function buyPro(page) {
  await openPaywall(page);
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await subscribe(page);
  await expect(subscription(page)).toContainText('Monthly plan');
}

test('check 8: buying the monthly plan unlocks Happening now, 30 days of history and the alerts', async ({
  page,
}) => {
  await buyPro(page);
  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(3);

  await tab(page, 'Feed').click();
  await expect(page.getByRole('heading', { name: 'Happening now' })).toBeVisible();
  await applyFilters(page, () => page.getByRole('checkbox', { name: 'Unusual', exact: true }).click());
  const agesDays = (await readWholeFeed(page)).map((lines) =>
    Number(/(\d+) days ago/.exec(lines.join())?.[1] ?? 0),
  );
  expect(Math.max(...agesDays)).toBeGreaterThanOrEqual(24);
  expect(Math.max(...agesDays)).toBeLessThan(30);
  await expect(page.getByText('That’s everything from the last 30 days.')).toBeVisible();
});

test('check 9: a 7700 in the feed becomes one notification, and a tap opens its flight', async ({
  page,
  controls,
  account,
}) => {
  await buyPro(page);
  const saved = page.waitForResponse((response) => response.url().endsWith('/settings') && response.ok());
  await emergencies(page).click();
  await saved;
  await page.getByRole('button', { name: 'Choose an airport' }).click();

  const { icao24, callsign } = await controls.inject('squawk_7700');
  const notification = page.getByTestId(new RegExp(`^notification-${icao24}`));
  await expect(notification).toContainText('Squawked 7700', { timeout: 80_000 });
  await notification.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('flight-detail')).toContainText('Squawked 7700');
  await expect(page.getByTestId('flight-detail')).toContainText(callsign);

  // The code is still being sent at the flight's next update, which must not alert again.
  await page.waitForResponse(/\/flights\/.*after=/);
  const sent = await controls.outbox(pushTokenOf(account));
  expect(sent.filter(({ eventId }) => eventId.startsWith(icao24))).toHaveLength(1);
});

test(
  'check 10: a provisional hold that stays unconfirmed for 15 min is removed',
  { tag: '@clock' },
  async ({ page, controls }) => {
    await buyPro(page);
    const { callsign, dueInS } = await controls.inject('partial_hold');
    await controls.advanceClock(dueInS);
    await tab(page, 'Feed').click();
    const hold = page.getByTestId('provisional-card').filter({ hasText: callsign });
    await expect(hold).toContainText('Not yet confirmed');

    await controls.advanceClock(15 * 60);
    await expect(hold).toHaveCount(0);
    await expect(page.getByTestId('happening-now')).not.toContainText('Paused');
    await expect(cards(page).filter({ hasText: callsign })).toHaveCount(0);
  },
);

test('a cancelled purchase goes back, a failed one says so, and neither grants Pro', async ({
  page,
  controls,
  account,
}) => {
  await openPaywall(page);
  await controls.setNextPurchase('cancel', account);
  await subscribe(page);
  await expect(page.getByTestId('paywall')).toBeHidden();

  await button(page, 'Upgrade').click();
  await controls.setNextPurchase('fail', account);
  await subscribe(page);
  await expect(page.getByRole('alert')).toContainText('could not finish');

  await button(page, 'Close').click();
  await expect(subscription(page)).toContainText('Free plan');
});

test('Pro is restored on a new phone, and ends when it expires', async ({ page, controls, account }) => {
  await buyPro(page);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(subscription(page)).toContainText('Free plan');

  await button(page, 'Restore purchase').click();
  await expect(subscription(page)).toContainText('Monthly plan');

  await controls.endPro('expire', account);
  await expect(subscription(page)).toContainText('Free plan');
  await expect(subscription(page)).not.toContainText('restored');
  await expect(emergencies(page)).toBeDisabled();

  await emergencies(page).click({ force: true });
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test('a refused notification permission leaves the alert off', async ({ page, context }) => {
  await storeOnDevice(context, DEV_STORAGE_KEYS.refusePush, 'yes');
  await buyPro(page);
  await emergencies(page).click();

  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await expect(emergencies(page)).not.toBeChecked();
});
