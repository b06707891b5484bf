import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { airport } from './en/airport';
import { common } from './en/common';
import { feed } from './en/feed';
import { filters } from './en/filters';
import { find } from './en/find';
import { flight } from './en/flight';
import { paywall } from './en/paywall';
import { radar } from './en/radar';
import { settings } from './en/settings';

const en = { airport, common, feed, filters, find, flight, paywall, radar, settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  resources: { en },
  // React never renders a string as markup.
  interpolation: { escapeValue: false },
});
