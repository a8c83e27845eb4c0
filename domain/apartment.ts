import { defineCollection } from './collection';
import { convertToLatinLookalikes } from './lookalikes';

export interface Address {
  building: string;
  number: string;
}

/** What staff type or import. */
export interface ApartmentDetails extends Address {
  accountNumber: string;
}

export interface Apartment extends ApartmentDetails, ApartmentKeys {
  id: string;
  complexId: string;
}

interface ApartmentKeys {
  /** `getAddressKey` of the address. Unique within the complex. */
  addressKey: string;
  /** `getAccountKey` of the account number. Unique within the complex. */
  accountKey: string;
  /** `normalizeAddressPart` of the number, for a search across buildings. */
  numberKey: string;
  /** Orders apartments by building, then by number, with 2 before 10. */
  sortKey: string;
}

export const APARTMENTS = defineCollection<Apartment>('apartments');

export const MAXIMUM_ADDRESS_PART_LENGTH = 40;
export const MAXIMUM_ACCOUNT_LENGTH = 40;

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

const SORT_KEY_DIGIT_COUNT = 6;

function padNumbers(addressPart: string): string {
  return normalizeAddressPart(addressPart).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** The `sortKey` of every apartment of `building` is at least `start` and less than `end`. */
export function getBuildingKeyRange(building: string): { start: string; end: string } {
  return { start: `${padNumbers(building)} `, end: `${padNumbers(building)}!` };
}

export function getApartmentKeys(details: ApartmentDetails): ApartmentKeys {
  return {
    addressKey: getAddressKey(details),
    accountKey: getAccountKey(details.accountNumber),
    numberKey: normalizeAddressPart(details.number),
    sortKey: getBuildingKeyRange(details.building).start + padNumbers(details.number),
  };
}
