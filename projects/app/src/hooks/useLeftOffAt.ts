import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** The `confirmedAt` of the newest card that the user had seen when they last put the app away. */
export function useLeftOffAt(): number | null {
  const { store } = useServices();
  const [leftOffAt, setLeftOffAt] = useState(() => store.getState().savedFeed.seenUpTo);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setLeftOffAt(store.getState().savedFeed.seenUpTo);
    });
    return () => subscription.remove();
  }, [store]);

  return leftOffAt;
}
