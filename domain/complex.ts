import { defineCollection } from './collection';
import { convertToLatinLookalikes } from './lookalikes';

interface ComplexContacts {
  phone: string | null;
  emergencyPhone: string | null;
  email: string | null;
  address: string;
  officeHours: string;
}

export interface Complex extends ComplexContacts {
  id: string;
  name: string;
  /** An IANA timezone name. */
  timezone: string;
  requestDueDays: number;
}

export const COMPLEXES = defineCollection<Complex>('complexes');

export const DEFAULT_REQUEST_DUE_DAYS = 8;

/** Equal for names that residents could not tell apart in a list: in another case, alphabet or spacing. */
export function getComplexNameKey(name: string): string {
  return convertToLatinLookalikes(name.replace(/\s/g, ''));
}
