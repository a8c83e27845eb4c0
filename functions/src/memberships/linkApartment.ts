import { FieldValue } from 'firebase-admin/firestore';

import { getAccountKey, getAddressKey } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import {
  getMembershipId,
  getResidentFields,
  type Membership,
  MEMBERSHIPS,
} from '@/domain/membership';
import { linkApartmentContract } from '@/domain/operations/memberships';
import { HOUR_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';
import { APARTMENTS_BY_ADDRESS } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import { listActiveMemberships } from './listActiveMemberships';

const MAXIMUM_APARTMENT_COUNT = 20;

export const linkApartment = defineOperation(linkApartmentContract, {
  access: allowAnyUser,
  rateLimit: { maximumCount: 10, windowMs: HOUR_MS },
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user } = caller;
      const { complexId } = input;
      const [apartments, activeMemberships] = await Promise.all([
        readLookup(
          dependencies,
          APARTMENTS_BY_ADDRESS,
          [complexId, getAddressKey(input)],
          transaction,
        ),
        listActiveMemberships(dependencies, user.id, transaction),
      ]);
      const apartment = apartments.find(
        ({ accountNumber }) => getAccountKey(accountNumber) === getAccountKey(input.accountNumber),
      );
      if (!apartment)
        throw new AppError(
          'apartmentMismatch',
          `No apartment in complex ${complexId} has this address and account.`,
        );

      const { id: apartmentId, building, number, accountNumber } = apartment;
      const id = getMembershipId(user.id, apartmentId);
      if (activeMemberships.some((other) => other.id === id)) {
        throw new AppError(
          'apartmentAlreadyLinked',
          `The caller is already a member of apartment ${apartmentId}.`,
        );
      }
      if (activeMemberships.length >= MAXIMUM_APARTMENT_COUNT) {
        throw new AppError(
          'tooManyApartments',
          `The caller has ${activeMemberships.length} memberships.`,
          { limit: MAXIMUM_APARTMENT_COUNT },
        );
      }

      const membership: Membership = {
        ...getResidentFields(user),
        id,
        userId: user.id,
        apartmentId,
        complexId,
        building,
        number,
        accountNumber,
        status: 'pending',
        rejectionReason: null,
        createdAt: dependencies.clock.getTime(),
      };
      transaction.set(getReference(dependencies, MEMBERSHIPS, id), membership);
      updateLookups(transaction, dependencies, MEMBERSHIPS, { before: null, after: membership });
      transaction.update(getReference(dependencies, USERS, user.id), {
        residentComplexIds: FieldValue.arrayUnion(complexId),
      });
      enqueueBroadcast(
        transaction,
        dependencies,
        { type: 'staff' },
        {
          complexId,
          kind: 'account',
          template: 'memberships.notifications.requested',
          params: { address: { building, number } },
          link: { mode: 'staff', screen: 'Queue', params: { screen: 'MembershipQueue' } },
        },
      );
      return { apartmentId };
    }),
});
