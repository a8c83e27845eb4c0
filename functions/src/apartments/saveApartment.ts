import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { assertNoImportLock } from '@/functions/src/imports/importLock';
import { APARTMENTS_BY_ACCOUNT, APARTMENTS_BY_ADDRESS } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { updateLookups } from '@/functions/src/lookups/updateLookups';
import { enqueueTask } from '@/functions/src/tasks/enqueueTask';

import { buildApartmentRecord } from './apartmentRecords';

export const saveApartment = defineOperation(saveApartmentContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, apartmentId, ...details }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const reference = getReference(dependencies, APARTMENTS, apartmentId ?? undefined);
      const apartment = buildApartmentRecord(reference.id, complexId, details);
      const { addressKey, accountKey } = apartment;
      const [storedApartment, addressMatches, accountMatches] = await Promise.all([
        apartmentId
          ? getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }, transaction)
          : null,
        readLookup(dependencies, APARTMENTS_BY_ADDRESS, [complexId, addressKey], transaction),
        readLookup(dependencies, APARTMENTS_BY_ACCOUNT, [complexId, accountKey], transaction),
        assertNoImportLock(transaction, dependencies, complexId),
      ]);
      if (addressMatches.some(({ id }) => id !== apartment.id))
        throw new AppError('apartmentExists', 'Another apartment has this addressKey.');
      if (accountMatches.some(({ id }) => id !== apartment.id))
        throw new AppError('accountNumberTaken', 'Another apartment has this accountKey.');

      transaction.set(reference, apartment);
      updateLookups(transaction, dependencies, APARTMENTS, {
        before: storedApartment,
        after: apartment,
      });
      if (apartmentId) enqueueTask(transaction, dependencies, { type: 'copyAddress', apartmentId });
      return { apartmentId: apartment.id };
    }),
});
