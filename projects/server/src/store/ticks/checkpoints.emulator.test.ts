import { HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { backfill } from '../../ingest/backfill';
import { Pipeline } from '../../ingest/pipeline';
import { emulatorDatabase } from '../../test-utils/emulatorDatabase';
import { batchesBetween, cruising, heardBetween } from '../../test-utils/traffic';
import { readManifest } from './manifest';

const historyOf = ({ detector }) => new Map(detector.saveHistory(() => true).content);

test('the history is renewed a slice at a time, and every checkpoint on the way restores all of it', async () => {
  const db = emulatorDatabase();
  // Every minute brings a new type, and so a new key.
  const traffic = Array.from({ length: 85 }, (_, minute) =>
    heardBetween(
      minute * MINUTE_S,
      (minute + 11) * MINUTE_S,
      cruising(`4001${minute + 10}`, { t: `Z${minute}` }),
    ),
  );
  const undisturbed = new Pipeline();

  let fromS = 0;
  for (let renewed = 0; renewed <= 8; renewed++) {
    const toS = renewed === 0 ? 15 * MINUTE_S : HOUR_S + (15 + renewed) * MINUTE_S;
    await backfill(db, batchesBetween(traffic, fromS, toS));
    for (const batch of batchesBetween(traffic, fromS, toS)) undisturbed.step(batch);
    fromS = toS + 10;

    const manifest = await readManifest(db);
    expect(manifest.history.filter(({ serial }) => serial === 2)).toHaveLength(renewed);
    expect(historyOf(await Pipeline.restore(db, manifest))).toEqual(historyOf(undisturbed));
  }
  expect(historyOf(undisturbed).size).toBeGreaterThan(20);
});
