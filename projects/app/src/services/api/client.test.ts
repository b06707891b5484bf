import { entitlementChecked, tierOf } from '../../store/entitlement';
import {
  FREE_ENTITLEMENT,
  NOW_S,
  PRO_ENTITLEMENT,
  refusal,
  serveApi,
  startServices,
} from '../../test-utils/renderScreen';

const NO_SOURCES = { sources: [] };
const RENEWED = { ...PRO_ENTITLEMENT, token: { jwt: 'second', expiresAt: NOW_S + 2_000 } };

const callsIn = (requests) =>
  requests.map(({ name, headers }) => `${name} ${headers.authorization ?? 'free'}`);

async function startAsPro(device) {
  const services = await startServices(device);
  services.store.dispatch(entitlementChecked(PRO_ENTITLEMENT));
  return services;
}

it.each(['invalid_token', 'pro_required'])(
  'checks once after %s, and carries on as free when Pro has ended',
  async (code) => {
    const requests = serveApi({
      sources: (_input, { authorization }) => (authorization ? refusal(code) : NO_SOURCES),
      entitlement: () => FREE_ENTITLEMENT,
    });
    const { api, store } = await startAsPro();

    await expect(api('sources', {})).resolves.toEqual(NO_SOURCES);
    expect(callsIn(requests)).toEqual(['sources Bearer first', 'entitlement free', 'sources free']);
    expect(tierOf(store.getState().entitlement.cached, NOW_S)).toBe('free');
  },
);

it('gives up when a fresh token is refused too', async () => {
  const requests = serveApi({ sources: () => refusal('invalid_token'), entitlement: () => RENEWED });
  const { api } = await startAsPro();

  await expect(api('sources', {})).rejects.toMatchObject({ code: 'invalid_token' });
  expect(callsIn(requests)).toEqual(['sources Bearer first', 'entitlement free', 'sources Bearer second']);
});

it('renews an expired token once for all the calls that wait on it', async () => {
  const requests = serveApi({ sources: () => NO_SOURCES, entitlement: () => RENEWED });
  const { api } = await startAsPro({ nowS: () => NOW_S + 1_000 });

  await Promise.all([api('sources', {}), api('sources', {})]);
  expect(callsIn(requests)).toEqual(['entitlement free', 'sources Bearer second', 'sources Bearer second']);
});

it('keeps Pro through a failed check for 72 hours and no longer', async () => {
  serveApi({});
  const { billing, store } = await startAsPro();
  await expect(billing.getEntitlement()).rejects.toThrow();

  const tierAfter = (seconds) => tierOf(store.getState().entitlement.cached, NOW_S + seconds);
  expect([tierAfter(72 * 3_600), tierAfter(72 * 3_600 + 1), tierAfter(-100 * 3_600)]).toEqual([
    'pro',
    'free',
    'free',
  ]);
});

it('puts ids in the path, and coordinates in the body alone', async () => {
  const requests = serveApi({});
  const { api } = await startServices();
  await Promise.allSettled([
    api('flight', { flightId: 'abc123-1800000000', after: 5 }),
    api('radar', { lat: 51.5, lon: -0.5 }),
  ]);

  expect(requests.map(({ url }) => url)).toEqual([
    'https://api.test/flights/abc123-1800000000?after=5',
    'https://api.test/radar',
  ]);
  expect(requests[1].input).toEqual({ lat: 51.5, lon: -0.5 });
});
