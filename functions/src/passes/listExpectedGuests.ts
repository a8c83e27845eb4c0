import { FieldPath } from 'firebase-admin/firestore';

import { COMPLEXES } from '@/domain/complex';
import {
  EXPECTED_GUEST_PAGE_SIZE,
  type GuestCursor,
  listExpectedGuestsContract,
} from '@/domain/operations/passes';
import { PASSES } from '@/domain/pass';
import { getGuestSearchTerm } from '@/domain/passRules';
import { getDay, getDayEnd } from '@/domain/time';
import { requireGuardOrStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getRecord, listRecords } from '@/functions/src/core/records';

import { convertToGuardPass } from './guardPass';

/** Active and pending passes that are valid at some time between now and the end of the day, those that end soonest first. */
export const listExpectedGuests = defineOperation(listExpectedGuestsContract, {
  access: requireGuardOrStaff,
  async handle(dependencies, _caller, { complexId, searchText, cursor }) {
    const { timezone } = await getRecord(dependencies, COMPLEXES, complexId);
    const now = dependencies.clock.getTime();
    let query = getCollection(dependencies, PASSES)
      .where('complexId', '==', complexId)
      .where('status', 'in', ['active', 'pending'])
      .where('validTo', '>=', now)
      .where('validFrom', '<=', getDayEnd(getDay(now, timezone), timezone));
    const searchTerm = getGuestSearchTerm(searchText);
    if (searchTerm) query = query.where('searchKeys', 'array-contains', searchTerm);
    query = query.orderBy('validTo').orderBy('validFrom').orderBy(FieldPath.documentId());
    if (cursor) query = query.startAfter(...cursor);

    const passes = await listRecords(query.limit(EXPECTED_GUEST_PAGE_SIZE));
    const lastPass = passes[EXPECTED_GUEST_PAGE_SIZE - 1];
    const nextCursor: GuestCursor | null = lastPass
      ? [lastPass.validTo, lastPass.validFrom, lastPass.id]
      : null;
    return {
      items: passes.map((pass) => ({ ...convertToGuardPass(pass), status: pass.status })),
      nextCursor,
    };
  },
});
