import { INSTALL_HEADERS } from '@oddtrack/shared';
import { expect, test } from 'vitest';
import { newInstall } from '../test-utils/installs';
import { startProServer } from '../test-utils/proServer';

test('the first write claims the id, and the secret is kept only as a hash', async () => {
  const phone = (await startProServer()).newPhone();
  const { body } = await phone.save({ homeAirportIcao: 'EGLL' }).expect(200);
  const stored = await phone.stored();
  expect(body).toMatchObject({ installId: phone.id, homeAirportIcao: 'EGLL' });
  expect(stored.settings).toEqual(body);
  expect(JSON.stringify(stored)).not.toContain(phone.headers[INSTALL_HEADERS.secret]);
});

test('nobody else can write an install’s settings', async () => {
  const { newPhone, http } = await startProServer();
  const owner = newPhone();
  const { body: settings } = await owner.save().expect(200);
  const theft = { pushToken: 'elsewhere' };

  await newPhone()
    .save(theft, owner.id)
    .expect(403, /not_owner/);
  for (const id of [owner.id, owner.id.toUpperCase()]) {
    await newPhone(newInstall({ id }))
      .save(theft)
      .expect(401, /unknown_install/);
  }
  for (const headers of [
    {},
    { [INSTALL_HEADERS.id]: owner.id },
    { ...owner.headers, [INSTALL_HEADERS.secret]: 'x' },
  ]) {
    await http
      .put(`/installs/${owner.id}/settings`)
      .set(headers)
      .send({ ...settings, ...theft })
      .expect(401, /unknown_install/);
  }
  expect((await owner.stored()).settings).toEqual(settings);
});

test('of several first writes to one id at once, one wins', async () => {
  const { newPhone } = await startProServer();
  const { id } = newInstall();
  const replies = await Promise.all([1, 2, 3].map(() => newPhone(newInstall({ id })).save()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test.each([{ pro: true }, { paidUntil: 2e9 }, { subscriptionId: 'x' }, { alertTopics: ['emergency'] }])(
  '%j cannot be set through the API',
  async (claim) => {
    const phone = (await startProServer()).newPhone();
    await phone.save(claim).expect(400, /invalid_request/);
    await phone.check(claim).expect(400, /invalid_request/);
    expect(await phone.stored()).toBeUndefined();
  },
);

test('an unknown home airport is refused, and the saved settings stay', async () => {
  const phone = (await startProServer()).newPhone();
  await phone.save({ homeAirportIcao: 'KDEN' }).expect(200);
  await phone.save({ homeAirportIcao: 'QQQQ' }).expect(400, /no airport QQQQ/);
  expect((await phone.stored()).settings.homeAirportIcao).toBe('KDEN');
});

test('a purchase and a change of settings at the same moment both hold', async () => {
  const { newPhone, alert } = await startProServer();
  const phone = newPhone();
  await Promise.all([phone.check({ receipt: await phone.buy() }), phone.save(), phone.save()]);
  expect([await alert()]).toEqual(phone.alerts());
});
