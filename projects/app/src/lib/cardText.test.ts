import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import { englishWording } from '@oddtrack/shared/wording/index';
import { delayFitsAge, outcomeLine } from './cardStory';
import { legDurationS } from './legEnds';
import { routeInCodes } from './routeLine';
import { timeAgo } from './timeAgo';
import { keepUnitsWithFigures } from './typesetting';

const wording = englishWording();

it.each([
  [41, 41, 'Landed at Shannon'],
  [41, 46, 'Landed at Shannon'],
  [3, 45, 'Landed at Shannon 41 min later'],
  [41, 120, 'Landed at Shannon 41 min later'],
])(
  'tells of a landing at minute 41, confirmed at %i and read at %i, as "%s"',
  (confirmedMin, nowMin, line) => {
    const event = sampleEvent('low_cruise', { confirmedAt: SAMPLE_TIME + confirmedMin * 60 });
    expect(outcomeLine(event, delayFitsAge(event, SAMPLE_TIME + nowMin * 60), wording)).toBe(line);
  },
);

it('holds a delay against the age as the card words it', () => {
  const event = sampleEvent('hold', {
    confirmedAt: SAMPLE_TIME,
    flight: sampleFlight({ lastSeen: SAMPLE_TIME + 80 * 60 }),
  });
  expect([119, 120].map((minutes) => delayFitsAge(event, SAMPLE_TIME + minutes * 60))).toEqual([false, true]);
});

it.each([
  [-300, 'just now'],
  [59, 'just now'],
  [3_599, '59 min ago'],
  [48 * 3_600 - 1, '47 h ago'],
  [48 * 3_600, '2 days ago'],
])('words an age of %i s as "%s"', (ageS, words) => {
  expect(timeAgo(SAMPLE_TIME, SAMPLE_TIME + ageS)).toBe(words);
});

it('gives a route only from a departure that was seen', () => {
  const flights = [{}, { destination: null }, { origin: null }].map((ends) => sampleFlight(ends));
  expect(flights.map(routeInCodes)).toEqual(['LHR → SNN', 'From LHR', null]);
});

it('gives a leg the duration between its clock times', () => {
  expect(legDurationS(sampleFlight({ firstSeen: 59, lastSeen: 600 }))).toBe(600);
});

it('lets a line break anywhere but inside a measurement', () => {
  expect(keepUnitsWithFigures('3 months at 720 km/h for 2 h 46 min').split(' ')).toEqual([
    '3',
    'months',
    'at',
    '720\u00a0km/h',
    'for',
    '2\u00a0h\u00a046\u00a0min',
  ]);
});
