import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCursor, parseCursor } from './cursor';

it('reads back any position', () => {
  const position = fc.record({
    listedAt: fc.integer({ min: 0, max: 2 ** 32 }),
    id: fc.stringMatching(/^[A-Za-z0-9~][\w~-]{0,63}$/),
  });
  fc.assert(
    fc.property(position, (position) => void expect(parseCursor(formatCursor(position))).toEqual(position)),
    { seed: 1 },
  );
});

it.each([
  '1800000000',
  '1800000000.',
  '.abc',
  '-5.abc',
  '1e9.abc',
  '18000000000.abc',
  '1800000000.a/b',
  'NaN.abc',
])('refuses %j', (cursor) => expect(() => parseCursor(cursor)).toThrow(/^cursor: /));
