import { defineCollection } from './collection';
import { convertToLatinLookalikes } from './lookalikes';

export interface Address {
  building: string;
  number: string;
}

export interface Apartment extends Address {
  id: string;
  complexId: string;
  accountNumber: string;
  /** `getAddressKey` of the address. Unique within the complex. */
  addressKey: string;
  /** `getAccountKey` of the account number. Unique within the complex. */
  accountKey: string;
}

export const APARTMENTS = defineCollection<Apartment>('apartments');

/** Equal for every spelling of one building or unit: `5 корп. 2` and `5к2`, `12А` and `12a`. */
export function normalizeAddressPart(text: string): string {
  const abbreviatedText = text
    .trim()
    .toLowerCase()
    .replace(/^(дом|д|квартира|кв|building|apt)?[\s.]*№?\s*(?=\d)/, '')
    .replace(/корпус|корп|кор/g, 'к')
    .replace(/строение|стр/g, 'с')
    // A separator matters only between digits: unit 1/2 is not unit 12.
    .replace(/(\d)[\s.,/-]+(?=\d)/g, '$1/')
    .replace(/[\s.,-]/g, '');
  return convertToLatinLookalikes(abbreviatedText);
}

export function getAddressKey({ building, number }: Address): string {
  return `${normalizeAddressPart(building)}|${normalizeAddressPart(number)}`;
}

/** The account number without padding and without a `л/с №` prefix. Leading zeros stay. */
export function cleanAccountNumber(text: string): string {
  return text.trim().replace(/^(л\s*\/\s*с\.?|лс(?=[\s№]))?\s*№?\s*/i, '');
}

export function getAccountKey(accountNumber: string): string {
  return convertToLatinLookalikes(cleanAccountNumber(accountNumber).replace(/\s/g, ''));
}
