import { KM_PER_NM, travel } from '@oddtrack/shared';
import { englishWording } from '@oddtrack/shared/wording/index';
import fc from 'fast-check';
import { crosses, overlap } from './boxes';
import { contactsAround } from './contacts';
import { SOLID_SHARE } from './labelPlacement';
import { scopeFace } from './scopeFace';
import { plotContacts, plotTouched } from './scopePlots';

const CENTRE = { lat: 51.47, lon: -0.45 };
const SIZE = 360;
const { level } = englishWording();

const blipAt = (callsign, bearingDeg, distanceNm, overrides = {}, centre = CENTRE) => ({
  flightId: `${callsign}-1800000000`,
  callsign,
  registration: null,
  silhouette: 'narrowbody',
  squawk: '1000',
  altFt: 35_000,
  trackDeg: 90,
  ...travel(centre, bearingDeg, distanceNm * KM_PER_NM),
  ...overrides,
});
const plot = (blips, rangeNm = 50, centre = CENTRE) =>
  plotContacts(contactsAround(centre, blips), scopeFace(SIZE, rangeNm), level);
const namesOf = (plots) => plots.map(({ contact }) => contact.name);

/** A sunflower spiral, densest in the middle as an airport's traffic is. */
const crowd = (count) =>
  Array.from({ length: count }, (_, index) =>
    blipAt(`BAW${index}`, index * 137.5, (49 * (index + 1)) / count),
  );

it('orders contacts by distance, and drops those that only the rounded centre had in range', () => {
  const blips = [blipAt('FAR', 0, 49.9), blipAt('BEYOND', 90, 50.1), blipAt('NEAR', 200, 3)];
  expect(contactsAround(CENTRE, blips).map(({ name }) => name)).toEqual(['NEAR', 'FAR']);
});

it('names a contact by callsign, else registration, else address', () => {
  const unnamed = { callsign: null, flightId: '406f78-1800000000' };
  const blips = [
    blipAt('BAW1', 0, 1),
    blipAt('', 0, 2, { ...unnamed, registration: 'G-ZBKF' }),
    blipAt('', 0, 3, unnamed),
  ];
  expect(namesOf(plot(blips))).toEqual(['BAW1', 'G-ZBKF', '406F78']);
});

it.each([CENTRE, { lat: -16.7, lon: 179.9 }])('puts an aircraft 25 nm east of %j on that ring', (centre) => {
  const [{ x, y, reading }] = plot([blipAt('FJI1', 90, 25, {}, centre)], 50, centre);
  expect(x).toBeCloseTo(SIZE / 2 + scopeFace(SIZE, 50).rings[1].radius);
  expect(y).toBeCloseTo(SIZE / 2);
  expect(reading).toBe('FL350');
});

it('tells a stroke that crosses a box from one that passes its corner', () => {
  const box = { x: 0, y: 0, width: 10, height: 10 };
  const diagonal = (reach) => ({ from: { x: reach, y: 0 }, to: { x: 0, y: reach } });
  expect([crosses(diagonal(9), box), crosses(diagonal(11), box)]).toEqual([true, false]);
});

it('closes in to a ring', () => {
  expect(namesOf(plot([blipAt('IN', 0, 9), blipAt('OUT', 0, 11)], 10))).toEqual(['IN']);
  expect(scopeFace(SIZE, 25).rings).toHaveLength(2);
});

it('keeps each label and leader inside the scope, and off every blip, ring label and other label', () => {
  const polar = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 499 }));
  const property = fc.property(fc.array(polar, { maxLength: 150, size: 'max' }), (places) => {
    const plots = plot(places.map(([deg, tenthsNm], index) => blipAt(`WMT${index}`, deg, tenthsNm / 10)));
    const labels = plots.flatMap(({ label }) => label ?? []);
    const fixed = scopeFace(SIZE, 50).rings.map(({ label }) => label);
    return plots.every((owner) => {
      const { label } = owner;
      if (!label) return true;
      const blips = plots
        .filter((other) => other !== owner)
        .map(({ x, y, size }) => ({ x, y, width: size * SOLID_SHARE, height: size * SOLID_SHARE }));
      const inside =
        2 * Math.abs(label.x - SIZE / 2) + label.width <= SIZE &&
        2 * Math.abs(label.y - SIZE / 2) + label.height <= SIZE;
      return (
        inside &&
        [...blips, ...fixed, ...labels].every(
          (box) => box === label || !(overlap(box, label) || crosses(label.leader, box)),
        )
      );
    });
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

it('labels all of a quiet sky, draws all of a crowded one, and labels most of that from close in', () => {
  const shareLabelled = (plots) => plots.filter(({ label }) => label).length / plots.length;
  expect(shareLabelled(plot(crowd(15)))).toBe(1);
  expect(plot(crowd(150))).toHaveLength(150);
  expect(shareLabelled(plot(crowd(150), 10))).toBeGreaterThan(0.75);
});

it('labels an emergency, with its code, in the thick of a crowd', () => {
  const [first] = plot([...crowd(150), blipAt('QFA41', 45, 6, { squawk: '7700', altFt: 9_000 })]);
  expect(first).toMatchObject({ contact: { name: 'QFA41' }, reading: '7700 FL090' });
  expect(first.label).not.toBeNull();
});

it('takes a touch for the label under it, or the nearest blip within reach', () => {
  const plots = plot([blipAt('ONE', 270, 20), blipAt('TWO', 270, 28)]);
  const [one, two] = plots;
  expect(plotTouched(plots, { x: one.x + 25, y: one.y })).toBe(one);
  expect(plotTouched(plots, { x: two.x + 10, y: two.y })).toBe(two);
  expect(plotTouched(plots, two.label)).toBe(two);
  expect(plotTouched(plots, { x: one.x, y: one.y + 80 })).toBeUndefined();
});
