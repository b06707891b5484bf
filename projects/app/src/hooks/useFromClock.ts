import { TICK_S } from '@oddtrack/shared';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

function everyTick(onTick: () => void) {
  const timer = setInterval(onTick, TICK_S * 1000);
  return () => clearInterval(timer);
}

/** A value that follows from the time. The caller renders again only when the value changes. */
export function useFromClock<T extends string | number | boolean>(derive: (nowS: number) => T): T {
  const { nowS } = useServices();
  return useSyncExternalStore(everyTick, () => derive(nowS()));
}
