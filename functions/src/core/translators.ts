import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import { createTranslator } from '@/locales/createTranslator';

const translator = createTranslator('ru');

export function getTranslate(language: Language): TFunction {
  return translator.getFixedT(language);
}
