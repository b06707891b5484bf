import { ENDPOINTS, ERROR_STATUS } from '@oddtrack/shared';
import { SAMPLE_TIME } from '@oddtrack/shared/test-utils/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesProvider } from '../context/ServicesContext';
import { LINKING } from '../navigation/links';
import { assembleServices } from '../services/assemble';

// A busy machine can take longer than the default second.
configure({ asyncUtilTimeout: 15_000 });

const API_URL = 'https://api.test';
export const NOW_S = SAMPLE_TIME + 3_600;

export const PRO_ENTITLEMENT = {
  pro: true,
  plan: 'monthly',
  expiresAt: NOW_S + 86_400,
  checkedAt: NOW_S,
  token: { jwt: 'first', expiresAt: NOW_S + 900 },
};
export const FREE_ENTITLEMENT = { pro: false, plan: null, expiresAt: null, checkedAt: NOW_S, token: null };

export const pageOf = (events, rest) => ({
  events,
  nextCursor: null,
  freshness: { lastDataAt: NOW_S, stale: false },
  ...rest,
});
/** Needs fake timers. */
export const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const never = () => new Promise(() => {});
export const refusal = (code) => ({ error: { code, message: code } });

/** Answers the app's requests from `handlers`, by endpoint name. A missing or throwing handler is a failed connection. */
export function serveApi(handlers) {
  const requests = [];
  global.fetch = async (url, { body, headers }) => {
    const { pathname, searchParams } = new URL(url);
    const matchOf = ({ path }) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    const [name, endpoint] = Object.entries(ENDPOINTS).find(([, candidate]) => matchOf(candidate));
    const input = {
      ...matchOf(endpoint).groups,
      ...Object.fromEntries(searchParams),
      ...JSON.parse(body ?? '{}'),
    };
    requests.push({ name, input, headers, url });
    const reply = await handlers[name](input, headers);
    return {
      ok: !reply.error,
      status: reply.error ? ERROR_STATUS[reply.error.code] : 200,
      json: async () => reply,
    };
  };
  return requests;
}

const started = [];

afterEach(async () => {
  for (const { queryClient, persistor } of started.splice(0)) {
    await persistor.flush();
    persistor.pause();
    queryClient.clear();
  }
  await AsyncStorage.clear();
});

/** The app's services as at a launch: stored state is read back first. */
export async function startServices(device = {}) {
  const services = assembleServices({
    apiUrl: API_URL,
    nowS: () => NOW_S,
    vault: {
      get: async () => `7b0c2f0e-5d1a-4c3b-9e57-0a1b2c3d4e5f ${'ab'.repeat(32)}`,
      set: async () => {},
    },
    storePort: { available: false },
    MapView: () => null,
    ...device,
  });
  // A timer that collects unused queries would keep jest from exiting.
  const { queries } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
    mutations: { gcTime: Infinity },
  });
  started.push(services);
  await new Promise((resolve) =>
    services.persistor.subscribe(() => services.persistor.getState().bootstrapped && resolve()),
  );
  return services;
}

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Shows one screen on real services. `actions` set the stored state first, and `currentRoute` tells where a tap led. */
export async function renderScreen(Screen, { params, device, actions = [], beneath = ['Tabs'] } = {}) {
  // On real timers, a list would render its next batch at moments that no test is waiting for.
  jest.useFakeTimers();
  const services = await startServices(device);
  for (const action of actions) services.store.dispatch(action);
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [...beneath.map((name) => ({ name })), { name: 'Subject', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Screen} />
            {Object.keys(LINKING.config.screens).map((name) => (
              <Stack.Screen key={name} name={name} component={Elsewhere} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { ...services, currentRoute: () => navigation.getCurrentRoute() };
}
