import { createInstance } from 'i18next';
import { once } from '../lib/once';
import { AVIATION_UNITS } from '../models/settings';
import { RULE_TEXT } from './en/rules';
import { TERMS } from './en/terms';
import { createQuantities, type Quantities, type Translate } from './quantities';

/** Text names a quantity as `{{lossFt, altitude}}`, and the caller passes the `quantities` that word it. */
export const translator = once(() => {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    initAsync: false,
    resources: { en: { translation: { ...TERMS, rule: RULE_TEXT } } },
    // Nothing here is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  const t = i18n.t as Translate;
  for (const name of Object.keys(createQuantities(t, AVIATION_UNITS)) as (keyof Quantities)[]) {
    i18n.services.formatter?.add(name, (value: number, _language, options: { quantities: Quantities }) =>
      options.quantities[name](value),
    );
  }
  return t;
});
