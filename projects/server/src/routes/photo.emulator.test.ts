import { DAY_S } from '@oddtrack/shared';
import express from 'express';
import { expect, it, vi } from 'vitest';
import { startApi } from '../test-utils/apiServer';
import { serve } from '../test-utils/serve';
import { newFlight, NOW } from '../test-utils/records';
import { storeFlights } from '../test-utils/storedFlights';

vi.mock('firebase-functions/logger');

const AIRCRAFT = { icao24: '406F78' };
const LISTED = {
  id: '1',
  thumbnail: { src: 'https://images.example/small.jpg', size: { width: 200, height: 133 } },
  thumbnail_large: { src: 'https://images.example/large.jpg', size: { width: 420, height: 280 } },
  link: 'https://photos.example/photo/1',
  photographer: 'Sample <b>Photographer</b>',
};
const PHOTO = {
  icao24: '406f78',
  thumbUrl: LISTED.thumbnail_large.src,
  photographer: LISTED.photographer,
  linkUrl: LISTED.link,
};
const withPhoto = (response) => response.json({ photos: [LISTED] });

async function startWithPhotoSite(answer) {
  const site = { answer, requests: [] };
  const siteUrl = await serve(
    express().use((request, response) => {
      site.requests.push({ path: request.path, userAgent: request.get('user-agent') });
      site.answer(response);
    }),
  );
  const photoSiteUrl = `${siteUrl}/`;
  return { ...(await startApi({ photoSiteUrl })), site, photoSiteUrl };
}

it('has no photo while no site is set', async () => {
  const { free } = await startApi();
  expect(await free.ask('photo', AIRCRAFT)).toEqual({ photo: null });
});

it('asks the site once for all clients and instances, and again after 24 hours', async () => {
  const { db, free, time, site, photoSiteUrl } = await startWithPhotoSite(withPhoto);
  const answers = await Promise.all(Array.from({ length: 10 }, () => free.ask('photo', AIRCRAFT)));
  const otherInstance = await startApi({ db, photoSiteUrl });
  otherInstance.time.nowS += DAY_S - 1;
  expect([...answers, await otherInstance.free.ask('photo', AIRCRAFT)]).toEqual(
    Array(11).fill({ photo: PHOTO }),
  );
  expect(site.requests).toEqual([
    { path: '/pub/photos/hex/406F78', userAgent: 'Oddtrack/1.0 (+https://oddtrack.example/)' },
  ]);

  time.nowS += DAY_S;
  await free.ask('photo', AIRCRAFT);
  expect(site.requests).toHaveLength(2);
});

it('remembers that the site has no photo', async () => {
  const { free, time, site } = await startWithPhotoSite((response) => response.json({ photos: [] }));
  await free.ask('photo', AIRCRAFT);
  time.nowS += 60;
  expect(await free.ask('photo', AIRCRAFT)).toEqual({ photo: null });
  expect(site.requests).toHaveLength(1);
});

it.each([
  ['a refusal', (response) => response.status(403).json({ error: 'Not allowed' })],
  ['an error under 200', (response) => response.json({ error: 'Not allowed' })],
  ['HTML', (response) => response.send('<html>Down for maintenance</html>')],
  ['a dropped connection', (response) => response.destroy()],
  ['an oversized reply', (response) => response.json({ photos: [], padding: 'x'.repeat(200_000) })],
  [
    'a link that is no web address',
    (response) => response.json({ photos: [{ ...LISTED, link: 'javascript:go()' }] }),
  ],
  ['a photo without its credit', (response) => response.json({ photos: [{ ...LISTED, photographer: '' }] })],
])('never remembers %s as "no photo"', async (_fault, answer) => {
  const { free, site } = await startWithPhotoSite(answer);
  expect(await free.refusal('photo', AIRCRAFT)).toBe('upstream_unavailable');
  site.answer = withPhoto;
  expect(await free.ask('photo', AIRCRAFT)).toEqual({ photo: PHOTO });
});

it('leaves the site alone for as long as a 429 asks', async () => {
  const { free, time, site } = await startWithPhotoSite((response) =>
    response.set('retry-after', '300').sendStatus(429),
  );
  await free.refusal('photo', AIRCRAFT);
  site.answer = withPhoto;
  time.nowS += 299;
  expect(await free.refusal('photo', { icao24: 'abcdef' })).toBe('upstream_unavailable');
  expect(site.requests).toHaveLength(1);
  time.nowS += 1;
  expect(await free.ask('photo', AIRCRAFT)).toEqual({ photo: PHOTO });
});

it('serves the flight while the site hangs, and then gives up on it', async () => {
  const { db, free, site } = await startWithPhotoSite((response) => response.write('{"photos":'));
  const flight = newFlight(NOW, { icao24: '406f78' });
  await storeFlights(db, [flight]);

  const photo = free.refusal('photo', AIRCRAFT);
  await vi.waitUntil(() => site.requests.length > 0, { timeout: 10_000 });
  expect(await Promise.race([photo, free.ask('flight', { flightId: flight.id })])).toMatchObject({ flight });
  expect(await photo).toBe('upstream_unavailable');
});
