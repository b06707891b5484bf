import { DAY_S } from '@oddtrack/shared';
import { expect, test } from './support/test';

// Days here are 24 hours long, and differ from UTC's.
const TIME_ZONE = 'Asia/Kathmandu';
test.use({ timezoneId: TIME_ZONE });

const inZone = (epochS, parts) =>
  new Date(epochS * 1000).toLocaleString('en-GB', { timeZone: TIME_ZONE, ...parts });
const dayName = (epochS) =>
  inZone(epochS, { weekday: 'long', day: 'numeric', month: 'long' }).replace(',', '');

async function search(page, text) {
  const field = page.getByRole('textbox', { name: 'Flight number or registration' });
  await field.clear();
  await expect(page.getByRole('heading', { name: 'What you can type' })).toBeVisible();
  await field.fill(text);
  await field.press('Enter');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Find' }).click();
});

test('check 6: a date 5 days ago is not selectable, and the paywall is offered', async ({
  page,
  controls,
}) => {
  const nowS = await controls.nowS();
  const day = (scope, daysAgo) => scope.getByRole('radio', { name: dayName(nowS - daysAgo * DAY_S) });
  await search(page, 'A7-BFS');

  await day(page, 5).click();
  await page.getByTestId('paywall').getByRole('button', { name: 'Close' }).click();
  await expect(day(page, 5)).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();

  await day(page, 2).click();
  await expect(page.getByRole('button', { name: 'Earlier flights are in Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  const calendar = page.getByRole('dialog');
  await expect(day(calendar, 2)).toBeChecked();
  const freeDays = [2, 1, 0].map((daysAgo) => dayName(nowS - daysAgo * DAY_S));
  for (const open of await calendar.getByRole('radio', { disabled: false }).all()) {
    expect(freeDays).toContain(await open.getAttribute('aria-label'));
  }
  await calendar.getByRole('button', { name: 'See 30 days with Pro' }).click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test('finds one flight by each spelling of its number and registration', async ({ page, api, controls }) => {
  const { events } = await api('feed', { filter: { categories: ['airliner'] } });
  const { flight } = events.find(
    ({ flight }) => flight?.flightNumber && flight.aircraft.registration?.includes('-'),
  );
  const { callsign, flightNumber, aircraft, firstSeen } = flight;
  if (dayName(firstSeen) !== dayName(await controls.nowS())) {
    await page.getByRole('radio', { name: dayName(firstSeen) }).click();
  }

  const leg = page
    .getByTestId('leg')
    .filter({ hasText: aircraft.registration })
    .filter({ hasText: inZone(firstSeen, { timeStyle: 'short' }) });
  const spellings = [
    `${flightNumber.slice(0, 2).toLowerCase()} ${flightNumber.slice(2).padStart(4, '0')}`,
    flightNumber,
    callsign,
    aircraft.registration,
    aircraft.registration.replace('-', '').toLowerCase(),
    aircraft.registration.replace('-', ' '),
  ];
  for (const spelling of spellings) {
    await search(page, spelling);
    await expect(leg, spelling).toContainText(flightNumber);
  }
  await leg.click();
  await expect(page.getByTestId('flight-detail')).toContainText(aircraft.registration);
});

test('suggests the registration when a number finds nothing', async ({ page }) => {
  const notFound = page.getByRole('heading', { name: 'No flight found for that day' });
  const hint = page.getByText(/use a callsign that differs.*registration/);
  await search(page, 'BA9999');
  await expect(notFound).toBeVisible();
  await expect(hint).toBeVisible();

  await search(page, 'Q-NONE');
  await expect(notFound).toBeVisible();
  await expect(hint).toBeHidden();
});
