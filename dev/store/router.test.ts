import { serve } from '@oddtrack/server/test-utils/serve';
import { DAY_S } from '@oddtrack/shared';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { devReceiptChecker } from './receiptChecker';
import { createFakeStoreRouter } from './router';

const START = 1_800_000_000;

async function openStore() {
  const clock = { nowS: START };
  const url = await serve(express().use('/store', createFakeStoreRouter({ nowS: () => clock.nowS })));
  const checker = devReceiptChecker(url);
  const post = async (path, body?) =>
    (await supertest(url).post(`/store/${path}`).send(body).expect(200)).body;
  return {
    clock,
    http: supertest(url),
    post,
    buy: (account) => post('purchase', { account, plan: 'monthly' }),
    paidUntil: async ({ receipt }) =>
      (await checker.standingOf(await checker.purchaseOf(receipt), clock.nowS)).paidUntil,
  };
}

test('offers both plans with a price', async () => {
  const { body } = await (await openStore()).http.get('/store/plans');
  expect(body).toEqual(['monthly', 'yearly'].map((plan) => ({ plan, price: expect.stringMatching(/\d/) })));
});

test('a subscription renews as the clock moves', async () => {
  const { buy, paidUntil, clock } = await openStore();
  const purchase = await buy('a');
  expect(await paidUntil(purchase)).toBe(START + 30 * DAY_S);
  clock.nowS += 61 * DAY_S;
  expect(await paidUntil(purchase)).toBe(START + 90 * DAY_S);
});

test('an outcome holds for one purchase, by its account or else by anyone', async () => {
  const { buy, post } = await openStore();
  await post('next-outcome', { account: 'a', outcome: 'cancel' });
  await post('next-outcome', { outcome: 'fail' });
  const outcomes = [];
  for (const account of ['b', 'b', 'a', 'a']) outcomes.push((await buy(account)).outcome);
  expect(outcomes).toEqual(['failed', 'purchased', 'cancelled', 'purchased']);
});

test.each(['expire', 'refund'])('%s ends one account’s subscription, or everyone’s', async (control) => {
  const { buy, post, paidUntil } = await openStore();
  const [a, b] = [await buy('a'), await buy('b')];
  await post(control, { account: 'a' });
  expect(await paidUntil(a)).toBeNull();
  expect(await post('restore', { account: 'a' })).toEqual({ receipt: null });
  expect(await paidUntil(await post('restore', { account: 'b' }))).toBe(START + 30 * DAY_S);
  await post(control);
  expect(await paidUntil(b)).toBeNull();
});

test('refuses an unknown plan, and a status request without the API key', async () => {
  const { http } = await openStore();
  await http.post('/store/purchase').send({ account: 'a', plan: 'weekly' }).expect(400, /plan/);
  await http.get('/store/inApps/v1/subscriptions/1').expect(401);
});
