import { Filter } from 'firebase-admin/firestore';

import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference, listRecords } from '@/functions/src/core/records';
import { assertNoImportLock } from '@/functions/src/imports/importLock';

import {
  buildApartmentRecord,
  listAddressCopies,
  queryApartments,
  updateAddressCopies,
} from './apartmentRecords';

export const saveApartment = defineOperation(saveApartmentContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, apartmentId, ...details }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const reference = getReference(dependencies, APARTMENTS, apartmentId ?? undefined);
      const apartment = buildApartmentRecord(reference.id, complexId, details);
      const { addressKey, accountKey } = apartment;
      const sameKeyQuery = queryApartments(dependencies, complexId).where(
        Filter.or(
          Filter.where('addressKey', '==', addressKey),
          Filter.where('accountKey', '==', accountKey),
        ),
      );
      const [matches, copies] = await Promise.all([
        listRecords(sameKeyQuery, transaction),
        listAddressCopies(dependencies, apartmentId ? [apartmentId] : [], transaction),

        assertNoImportLock(transaction, dependencies, complexId),
      ]);
      // An edited apartment that keeps either key is among the matches, which saves this read.
      if (apartmentId && !matches.some(({ id }) => id === apartmentId))
        await getComplexRecord(
          dependencies,
          APARTMENTS,
          { id: apartmentId, complexId },
          transaction,
        );
      const others = matches.filter(({ id }) => id !== apartment.id);
      if (others.some((other) => other.addressKey === addressKey))
        throw new AppError('apartmentExists', 'Another apartment has this addressKey.');
      if (others.length > 0)
        throw new AppError('accountNumberTaken', 'Another apartment has this accountKey.');

      transaction.set(reference, apartment);
      updateAddressCopies(transaction, dependencies, copies, details);
      return { apartmentId: apartment.id };
    }),
});
