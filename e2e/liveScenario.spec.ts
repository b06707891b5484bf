import { expect, test } from './support/test';

test('a scenario begun after start-up reaches the Feed through the HTTP feed and the scheduled function', async ({
  page,
  api,
}) => {
  await page.goto('/controls/');
  await page.getByRole('button', { name: 'A very high flyer' }).click();
  await expect(page.getByRole('status')).toContainText('is under way');
  const [, registration] = /\((.+)\)/.exec(await page.getByRole('status').innerText());

  const rulesMet = async () =>
    (await api('feed', {})).events
      .filter(({ flight }) => flight?.aircraft.registration === registration && flight.status === 'airborne')
      .map(({ ruleId }) => ruleId);
  await expect.poll(rulesMet, { timeout: 90_000 }).toEqual(['high_flyer']);

  await page.goto('/');
  await expect(page.getByText(registration).first()).toBeVisible();
});

test(
  'moving the clock by minutes leaves no gap in a live track',
  { tag: '@clock' },
  async ({ api, controls }) => {
    const { icao24 } = await controls.inject('high_flyer');
    await controls.advanceClock(180);

    const highFlyer = async () =>
      (await api('feed', { filter: { ruleIds: ['high_flyer'] } })).events.find(
        ({ flight }) => flight.icao24 === icao24,
      );
    await expect.poll(highFlyer).toBeDefined();
    const times = (await api('flight', { flightId: (await highFlyer()).flight.id })).track.map(([t]) => t);
    expect(times.length).toBeGreaterThanOrEqual(16);
    expect(new Set(times.slice(1).map((t, index) => t - times[index]))).toEqual(new Set([10]));
  },
);
