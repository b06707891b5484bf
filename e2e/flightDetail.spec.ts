import AxeBuilder from '@axe-core/playwright';
import { boxOf, dragScrubber, findEvent, openEvent, readouts, showStory } from './support/flightDetail';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const playheadS = async (page) => Number(await page.getByTestId('scrubber').getAttribute('aria-valuenow'));

/** On screen, below the top bar and above the sheet. */
function expectOnMap(page, marker) {
  return expect(async () => {
    const { x, y } = await boxOf(marker);
    expect(x).toBeGreaterThan(0);
    expect(x).toBeLessThan(page.viewportSize().width);
    expect(y).toBeGreaterThan(60);
    expect(y).toBeLessThan((await boxOf(page.getByTestId('sheet-handle'))).y);
  }).toPass({ timeout: 10_000 });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('check 4: dragging the scrubber moves the marker and changes the readouts', async ({ page, api }) => {
    await openEvent(page, await findEvent(api, 'go_around'));
    await expectOnMap(page, page.getByTestId('event-pin'));
    await expect(page.getByRole('button', { name: 'Play' })).toBeInViewport({ ratio: 1 });
    const marker = page.getByTestId('aircraft-marker');
    const [before, figures] = [await boxOf(marker), await readouts(page).allTextContents()];

    await dragScrubber(page, 0.5, 0.02);
    for (const [index, figure] of figures.entries())
      await expect(readouts(page).nth(index)).not.toHaveText(figure);
    expect(figures).toHaveLength(3);
    const after = await boxOf(marker);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeGreaterThan(20);
    await expectOnMap(page, marker);
  });

  test('check 12: the source and the photographer are credited', async ({ page, context, api }) => {
    const event = await findEvent(api, 'return_to_origin', 'QFA41');
    const { photo } = await api('photo', { icao24: event.flight.icao24 });
    await openEvent(page, event);
    await expect(page.getByText('Data: Simulated sky')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(`© ${photo.photographer}`)).toBeInViewport({ ratio: 1 });

    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);

    const opened = context.waitForEvent('page');
    await page.getByTestId('aircraft-photo').click();
    await expect(await opened).toHaveURL(photo.linkUrl);
  });
});

test('check 5: a live track gains points, and the map and scrubber stay put', async ({ page, api }) => {
  await openEvent(page, await findEvent(api, 'on_station', ({ flight }) => flight.status === 'airborne'));
  await choose(page, 'Whole flight');
  await page.getByTestId('sheet-handle').evaluate((handle) => handle.scrollIntoView());
  await dragScrubber(page, 0.5, 0.3);
  const pointCount = async () =>
    Number((await page.getByTestId('track-points').textContent()).replace(/\D/g, ''));
  const view = async () => [
    await page.getByTestId('playhead-time').textContent(),
    await boxOf(page.getByTestId('event-pin')),
  ];
  await page.getByTestId('event-pin').hover({ trial: true });
  const [countBefore, viewBefore] = [await pointCount(), await view()];

  const update = await page.waitForResponse(/\/api\/flights\/.*\?after=/);
  expect((await update.json()).track.length).toBeLessThan(10);
  await expect.poll(pointCount).toBeGreaterThan(countBefore);
  expect(await view()).toEqual(viewBefore);
});

test('plays and pauses, and the map follows an aircraft that would leave it', async ({ page, api }) => {
  await openEvent(page, await findEvent(api, 'go_around'));
  const startS = await playheadS(page);
  await page.getByRole('button', { name: 'Play' }).click();
  await expect.poll(() => playheadS(page)).toBeGreaterThan(startS + 10);
  await page.getByRole('button', { name: 'Pause' }).click();

  for (let zoom = 0; zoom < 3; zoom++) await page.mouse.dblclick(20, 120);
  await page.getByRole('slider').press('End');
  await expectOnMap(page, page.getByTestId('aircraft-marker'));
  await expect(page.getByTestId('event-pin')).not.toBeInViewport();
  await page.getByRole('button', { name: 'Centre the map' }).click();
  await expectOnMap(page, page.getByTestId('event-pin'));
});

test('tells a flight’s story, and a chapter, its mark and its pin each jump there', async ({ page, api }) => {
  await openEvent(page, await findEvent(api, 'turn_back', 'QFA41'));
  const headline = page.getByRole('heading').first();
  await showStory(page);
  const chapters = page.getByTestId('chapter');
  await expect(chapters).toContainText([
    /Departed Sydney/,
    /Squawked 7700/,
    /Turned back/,
    /Landed at Sydney/,
  ]);

  await chapters.first().click();
  await expect(page.getByRole('radio', { name: 'Whole flight' })).toBeChecked();
  expect(await playheadS(page)).toBe(0);
  await expect(page.getByTestId('chapter-mark')).toHaveCount(await chapters.count());
  await expect(page.getByTestId(/^(map|event)-pin$/)).toHaveCount(await chapters.count());
  await expect(page.getByRole('button', { name: 'Full story' })).toBeVisible();

  const mark = await boxOf(page.getByTestId('chapter-mark').nth(1));
  await page.mouse.click(mark.x, mark.y);
  await expect(headline).toHaveText(/^Squawked 7700/);

  await page.getByRole('button', { name: 'Turned back', exact: true }).press('Enter');
  await expect(headline).toHaveText(/^Turned back/);
  await expect(page.getByText('At the event')).toBeVisible();
});

test('sets each threshold beside what was measured, and shades that stretch', async ({ page, api }) => {
  const event = await findEvent(api, 'go_around');
  await openEvent(page, event);
  await showStory(page);
  const feet = (figure) => `${Math.round(figure).toLocaleString('en-US')} ft`;
  await expect(page.getByTestId('evidence-row')).toHaveText([
    `Lowest heightRule: Below 1,500 ft${feet(event.facts.lowestHeightFt)}`,
    /Within 10.km/,
    `ClimbRule: 800 ft or more${feet(event.facts.climbFt)}`,
  ]);

  const scrubber = page.getByTestId('scrubber');
  const shadedShare =
    (await boxOf(page.getByTestId('evidence-stretch'))).width / (await boxOf(scrubber)).width;
  const shownS = Number(await scrubber.getAttribute('aria-valuemax'));
  expect(shadedShare).toBeCloseTo((event.windowEnd - event.windowStart) / shownS, 1);
});

test('draws and frames a Pacific crossing the short way, with its gap dashed', async ({ page, api }) => {
  const { flight } = await findEvent(api, 'jet_stream', 'ANA8');
  const { track } = await api('flight', { flightId: flight.id });
  expect(track[0][2] * track.at(-1)[2]).toBeLessThan(0);
  await page.goto(`/flight/${flight.id}`);

  const [start, aircraft] = [page.getByTestId('map-pin').first(), page.getByTestId('aircraft-marker')];
  await expectOnMap(page, start);
  await expectOnMap(page, aircraft);
  expect((await boxOf(aircraft)).x - (await boxOf(start)).x).toBeGreaterThan(200);
  await expect(page.locator('.leaflet-overlay-pane path[stroke-dasharray]').first()).toBeVisible();
  expect((await boxOf(page.locator('.leaflet-overlay-pane g'))).width).toBeLessThan(
    page.viewportSize().width,
  );

  const gapEnd = track.findIndex(([t], index) => t - track[index - 1]?.[0] > 300);
  const midGapS = (track[gapEnd - 1][0] + track[gapEnd][0]) / 2;
  await dragScrubber(page, 0.05, (midGapS - track[0][0]) / (track.at(-1)[0] - track[0][0]));
  await expect(readouts(page)).toHaveText(['No data', 'No data', 'No data']);
  await expect(page.getByText('Gap in coverage')).toBeVisible();
});

test('replays a flight seen before while offline, and recovers by itself', async ({
  page,
  api,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const event = await findEvent(api, 'return_to_origin', 'QFA41');
  await openEvent(page, event);
  await page.waitForFunction((id) => localStorage.getItem('persist:savedFlights')?.includes(id), event.id);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('Offline, showing saved results');
  await expect(page.getByRole('heading', { name: event.headline })).toBeVisible();
  await expect(page.getByTestId('aircraft-silhouette')).toBeVisible();
  const altitude = await page.getByTestId('readout-altitude').textContent();
  await dragScrubber(page, 0.8, 0.3);
  await expect(page.getByTestId('readout-altitude')).not.toHaveText(altitude);

  await page.unrouteAll();
  await expect(page.getByRole('alert')).toBeHidden();
});
