import { FieldValue } from 'firebase-admin/firestore';

import { APARTMENTS, getAccountKey, getAddressKey } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import {
  getMembershipId,
  getResidentFields,
  isActiveMembership,
  MEMBERSHIPS,
} from '@/domain/membership';
import { linkApartmentContract } from '@/domain/operations/memberships';
import { HOUR_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { allowAnyUser } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import { listUserMemberships } from './listUserMemberships';

const MAXIMUM_APARTMENT_COUNT = 20;

export const linkApartment = defineOperation(linkApartmentContract, {
  access: allowAnyUser,
  rateLimit: { maximumCount: 10, windowMs: HOUR_MS },
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user } = caller;
      const { complexId } = input;
      const apartmentQuery = getCollection(dependencies, APARTMENTS)
        .where('complexId', '==', complexId)
        .where('addressKey', '==', getAddressKey(input))
        .where('accountKey', '==', getAccountKey(input.accountNumber))
        .limit(1);
      const [[apartment], memberships] = await Promise.all([
        listRecords(apartmentQuery),
        listUserMemberships(dependencies, user.id, transaction),
      ]);
      if (!apartment)
        throw new AppError(
          'apartmentMismatch',
          `No apartment in complex ${complexId} has this address and account.`,
        );

      const { id: apartmentId, building, number, accountNumber } = apartment;
      const activeMemberships = memberships.filter(isActiveMembership);
      if (activeMemberships.some((membership) => membership.apartmentId === apartmentId)) {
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

      const id = getMembershipId(user.id, apartmentId);
      transaction.set(getReference(dependencies, MEMBERSHIPS, id), {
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
      });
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
