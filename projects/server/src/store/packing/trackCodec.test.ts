import { fromTrackRow } from '@oddtrack/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeTrack, TrackEncoder } from './trackCodec';

function encode(points) {
  const encoder = new TrackEncoder();
  for (const point of points) encoder.add(point);
  return encoder.toBytes();
}

const degrees = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
const reading = (min, max, step = 1) =>
  fc.oneof(
    fc.constant(null),
    fc.integer({ min, max }),
    fc.integer({ min, max }).map((value) => value - (value % step)),
  );

/** Nothing in it follows from the point before. */
const wildTrack = (maxStepS, minLength = 0) =>
  fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: maxStepS }),
        degrees(90),
        degrees(180),
        reading(-2_000, 130_000, 25),
        reading(0, 4_000),
        reading(0, 360),
        reading(-64_000, 64_000, 64),
        fc.boolean(),
      ),
      { minLength, maxLength: 200, size: 'max' },
    )
    .map((rows) => {
      let t = 4_300_000_000;
      return rows.map(([stepS, ...rest]) => fromTrackRow([(t += stepS), ...rest]));
    });

const ACROSS_180 = [
  [1_800_000_000, -16.69001, 179.97502, 1_250, 152, 95, -768, false],
  [1_800_000_011, -16.69072, 179.98304, 1_100, 150, 95, -832, false],
  [1_800_000_020, -16.69129, 179.98951, 987, null, null, -790, false],
  [1_800_000_110, -16.69688, -179.94713, null, 61, 96, null, true],
].map(fromTrackRow);

test('any track comes back exactly', () => {
  fc.assert(
    fc.property(wildTrack(21_600), (points) => void expect(decodeTrack(encode(points))).toEqual(points)),
    { seed: 1 },
  );
});

test('an encoder that is resumed at any point writes the same bytes', () => {
  fc.assert(
    fc.property(wildTrack(20), fc.nat(100), (points, cut) => {
      const first = new TrackEncoder();
      for (const point of points.slice(0, cut)) first.add(point);
      const second = TrackEncoder.resume(first.toBytes(), first.state());
      for (const point of points.slice(cut)) second.add(point);
      return second.toBytes().equals(encode(points));
    }),
    { seed: 3 },
  );
});

test('six hours of the wildest points, one a second, fit a document', () => {
  fc.assert(
    fc.property(wildTrack(1, 100), (points) => (encode(points).length / points.length) * 21_600 < 700_000),
    { seed: 2 },
  );
});

test('a track stored in format 1 opens', () => {
  expect(
    decodeTrack(
      Buffer.from(
        'ARIAAAADWk6QBAAAARKevoAAAy7xIMAZQCYgL+MADIwEfywGcsVgFUJgJYC4AAABEqjEwAABgydUCzY=',
        'base64',
      ),
    ),
  ).toEqual(ACROSS_180);
});

test('a later format is refused by name', () => {
  expect(() => decodeTrack(encode(ACROSS_180).fill(2, 0, 1))).toThrow('has format 2');
});

test('a track that ends within a point is refused', () => {
  expect(() => decodeTrack(encode(ACROSS_180).subarray(0, 9))).toThrow('cut short');
});

test('a value that is no number is refused', () => {
  expect(() => encode([{ ...ACROSS_180[0], lat: NaN }])).toThrow('Cannot store NaN');
});
