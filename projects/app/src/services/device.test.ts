import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { installIn } from './install';
import { locateUser } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const FIX = { coords: { latitude: 51.5, longitude: -0.5 } };
const FOUND = { status: 'found', position: { lat: 51.5, lon: -0.5 } };
const INSTALL = { id: '7b0c2f0e-5d1a-4c3b-9e57-0a1b2c3d4e5f', secret: 'ab'.repeat(32) };
const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('No signal'));

it.each([true, false])(
  'lets Android offer to switch location on only when it may ask (%s)',
  async (mayAsk) => {
    getCurrentPositionAsync.mockResolvedValue(FIX);
    expect(await locateUser({ mayAsk })).toEqual(FOUND);
    expect(getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(mayAsk);
  },
);

it.each([
  ['uses a recent fix when a new one never comes', never, FIX, FOUND],
  ['uses a recent fix when a new one fails', fail, FIX, FOUND],
  ['stops waiting when there is no fix at all', never, null, { status: 'unavailable' }],
])('%s', async (_title, newFix, recentFix, expected) => {
  getCurrentPositionAsync.mockImplementation(newFix);
  getLastKnownPositionAsync.mockResolvedValue(recentFix);
  const answer = locateUser({ mayAsk: false });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await answer).toEqual(expected);
});

it('reads the keychain again after a refusal, and never replaces what it could not read', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(new Error('Locked'))
    .mockResolvedValue(`${INSTALL.id} ${INSTALL.secret}`);
  const set = jest.fn();
  const getInstall = installIn({ get, set });

  await expect(getInstall()).rejects.toThrow('Locked');
  expect(await getInstall()).toEqual(INSTALL);
  await getInstall();
  expect(get).toHaveBeenCalledTimes(2);
  expect(set).not.toHaveBeenCalled();
});

it('replaces a damaged install', async () => {
  const set = jest.fn();
  const { id, secret } = await installIn({ get: async () => `${INSTALL.id} abc`, set })();
  expect(secret).toHaveLength(64);
  expect(set).toHaveBeenCalledWith(expect.any(String), `${id} ${secret}`);
});
