import { DAY_S, HOUR_S, MINUTE_S, travel } from '@oddtrack/shared';
import { findAirport } from '@oddtrack/shared/reference/airports';
import { describe, expect, test } from 'vitest';
import { planAlertWrites } from '../store/pro/alertJobs';
import { purgeExpired } from '../store/purge';
import { MILITARY, startProServer } from '../test-utils/proServer';
import { seedSubscribers } from '../../../../dev/store/subscribers';
import { sendAlertsFunction } from '../triggers/sendAlerts';
import { sendAlert } from './sendAlert';

describe('who is alerted', () => {
  test('a job reaches each subscriber in their own units', async () => {
    const { services, world, newSubscriber, newEvent, delivered } = await startProServer();
    await newSubscriber({ alertMilitary: true, pushToken: 'feet' });
    await newSubscriber({ alertMilitary: true, pushToken: 'metres', units: { altitude: 'm', speed: 'kmh' } });
    const event = newEvent('high_flyer', MILITARY);
    event.place = { ...event.place, from: undefined };
    const [{ collection, id, data }] = planAlertWrites([event], world.nowS);
    const job = services.db.collection(collection).doc(id);
    await job.set(data);

    await sendAlertsFunction({ services: () => services, secrets: [] }).run({ data: await job.get() });

    const message = { eventId: event.id, body: 'BAW123 · United Kingdom · British Airways · Boeing 787-9' };
    expect(delivered.sort((a, b) => a.token.localeCompare(b.token))).toEqual([
      { ...message, token: 'feet', title: expect.stringMatching(/60,000\sft/) },
      { ...message, token: 'metres', title: expect.stringMatching(/18,\d{3}\sm/) },
    ]);
  });

  test('each toggle brings its own events, once, and a free install gets none', async () => {
    const { newSubscriber, newPhone, alert } = await startProServer();
    const all = { alertMilitary: true, alertHome: true, homeAirportIcao: 'KDEN' };
    const emergencies = await newSubscriber({ homeAirportIcao: 'KDEN' });
    const military = await newSubscriber({ alertEmergency: false, alertMilitary: true });
    const home = await newSubscriber({ ...all, alertEmergency: false, alertMilitary: false });
    const everything = await newSubscriber(all);
    const free = newPhone();
    await free.save(all).expect(200);
    const fromHome = (km) => travel(findAirport('KDEN'), 45, km);

    const squawk = await alert('squawk');
    const tanker = await alert('on_station', { ...MILITARY, ...fromHome(0) });
    const nearHold = await alert('hold', fromHome(99));
    await alert('hold', fromHome(101));
    await alert('high_flyer');
    await alert('go_around', { ...fromHome(0), routineReason: 'light_aircraft' });

    expect(emergencies.alerts()).toEqual([squawk]);
    expect(military.alerts()).toEqual([tanker]);
    expect(home.alerts()).toEqual([tanker, nearHold]);
    expect(everything.alerts()).toEqual([squawk, tanker, nearHold]);
    expect(free.alerts()).toEqual([]);
  });

  test('at the end of a period, one who renewed is alerted and one who did not is not', async () => {
    const { newSubscriber, store, world, alert } = await startProServer();
    const [renewed, expired] = [await newSubscriber(), await newSubscriber()];
    world.nowS += 30 * DAY_S;
    await store('expire', { account: expired.id });
    expect([await alert()]).toEqual(renewed.alerts());
    expect(expired.alerts()).toEqual([]);
  });

  test('a silent store holds up only those whose period has run out', async () => {
    const { services, newSubscriber, world, newEvent } = await startProServer();
    const [monthly, yearly] = [await newSubscriber(), await newSubscriber({}, 'yearly')];
    Object.assign(world, { nowS: world.nowS + 30 * DAY_S, isStoreDown: true });
    const event = newEvent();
    await expect(sendAlert(services, event)).rejects.toThrow('yet to reach');
    expect([monthly.alerts(), yearly.alerts()]).toEqual([[], [event.id]]);
    world.isStoreDown = false;
    await sendAlert(services, event);
    expect([monthly.alerts(), yearly.alerts()]).toEqual([[event.id], [event.id]]);
  });
});

describe('20 a day', () => {
  test('25 military events followed by a 7700 still deliver the 7700', async () => {
    const { newSubscriber, alert } = await startProServer();
    const both = await newSubscriber({ alertMilitary: true });
    const militaryOnly = await newSubscriber({ alertMilitary: true, alertEmergency: false });
    for (let count = 0; count < 25; count++) await alert('on_station', MILITARY);
    await alert('steep_descent', { facts: { markedAt: 0 } });
    const squawk = await alert('squawk');
    expect(both.alerts().slice(15)).toEqual([squawk]);
    expect(militaryOnly.alerts()).toHaveLength(20);
  });

  test('holds for any 24 hours, also when the events come at once', async () => {
    const { newSubscriber, alert, world } = await startProServer();
    const phone = await newSubscriber();
    const countAfter = async (waitS, events) => {
      world.nowS += waitS;
      await Promise.all(Array.from({ length: events }, () => alert()));
      return phone.alerts().length;
    };
    expect(await countAfter(0, 2)).toBe(2);
    expect(await countAfter(HOUR_S, 25)).toBe(20);
    expect(await countAfter(DAY_S - HOUR_S, 1)).toBe(20);
    expect(await countAfter(1, 4)).toBe(22);
  });
});

describe('once per event and device', () => {
  test('under concurrent and repeated runs, over several batches', async () => {
    const { services, world, newEvent, delivered } = await startProServer();
    await seedSubscribers(services.db, { count: 520, paidUntil: world.nowS + DAY_S });
    const event = newEvent();
    await Promise.all([1, 2, 3].map(() => sendAlert(services, event)));
    await sendAlert(services, event);
    expect(delivered).toHaveLength(520);
    expect(new Set(delivered.map(({ token }) => token)).size).toBe(520);
  });

  test('when two installs hold one push token', async () => {
    const { newSubscriber, alert } = await startProServer();
    const phone = await newSubscriber();
    await newSubscriber({ pushToken: phone.id });
    expect([await alert()]).toEqual(phone.alerts());
  });

  test('when a run dies just after sending', async () => {
    const { services, newSubscriber, newEvent } = await startProServer();
    const phone = await newSubscriber();
    const event = newEvent();
    const send = (messages) =>
      services.pushSender.send(messages).then(() => Promise.reject(new Error('killed')));
    await expect(sendAlert({ ...services, pushSender: { send } }, event)).rejects.toThrow();
    await sendAlert(services, event);
    expect(phone.alerts()).toEqual([event.id]);
  });

  test.each([
    [15 * MINUTE_S, 1],
    [15 * MINUTE_S + 1, 0],
  ])('a retry after %i s sends %i more, to whom a passing fault left out', async (waitS, more) => {
    const { services, world, newSubscriber, newEvent } = await startProServer();
    const [reached, missed] = [await newSubscriber(), await newSubscriber()];
    const event = newEvent();
    world.pushOutcome = async ({ token }) => (token === missed.id ? 'try_later' : 'sent');
    await expect(sendAlert(services, event)).rejects.toThrow('yet to reach');
    Object.assign(world, { nowS: world.nowS + waitS, pushOutcome: async () => 'sent' });
    await sendAlert(services, event);
    expect(reached.alerts()).toEqual([event.id]);
    expect(missed.alerts()).toHaveLength(more);
  });
});

describe('push tokens', () => {
  test('a dead one is removed, a refused one kept, and a new one used', async () => {
    const { world, newSubscriber, alert, delivered } = await startProServer();
    const [dead, refused] = [await newSubscriber(), await newSubscriber()];
    world.pushOutcome = async ({ token }) =>
      ({ [dead.id]: 'dead_token', [refused.id]: 'refused' })[token] ?? 'sent';
    await alert();
    expect(await dead.stored()).toMatchObject({
      settings: { pushToken: null, alertEmergency: true },
      alertTopics: [],
    });
    expect((await refused.stored()).settings.pushToken).toBe(refused.id);

    await dead.save({ pushToken: 'new' });
    const eventId = await alert();
    expect(delivered).toMatchObject([{ token: 'new', eventId }]);
  });

  test('one that arrives while the old one is found dead is kept', async () => {
    const { world, newSubscriber, alert } = await startProServer();
    const phone = await newSubscriber();
    world.pushOutcome = () => phone.save({ pushToken: 'new' }).then(() => 'dead_token');
    await alert();
    expect((await phone.stored()).settings.pushToken).toBe('new');
  });
});

test('no record of a sent alert outlasts 30 days', async () => {
  const { services, world, newSubscriber, alert } = await startProServer();
  await newSubscriber();
  await alert();
  world.nowS += 2 * DAY_S;
  await alert();
  expect(await purgeExpired(services.db, world.nowS + 28 * DAY_S)).toBe(0);
  expect(await purgeExpired(services.db, world.nowS + 28 * DAY_S + 1)).toBe(1);
});
