import { setImmediate as yieldTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { FakeClock } from './fakeClock';

/** Ticks as ingest does: at every beat, or at the latest one if it has fallen behind. */
function startTicking(clock: FakeClock, count: number) {
  const startS = clock.nowS();
  const ticks: number[] = [];
  void (async () => {
    while (ticks.length <= count) {
      await clock.sleepUntil(startS + (ticks.at(-1) ?? 0) + 100);
      const beat = Math.floor((clock.nowS() - startS) / 100) * 100;
      await yieldTurn();
      ticks.push(beat);
    }
  })();
  return ticks;
}

test('fast-forwarding runs every tick, and answers after the last', async () => {
  const clock = new FakeClock();
  const ticks = startTicking(clock, 4);
  await clock.fastForward(450);
  expect(ticks).toEqual([100, 200, 300, 400]);
});

test('jumping leaves out the ticks in between', async () => {
  const clock = new FakeClock();
  const ticks = startTicking(clock, 1);
  await clock.jump(86_400);
  expect(ticks).toEqual([86_400]);
});
