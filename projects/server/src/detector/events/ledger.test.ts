import { describe, expect, it } from 'vitest';
import { createDetector } from '..';
import { batchesOf } from '../../feed/recordings';
import { detect } from '../test-utils/detect';
import { cruising, descendingTo, goingAround, START_S } from '../test-utils/pilot';

function stateChanges({ reports }) {
  const detector = createDetector();
  return [...batchesOf(reports)].flatMap((batch) =>
    detector.step(batch).events.map(({ state }) => [batch.nowS - START_S, state]),
  );
}

describe('the life of an event', () => {
  it('is withdrawn 15 min after it was listed', () => {
    expect(
      stateChanges(
        cruising()
          .fly(10, { says: { squawk: '7700' } })
          .fly(1_200),
      ),
    ).toEqual([
      [10, 'provisional'],
      [910, 'withdrawn'],
    ]);
  });

  it('is withdrawn when its flight lands', () => {
    const pilot = descendingTo('EGLL', 0)
      .fly(10, { says: { squawk: '7700' } })
      .set({ onGround: true })
      .fly(50, { toKt: 10 });
    expect(stateChanges(pilot).at(-1)).toEqual([170, 'withdrawn']);
  });

  it('publishes growing facts about once a minute, and the last of them in the end', () => {
    const { published } = detect(cruising({ squawk: '7700' }).fly(1_200));
    expect(published.length).toBeGreaterThanOrEqual(20);
    expect(published.length).toBeLessThanOrEqual(25);
    expect(published.at(-1).facts.heldS).toBe(1_200);
  });

  it('follows its flight as that is lost, resumes and lands', () => {
    const pilot = goingAround('EGCC').fly(700, { unheard: true }).landAt('EGCC');
    const statuses = detect(pilot, cruising({ icao24: '400def' }).fly(1_000)).published.map(
      ({ flight }) => flight.status,
    );
    expect(statuses.filter((status, index) => status !== statuses[index - 1])).toEqual([
      'airborne',
      'lost',
      'airborne',
      'landed',
    ]);
  });

  it('says where its data was weak', () => {
    const caveatsOf = (setup) => detect(cruising({ squawk: '7700', ...setup }).fly(60)).confirmed[0].caveats;
    expect(caveatsOf({})).toEqual([]);
    expect(caveatsOf({ positionSource: 'mlat' })).toEqual(['mlat']);
    expect(caveatsOf({ gpsLost: true })).toEqual(['unreliable_positions']);
    expect(caveatsOf({ altIsGeometric: true })).toEqual(['geometric_altitude']);
    expect(detect(goingAround('EGCC')).confirmed[0].caveats).toEqual(['uncorrected_height']);
    expect(detect(goingAround('EGCC', { qnhHpa: 1_016 })).confirmed[0].caveats).toEqual([]);
  });
});
