import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ProUpkeep } from '../components/pro/ProUpkeep';
import { createTapRelay } from '../services/push/tapRelay';
import { entitlementChecked } from '../store/entitlement';
import {
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
  refusal,
  renderScreen,
  serveApi,
} from '../test-utils/renderScreen';
import { ProOfferScreen } from './ProOfferScreen';
import { SettingsScreen } from './SettingsScreen';

describe('the paywall', () => {
  const receipt = { store: 'play', purchaseToken: 'bought' };
  const storePort = {
    available: true,
    getPlans: async () => [{ plan: 'monthly', price: '£3' }],
    purchase: async () => receipt,
  };
  const buy = async () =>
    fireEvent.press(await screen.findByRole('button', { name: 'Subscribe for £3 a month' }));

  it('without a store, shows both plans, says that it cannot sell, and grants nothing', async () => {
    const requests = serveApi({});
    const { billing } = await renderScreen(ProOfferScreen);

    await screen.findByText(/Purchases are not available/);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect([await billing.purchase('monthly'), await billing.restore()]).toEqual([
      'unavailable',
      'unavailable',
    ]);
    expect(requests).toEqual([]);
  });

  it('keeps a receipt that could not be sent, and unlocks Pro at the next check', async () => {
    serveApi({});
    const { billing, store } = await renderScreen(ProOfferScreen, { device: { storePort } });
    await buy();
    await screen.findByText(/Your purchase is safe/);
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();

    const requests = serveApi({ entitlement: () => PRO_ENTITLEMENT });
    await act(() => billing.getEntitlement());
    expect(requests[0].input).toEqual({ receipt });
    expect(store.getState().entitlement).toMatchObject({ cached: { pro: true }, unsentReceipt: null });
    expect(screen.getByRole('alert')).toHaveTextContent('Welcome to Pro.');
  });

  it('goes back one screen at a double tap', async () => {
    const { currentRoute } = await renderScreen(ProOfferScreen, { beneath: ['Tabs', 'Credits'] });
    await screen.findByText(/Purchases are not available/);
    const close = screen.getByLabelText('Close');
    act(() => [1, 2].forEach(() => fireEvent.press(close)));
    expect(currentRoute().name).toBe('Credits');
  });

  it('takes the word of the server, not of the store', async () => {
    serveApi({ entitlement: () => refusal('receipt_refused') });
    const { store } = await renderScreen(ProOfferScreen, { device: { storePort } });
    await buy();

    await screen.findByText(/could not be verified/);
    expect(store.getState().entitlement).toMatchObject({ cached: null, unsentReceipt: null });
  });
});

describe('alert settings', () => {
  const SettingsWithUpkeep = () => (
    <>
      <SettingsScreen />
      <ProUpkeep />
    </>
  );
  const emergencies = () => screen.getByLabelText('Emergencies');

  async function openSettings(entitlement, { allowed = true, saveSettings = (input) => input } = {}) {
    const phone = { token: 'first' };
    const push = {
      requestPermission: async () => allowed,
      getToken: async () => phone.token,
      onTokenChange: (handler) => void (phone.announceToken = handler),
      onOpen: createTapRelay().onOpen,
    };
    const requests = serveApi({ entitlement: () => entitlement, saveSettings });
    await renderScreen(SettingsWithUpkeep, { device: { push }, actions: [entitlementChecked(entitlement)] });
    return {
      phone,
      saves: () => requests.filter(({ name }) => name === 'saveSettings').map(({ input }) => input),
    };
  }

  it('are locked for a free install, which tells the server nothing', async () => {
    const { saves } = await openSettings(FREE_ENTITLEMENT);
    expect(emergencies()).toHaveProp('disabled', true);
    expect(saves()).toEqual([]);
  });

  it('stay off when the permission is refused', async () => {
    const { saves } = await openSettings(PRO_ENTITLEMENT, { allowed: false });
    fireEvent(emergencies(), 'valueChange', true);

    await screen.findByText(/Notifications are off/);
    expect(emergencies()).not.toBeChecked();
    expect(saves()).toEqual([]);
  });

  it('send the token, then a changed token, and take it back when all are off', async () => {
    const { saves, phone } = await openSettings(PRO_ENTITLEMENT);
    fireEvent(emergencies(), 'valueChange', true);
    await waitFor(() => expect(saves().at(-1)).toMatchObject({ alertEmergency: true, pushToken: 'first' }));

    phone.token = 'second';
    act(() => phone.announceToken());
    await waitFor(() => expect(saves().at(-1)).toMatchObject({ alertEmergency: true, pushToken: 'second' }));

    fireEvent(emergencies(), 'valueChange', false);
    await waitFor(() => expect(saves().at(-1)).toMatchObject({ alertEmergency: false, pushToken: null }));
  });

  it('show a failed save, and try it again', async () => {
    const saveSettings = jest.fn((input) => input).mockRejectedValueOnce(new Error('offline'));
    const { saves } = await openSettings(PRO_ENTITLEMENT, { saveSettings });
    fireEvent(emergencies(), 'valueChange', true);

    await screen.findByText(/have not reached Oddtrack yet/);
    await waitFor(() => expect(screen.queryByText(/have not reached Oddtrack yet/)).toBeNull());
    expect(saves()).toHaveLength(2);
  });
});
