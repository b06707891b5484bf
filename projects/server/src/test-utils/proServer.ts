import { randomBytes } from 'node:crypto';
import { AVIATION_UNITS } from '@oddtrack/shared';
import { SAMPLE_TIME, sampleEvent, sampleFlight } from '@oddtrack/shared/test-utils/samples';
import express from 'express';
import supertest from 'supertest';
import { devReceiptChecker } from '../../../../dev/store/receiptChecker';
import { createFakeStoreRouter } from '../../../../dev/store/router';
import { sendAlert } from '../alerts/sendAlert';
import { createApi } from '../app';
import { emulatorDatabase } from './emulatorDatabase';
import { newInstall } from './installs';
import { serve } from './serve';

export const MILITARY = {
  flight: sampleFlight({ aircraft: { ...sampleFlight().aircraft, category: 'military' } }),
};

/** The whole API on an empty database, with the fake store, a clock to set and a sender that notes what it delivered. */
export async function startProServer() {
  const world = { nowS: SAMPLE_TIME, isStoreDown: false, pushOutcome: async (_message) => 'sent' };
  const delivered = [];
  let eventCount = 0;

  const storeUrl = await serve(
    express()
      .use('/store/inApps', (_request, response, next) =>
        world.isStoreDown ? response.sendStatus(503) : next(),
      )
      .use('/store', createFakeStoreRouter({ nowS: () => world.nowS })),
  );
  const push = async (message) => {
    const outcome = await world.pushOutcome(message);
    if (outcome === 'sent') delivered.push(message);
    return outcome;
  };
  const services = {
    db: emulatorDatabase(),
    clock: { nowS: async () => world.nowS },
    feeds: [],
    photoSiteUrl: null,
    userAgent: 'test',
    pushSender: { send: (messages) => Promise.all(messages.map(push)) },
    receipts: devReceiptChecker(storeUrl),
    signingKey: randomBytes(32).toString('hex'),
  };
  const http = supertest(await serve(createApi(services)));
  const store = async (path, body = {}) => (await supertest(storeUrl).post(`/store/${path}`).send(body)).body;

  function newPhone(install = newInstall()) {
    const settings = {
      homeAirportIcao: null,
      units: AVIATION_UNITS,
      alertEmergency: true,
      alertMilitary: false,
      alertHome: false,
      pushToken: install.id,
    };
    const check = (body = {}) => http.post('/entitlement').set(install.headers).send(body);
    return {
      ...install,
      check,
      save: (changes = {}, id = install.id) =>
        http
          .put(`/installs/${id}/settings`)
          .set(install.headers)
          .send({ ...settings, ...changes }),
      buy: async (plan = 'monthly') => (await store('purchase', { account: install.id, plan })).receipt,
      usePro: (jwt) => http.post('/happening').set(install.headers).auth(jwt, { type: 'bearer' }).send({}),
      stored: async () => (await services.db.doc(`installs/${install.id}`).get()).data(),
      alerts: () => delivered.filter(({ token }) => token === install.id).map(({ eventId }) => eventId),
    };
  }

  async function newSubscriber(settings = {}, plan = 'monthly') {
    const phone = newPhone();
    const receipt = await phone.buy(plan);
    const { body: entitlement } = await phone.check({ receipt }).expect(200);
    await phone.save(settings).expect(200);
    return { ...phone, receipt, entitlement };
  }

  const newEvent = (ruleId = 'squawk', overrides = {}) =>
    sampleEvent(ruleId, { id: `${ruleId}-${eventCount++}`, confirmedAt: world.nowS, ...overrides });

  /** Sends the alert for an event confirmed just now, and gives its id. */
  async function alert(ruleId?, overrides?) {
    const event = newEvent(ruleId, overrides);
    await sendAlert(services, event);
    return event.id;
  }

  return { world, services, http, store, delivered, newPhone, newSubscriber, newEvent, alert };
}
