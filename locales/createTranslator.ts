import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';
import { formatMoney } from '@/domain/money';
import { formatReading } from '@/domain/reading';

import { formatAddress, formatDay, formatFullDateTime, formatPeriod } from './formats';
import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Strings may format a value: `{{amount, money}}`, `{{period, period}}`, `{{day, day}}`,
 * `{{value, reading}}`, `{{address, address}}`, and `{{at, instant}}`, which needs a `timezone` option.
 */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React, push messages and the templates' own escaping treat the result as text.
    interpolation: { escapeValue: false },
  });
  const { formatter } = translator.services;
  formatter?.add('money', (amount, code) => formatMoney(amount, code as Language));
  formatter?.add('reading', (value, code) => formatReading(value, code as Language));
  formatter?.add('period', (period, code) => formatPeriod(period, code as Language));
  formatter?.add('day', (day, code) => formatDay(day, code as Language));
  formatter?.add('address', (address, code) =>
    formatAddress(address, translator.getFixedT(code as Language)),
  );
  formatter?.add('instant', (instant, code, options) =>
    formatFullDateTime(instant, code as Language, options.timezone),
  );
  return translator;
}
