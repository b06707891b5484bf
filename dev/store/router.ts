import { PLANS, type Plan } from '@oddtrack/shared';
import express from 'express';
import { z } from 'zod';
import { createFakeStore, OUTCOMES, type FakeStoreOptions } from './fakeStore';
import { createServerApi } from './serverApi';

const PRICES: Record<Plan, string> = { monthly: '$3.99', yearly: '$29.99' };

const accountSchema = z.object({ account: z.string().min(1) });
const purchaseSchema = accountSchema.extend({ plan: z.enum(PLANS) });
const controlSchema = accountSchema.partial();
const nextOutcomeSchema = controlSchema.extend({ outcome: z.enum(OUTCOMES) });

/** The fake store over HTTP, for the app's fake, the dev controls and the server's real App Store checker. */
export function createFakeStoreRouter(options: FakeStoreOptions): express.Router {
  const store = createFakeStore(options);
  const router = express.Router().use(express.json(), createServerApi(store, options));

  const post = <T>(path: string, schema: z.ZodType<T>, answer: (body: T) => object | Promise<object>) =>
    router.post(path, async (request, response) => {
      const body = schema.safeParse(request.body ?? {});
      if (body.success) response.json(await answer(body.data));
      else response.status(400).json({ error: z.prettifyError(body.error) });
    });

  router.get('/plans', (_request, response) => {
    response.json(PLANS.map((plan) => ({ plan, price: PRICES[plan] })));
  });
  post('/purchase', purchaseSchema, ({ account, plan }) => store.purchase(account, plan));
  post('/restore', accountSchema, async ({ account }) => ({ receipt: await store.restore(account) }));
  post('/expire', controlSchema, ({ account }) => ({ ended: store.expire(account) }));
  post('/refund', controlSchema, ({ account }) => ({ ended: store.refund(account) }));
  post('/next-outcome', nextOutcomeSchema, ({ account, outcome }) => {
    store.setNextOutcome(account, outcome);
    return { outcome };
  });
  return router;
}
