import { DAY_S, HOUR_S, MINUTE_S } from '@oddtrack/shared';
import { expect, test, vi } from 'vitest';
import { startProServer } from '../test-utils/proServer';
import { recheckSubscriptionsFunction } from './recheckSubscriptions';

/** A subscriber who never opens the app again. */
async function absentSubscriber() {
  const server = await startProServer();
  const phone = await server.newSubscriber();
  const standingOf = vi.spyOn(server.services.receipts, 'standingOf');
  const recheck = recheckSubscriptionsFunction({ services: () => server.services, secrets: [] });

  /** Gives how often the store was asked. */
  const runAfter = async (waitS) => {
    server.world.nowS += waitS;
    standingOf.mockClear();
    await recheck.run({});
    return standingOf.mock.calls.length;
  };
  return { ...server, phone, standingOf, runAfter };
}

test('the store is asked daily, which finds a refund', async () => {
  const { runAfter, store, alert, phone } = await absentSubscriber();
  await store('refund');
  expect(await runAfter(DAY_S - 1)).toBe(0);
  expect(await runAfter(1)).toBe(1);
  await alert();
  expect(phone.alerts()).toEqual([]);
});

test('the store is asked at expiry, which finds a renewal', async () => {
  const { runAfter, phone, world, alert } = await absentSubscriber();
  expect(await runAfter(30 * DAY_S - HOUR_S)).toBe(1);
  expect(await runAfter(HOUR_S)).toBe(1);
  world.isStoreDown = true;
  expect([await alert()]).toEqual(phone.alerts());
});

test('a silent store ends nothing, and is asked again soon', async () => {
  const { runAfter, phone, world, alert } = await absentSubscriber();
  world.isStoreDown = true;
  expect([await runAfter(DAY_S), await runAfter(1), await runAfter(10 * MINUTE_S)]).toEqual([1, 0, 1]);
  expect([await alert()]).toEqual(phone.alerts());
});

test('a payment that fails and then goes through brings alerts back', async () => {
  const { runAfter, standingOf, phone, alert } = await absentSubscriber();
  standingOf.mockResolvedValueOnce({ plan: 'monthly', paidUntil: null, replaces: null });
  await runAfter(30 * DAY_S);
  await alert();
  await runAfter(10 * MINUTE_S);
  expect([await alert()]).toEqual(phone.alerts());
});

test('an ended subscription is left alone after 60 days', async () => {
  const { runAfter, store } = await absentSubscriber();
  await store('expire');
  const asked = [];
  for (const days of [1, 59, 2, 2]) asked.push(await runAfter(days * DAY_S));
  expect(asked).toEqual([1, 1, 1, 0]);
});
