import { createContext, useContext } from 'react';

import type { Formats } from '@/locales/formats';

export const FormatsContext = createContext<Formats | null>(null);

/** Formats money, dates and addresses in the user's language and the current complex's timezone. */
export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('FormatsContext has no provider above this component.');
  return formats;
}
