import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import { entitlement } from './entitlement';
import { filters } from './filters';
import { savedFeed } from './savedFeed';
import { savedFlights } from './savedFlights';
import { settings } from './settings';

export function createStore() {
  const store = configureStore({
    reducer: { entitlement, filters, savedFeed, savedFlights, settings },
    // Both checks would walk every saved track on every action.
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export const useStored = useSelector.withTypes<ReturnType<AppStore['getState']>>();
