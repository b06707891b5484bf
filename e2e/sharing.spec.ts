import { DAY_S, eventIdOf, flightIdOf } from '@oddtrack/shared';
import { findEvent, openEvent } from './support/flightDetail';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('shared text sums the event up, and its link opens it', async ({ page, api }) => {
  const event = await findEvent(api, 'go_around');
  await openEvent(page, event);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('dialog')).toContainText('Copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain(event.headline);
  expect(text).toContain(event.flight.callsign);

  await page.goto(`/${/oddtrack:\/\/(\S+)/.exec(text)[1]}`);
  await expect(page.getByRole('heading', { name: event.headline })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('an expired or unknown link explains itself', async ({ page, controls, allowConsoleError }) => {
  allowConsoleError(/status of (404|410)/);
  const longAgoS = Math.floor(await controls.nowS()) - 31 * DAY_S;
  await page.goto(`/event/${eventIdOf(flightIdOf('406f78', longAgoS), 'hold', 0)}`);
  await expect(page.getByRole('heading', { name: 'This flight has expired' })).toBeVisible();

  await page.goto('/event/406f78-17');
  await expect(page.getByRole('heading', { name: 'We can’t find that' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to the feed' }).click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a cluster’s link leads on to its airport', async ({ page, api }) => {
  const { id, airportIcao } = await findEvent(api, 'airport_cluster');
  await page.goto(`/event/${id}`);
  await expect(page).toHaveURL(`/airport/${airportIcao}?eventId=${id}`);
});
