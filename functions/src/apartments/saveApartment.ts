import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference, listRecords } from '@/functions/src/core/records';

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
      async function isKeyTaken(field: 'addressKey' | 'accountKey'): Promise<boolean> {
        const query = queryApartments(dependencies, complexId).where(field, '==', apartment[field]);
        return (await listRecords(query, transaction)).some(({ id }) => id !== apartment.id);
      }
      const [isAddressTaken, isAccountTaken, copies] = await Promise.all([
        isKeyTaken('addressKey'),
        isKeyTaken('accountKey'),
        listAddressCopies(dependencies, apartmentId ? [apartmentId] : [], transaction),
        apartmentId &&
          getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }, transaction),
      ]);
      if (isAddressTaken)
        throw new AppError('apartmentExists', 'Another apartment has this addressKey.');
      if (isAccountTaken)
        throw new AppError('accountNumberTaken', 'Another apartment has this accountKey.');

      transaction.set(reference, apartment);
      updateAddressCopies(transaction, dependencies, copies, details);
      return { apartmentId: apartment.id };
    }),
});
