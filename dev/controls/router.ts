import { join } from 'node:path';
import { recheckDueSubscriptions } from '@oddtrack/server/pro/recheck';
import { DAY_S, MINUTE_S } from '@oddtrack/shared';
import express, { Router, type ErrorRequestHandler } from 'express';
import ky from 'ky';
import pLimit from 'p-limit';
import { z } from 'zod';
import { devClock } from '../server/standIns';
import { SCENARIO_NAMES, SCENARIOS } from '../sky/scenarios';
import type { DevParts } from '../stack/devRoutes';
import { devReceiptChecker } from '../store/receiptChecker';
import type { Injected, ScenarioSummary } from './contract';

/** Beyond this, running every tick would take too long to wait for. */
const MAX_FAST_FORWARD_S = 90 * MINUTE_S;

const injectSchema = z.object({ name: z.enum(SCENARIO_NAMES) });
const clockSchema = z.object({
  seconds: z
    .number()
    .positive()
    .max(400 * DAY_S),
});
const endProSchema = z.object({ how: z.enum(['expire', 'refund']), account: z.string().optional() });

const refuse: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(400).json({ error: error instanceof z.ZodError ? z.prettifyError(error) : error.message });
};

export function createControlsRouter({ devServerUrl, db, clock, traffic }: DevParts): Router {
  const sky = traffic?.sky;
  const oneAtATime = pLimit(1);
  const recheckServices = { db, clock: devClock(devServerUrl), receipts: devReceiptChecker(devServerUrl) };

  return Router()
    .use(express.static(join(import.meta.dirname, 'page')), express.json())
    .get('/scenarios', (_request, response) => {
      const names = sky ? SCENARIO_NAMES : [];
      response.json(names.map((name): ScenarioSummary => ({ name, title: SCENARIOS[name].title })));
    })
    .post('/scenarios', (request, response) => {
      if (!sky) throw new Error('Scenarios fly only in the simulated sky.');
      const { sorties, dueS } = sky.inject(injectSchema.parse(request.body).name, clock.nowS());
      const [first, ...others] = sorties.map(({ airframe: { icao24, registration }, callsign }) => ({
        icao24,
        callsign,
        registration,
      }));
      response.json({ ...first!, others, dueInS: Math.ceil(dueS - clock.nowS()) } satisfies Injected);
    })
    .post('/clock', async (request, response) => {
      const { seconds } = clockSchema.parse(request.body);
      await oneAtATime(() =>
        seconds <= MAX_FAST_FORWARD_S ? clock.fastForward(seconds) : clock.jump(seconds),
      );
      response.json({ nowS: clock.nowS() });
    })
    .post('/end-pro', async (request, response) => {
      const { how, account } = endProSchema.parse(request.body);
      const reply = await ky.post(`${devServerUrl}/store/${how}`, { json: { account } }).json();
      // Left alone, the server would not ask the store again for up to a day.
      await recheckDueSubscriptions(recheckServices, Infinity);
      response.json(reply);
    })
    .use(refuse);
}
