import { HOUR_S } from '@oddtrack/shared';
import { expect, test } from './support/test';

test('airport search leads to the last hour against the usual, the day’s chart and the tracks', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Find' }).click();
  await page.getByRole('button', { name: 'Airport activity' }).click();
  const field = page.getByRole('dialog').getByRole('textbox');
  const options = page.getByTestId('airport-option');
  await field.fill('sao paulo');
  await expect(options.first()).toContainText('Guarulhos');
  await field.fill('london');
  await expect(options).toContainText(['Heathrow', 'Gatwick', 'Stansted']);
  await field.fill('qqqqq');
  await expect(page.getByRole('heading', { name: 'No airport found' })).toBeVisible();
  await field.fill('lhr');

  const reply = page.waitForResponse(/airports\/EGLL\/activity/);
  await options.first().click();
  const { lastHour, usual, events } = await (await reply).json();
  expect(lastHour.holds).toBeGreaterThan(0);
  await expect(page.getByTestId('last-hour-holds')).toHaveText(
    `${lastHour.holds} holding usually ${usual.holds || 'none'} at this hour`,
    { useInnerText: true },
  );
  await expect(page.getByRole('img', { name: /^Holds and go-arounds by the hour/ })).toBeVisible();
  await expect(page.getByTestId('tracks-map').getByText('LHR')).toBeVisible();

  await page.getByTestId('activity-row').first().click();
  await expect(page.getByTestId('flight-detail')).toContainText(events[0].flight.callsign);
});

test('a cluster card that is hours old opens its own episode', async ({ page, api, controls }) => {
  const nowS = await controls.nowS();
  const { events } = await api('feed', {});
  const cluster = events.find(
    ({ ruleId, windowEnd }) => ruleId === 'airport_cluster' && windowEnd < nowS - 2 * HOUR_S,
  );
  await page.goto('/');
  const cards = page.getByTestId('event-card');
  const card = cards
    .filter({ hasText: cluster.headline })
    .filter({ hasText: /\d h ago/ })
    .first();
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    expect(await card.count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 40_000 });
  await card.click();

  await expect(page.getByTestId('episode-headline')).toHaveText(cluster.headline);
  await expect(page.getByTestId('tracks-map')).toBeVisible();
  await expect(page.getByTestId('activity-row').filter({ hasText: /\d\d:\d\d/ })).toHaveCount(
    cluster.facts.eventIds.length,
  );

  await page.getByRole('button', { name: 'Show on radar' }).click();
  await expect(page.getByRole('radio', { name: cluster.place.name })).toBeChecked();
});
