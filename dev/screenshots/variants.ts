import type { Language } from '@/domain/language';

export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

/** Each language, scheme and width appears at least twice. */
export const ALL_VARIANT_NAMES = [
  'ru-light-390',
  'en-dark-390',
  'ru-dark-320',
  'en-light-320',
  'ru-light-390-large',
];

/** `ru-light-390`, with `-large` for 200% text. */
export function parseVariant(name: string): Variant {
  const [language, colorScheme, width, textSize] = name.split('-');
  return {
    name,
    language: language === 'en' ? 'en' : 'ru',
    colorScheme: colorScheme === 'dark' ? 'dark' : 'light',
    viewport: width === '320' ? { width: 320, height: 640 } : { width: 390, height: 844 },
    fontScale: textSize === 'large' ? 2 : 1,
  };
}
