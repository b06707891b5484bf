import { describe, expect, it } from 'vitest';
import { eventSchema, RULE_IDS } from '../index';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '../test-utils/samples';
import { englishWording } from './index';

const aviation = englishWording();
const metric = englishWording({ altitude: 'm', speed: 'kmh' });

const fireBomber = sampleFlight({
  aircraft: { ...sampleFlight().aircraft, typeCode: 'S2P', category: 'other' },
});
const outback = (bearingDeg) => ({
  place: { relation: 'over', name: 'Australia', from: { town: 'Dubbo', distanceKm: 140, bearingDeg } },
});

const allTextOf = (wording, event) => [
  wording.headline(event),
  wording.explanation(event),
  wording.chapter(event),
  wording.highlightReason({ event, reason: { kind: 'record' } }),
  ...wording.evidence(event).flatMap(Object.values),
];

describe.each(RULE_IDS)('%s', (ruleId) => {
  it.each(['confirmed', 'provisional'])('fills every blank when %s', (state) => {
    const event = eventSchema.parse(sampleEvent(ruleId, { state }));
    for (const text of allTextOf(aviation, event))
      expect(text).not.toMatch(/^$|[{}]|undefined|null|NaN|rule\./);
  });

  it('leaves no feet or knots for a metric reader', () => {
    expect(allTextOf(metric, sampleEvent(ruleId)).join(' ')).not.toMatch(/\b(ft|kt)\b/);
  });
});

describe('headlines', () => {
  it.each([
    ['hold', {}, 'Held for 22 min near Heathrow'],
    ['hold', { state: 'provisional' }, 'Circling near Heathrow'],
    ['hold', { flight: fireBomber }, 'Circled for 22 min near Heathrow'],
    ['steep_descent', {}, 'Descended 9,800 ft in 3 min near Heathrow'],
    ['go_around', { place: { relation: 'at', name: 'Denver' } }, 'Went around at Denver'],
    ['repeated_approaches', {}, 'Went around twice near Heathrow'],
    ['repeated_approaches', { facts: { goAroundCount: 4 } }, 'Went around 4 times near Heathrow'],
    ['on_station', {}, 'Tanker on station for 1 h 10 min near Heathrow'],
    ['on_station', { state: 'provisional' }, 'Tanker circling near Heathrow'],
    ['hold', outback(265), 'Held for 22 min, 140 km west of Dubbo'],
    ['hold', { ...outback(350), state: 'provisional' }, 'Circling 140 km north of Dubbo'],
    ['squawk', outback(130), 'Squawked 7700, 140 km southeast of Dubbo'],
    ['airport_cluster', {}, '7 aircraft held near Heathrow'],
  ])('%s %j', (ruleId, overrides, headline) => {
    expect(sampleEvent(ruleId, overrides).headline).toBe(headline);
  });

  it('keeps text from a feed as text', () => {
    const name = "{{code}} $t(openSea) <b>O'Hare</b>";
    expect(sampleEvent('squawk', { place: { relation: 'near', name } }).headline).toBe(
      `Squawked 7700 near ${name}`,
    );
  });
});

it.each([
  ['squawk', { facts: { heldS: 0, reportCount: 2 } }, 'sent 7700 in 2 reports'],
  ['return_to_origin', { facts: { distanceKm: 9.4 } }, 'landed 9.4 km from it'],
  ['hold', { facts: { turnedDeg: 1_131 } }, 'Flew 3 laps'],
  ['hold', { state: 'provisional', facts: { turnedDeg: 400 } }, 'Has turned through 400°'],
])('explains %s %j', (ruleId, overrides, words) => {
  expect(aviation.explanation(sampleEvent(ruleId, overrides))).toContain(words);
});

it('names the basis of a diversion', () => {
  expect(aviation.explanation(sampleEvent('diversion'))).toContain(
    'Its last 9 flights from Heathrow ended at Dublin.',
  );
  expect(aviation.explanation(sampleEvent('diversion', { facts: { usualLegs: 8 } }))).toContain(
    '8 of its last 9 flights',
  );
});

it('gives country, operator and type, and leaves out what is unknown', () => {
  expect(sampleEvent('hold').contextLine).toBe('United Kingdom · British Airways · Boeing 787-9');
  const flight = sampleFlight({ aircraft: { ...sampleFlight().aircraft, operator: null, typeName: null } });
  expect(sampleEvent('hold', { flight, countryCode: null }).contextLine).toBe('Open sea · B789');
});

it.each([
  [{}, 'Landed at Shannon 41 min later'],
  [{ lastSeen: SAMPLE_TIME }, 'Landed at Shannon'],
  [{ destination: null }, 'Landed 41 min later'],
  [{ status: 'lost', lastAltFt: 12_000 }, 'Last heard at 12,000 ft'],
  [{ status: 'airborne' }, null],
])('says how a flight ended: %j', (overrides, outcome) => {
  expect(aviation.outcome(sampleFlight(overrides), SAMPLE_TIME)).toBe(outcome);
});

it('converts and rounds quantities', () => {
  expect([
    metric.altitude(35_000),
    metric.speed(650),
    metric.verticalRate(-3_000),
    metric.range(18.52),
  ]).toEqual(['10,668 m', '1,204 km/h', '-15.2 m/s', '19 km']);
  expect([aviation.level(4_500), aviation.verticalRate(-0.2), aviation.range(9.26)]).toEqual([
    'FL045',
    '0 ft/min',
    '5 nm',
  ]);
  expect([45, 59.7, 3_590, 3_660].map(aviation.duration)).toEqual(['45 s', '1 min', '1 h', '1 h 1 min']);
  expect(aviation.exactDuration(170)).toBe('2 min 50 s');
});
