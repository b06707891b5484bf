import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { Refusal } from './transport';

const FRESH_FOR_MS = 5_000;

/** Asking again cannot change the answer. */
export function isFinalRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && error.code !== 'too_many_requests';
}

/** Queries pause while the phone is offline or the app is in the background, and resume by themselves. */
export function createQueryClient(): QueryClient {
  // Left on, NetInfo would probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_FOR_MS,
        retry: (failures, error) => failures < 1 && !isFinalRefusal(error),
      },
    },
  });
}
