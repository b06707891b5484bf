import { newInstall } from '@oddtrack/server/test-utils/installs';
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

test('a subscriber’s link to an old event offers Pro, and opens once it is bought', async ({
  page,
  request,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 403/);
  const { id: account, headers } = newInstall();
  const post = async (path, data, more) =>
    (await request.post(path, { data, headers: { ...headers, ...more } })).json();
  const { receipt } = await post('/store/purchase', { account, plan: 'monthly' });
  const { token } = await post('/api/entitlement', { receipt });
  const { events } = await post(
    '/api/feed',
    { filter: { ruleIds: ['squawk'] } },
    { authorization: `Bearer ${token.jwt}` },
  );
  const oldest = events.at(-1);

  await page.goto(`/event/${oldest.id}`);
  await expect(page.getByRole('heading', { name: 'This one is in Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'See Pro' }).click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByRole('heading', { name: oldest.headline })).toBeVisible();
  await expect(page.getByTestId('event-pin')).toBeInViewport();
});

test('a cluster’s link leads on to its airport', async ({ page, api }) => {
  const { id, airportIcao } = await findEvent(api, 'airport_cluster');
  await page.goto(`/event/${id}`);
  await expect(page).toHaveURL(`/airport/${airportIcao}?eventId=${id}`);
});
