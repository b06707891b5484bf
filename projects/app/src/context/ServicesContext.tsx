import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { i18n } from '../i18n';
import type { Services } from '../services/assemble';

const ServicesContext = createContext<Services | null>(null);

/** Shows its children once the stored state is back. */
export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={i18n}>
            <PersistGate persistor={services.persistor}>{children}</PersistGate>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}
