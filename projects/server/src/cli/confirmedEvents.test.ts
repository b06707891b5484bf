import { expect, it } from 'vitest';
import { confirmedEvents } from './confirmedEvents';

const event = (id, state, eventTime, headline = '') => ({ id, state, eventTime, headline });

it('keeps the last form of each event that ends confirmed, oldest first', () => {
  const steps = [
    [event('grows', 'confirmed', 20, 'Held for 8 min'), event('withdrawn', 'confirmed', 1)],
    [
      event('withdrawn', 'withdrawn', 1),
      event('unsure', 'provisional', 2),
      event('earlier', 'confirmed', 10),
    ],
  ];
  const detector = {
    step: ({ nowS }) => ({ events: steps[nowS] }),
    finish: () => ({ events: [event('grows', 'confirmed', 20, 'Held for 22 min')] }),
  };
  expect(confirmedEvents(detector, [{ nowS: 0 }, { nowS: 1 }])).toEqual([
    event('earlier', 'confirmed', 10),
    event('grows', 'confirmed', 20, 'Held for 22 min'),
  ]);
});
