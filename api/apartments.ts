import { keepPreviousData } from '@tanstack/react-query';
import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';

import {
  type Apartment,
  type ApartmentDetails,
  APARTMENTS,
  getAccountKey,
  getAddressKey,
  normalizeAddressPart,
} from '@/domain/apartment';
import { MEMBERSHIPS } from '@/domain/membership';
import { getNameKeys, getNameWords } from '@/domain/nameSearch';
import { saveApartmentContract, type SaveApartmentInput } from '@/domain/operations/apartments';
import type { RemoteData } from '@/domain/remoteData';
import type { Backend } from '@/lib/backend';
import { useComplex } from '@/lib/session';

import { COMPLEX_KEY } from './complex';
import { PAGE_SIZE } from './core/lists';
import { type Mutation, useOperation } from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';

export const APARTMENTS_KEY = 'apartments';

export interface ApartmentMatch extends ApartmentDetails {
  id: string;
  /** Set when the apartment was found by a resident's name. */
  residentName?: string;
}

/** `2-48`, `2 48` or `д. 2, кв. 48`: a building, then a number. */
const ADDRESS_PATTERN = /^(.*\d\S*?)[\s,-]+((?:кв|apt)?[\s.]*\d\S*)$/i;
const MINIMUM_ACCOUNT_PREFIX_LENGTH = 4;

function getApartmentFilters(text: string): QueryConstraint[][] {
  if (!/\d/.test(text)) return [];
  const filters: QueryConstraint[][] = [];
  const [, building, number] = ADDRESS_PATTERN.exec(text) ?? [];
  if (building && number)
    filters.push([where('addressKey', '==', getAddressKey({ building, number }))]);
  filters.push([where('numberKey', '==', normalizeAddressPart(text)), orderBy('sortKey')]);
  const accountKey = getAccountKey(text);
  filters.push(
    accountKey.length < MINIMUM_ACCOUNT_PREFIX_LENGTH
      ? [where('accountKey', '==', accountKey)]
      : [where('accountKey', '>=', accountKey), where('accountKey', '<', `${accountKey}\uF8FF`)],
  );
  return filters;
}

async function searchByResident(
  backend: Backend,
  complexId: string,
  text: string,
): Promise<ApartmentMatch[]> {
  const words = /\d/.test(text) ? [] : getNameWords(text);
  const [longestWord] = [...words].sort((left, right) => right.length - left.length);
  if (!longestWord) return [];
  const memberships = await backend.getRecords(MEMBERSHIPS, [
    where('complexId', '==', complexId),
    where('status', '==', 'approved'),
    where('userNameKeys', 'array-contains', longestWord),
    // One query filters by one word, so the other words need more candidates.
    limit(words.length > 1 ? 10 * PAGE_SIZE : PAGE_SIZE),
  ]);
  return memberships
    .filter(({ userName }) => words.every((word) => getNameKeys(userName).includes(word)))
    .map(({ apartmentId, building, number, accountNumber, userName }) => ({
      id: apartmentId,
      building,
      number,
      accountNumber,
      residentName: userName,
    }));
}

/** Finds apartments by number, address, start of the account number or resident's name. */
export function createApartmentSearchQuery(
  complexId: string,
  text: string,
): QueryDefinition<ApartmentMatch[]> {
  return {
    queryKey: [APARTMENTS_KEY, complexId, 'search', text],
    meta: { isPersisted: false },
    placeholderData: keepPreviousData,
    async fetchData(backend) {
      const results: ApartmentMatch[][] = await Promise.all([
        ...getApartmentFilters(text).map((filters) =>
          backend.getRecords(APARTMENTS, [
            where('complexId', '==', complexId),
            ...filters,
            limit(PAGE_SIZE),
          ]),
        ),
        searchByResident(backend, complexId, text),
      ]);
      return [...new Map(results.flat().map((match) => [match.id, match])).values()];
    },
  };
}

export function useApartmentSearch(text: string): RemoteData<ApartmentMatch[]> {
  return useRemoteData(createApartmentSearchQuery(useComplex().id, text.trim()));
}

export function useApartment(apartmentId: string): RemoteData<Apartment> {
  return useRemoteData(createRecordQuery([APARTMENTS_KEY, apartmentId], APARTMENTS, apartmentId));
}

export function useSaveApartment(): Mutation<SaveApartmentInput, { apartmentId: string }> {
  return useOperation(saveApartmentContract, [[APARTMENTS_KEY], [COMPLEX_KEY]]);
}
