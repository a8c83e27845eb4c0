import { COMPLEXES, getComplexNameKey } from '@/domain/complex';
import { AppError } from '@/domain/errors';
import { saveComplexSettingsContract } from '@/domain/operations/complex';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord, getReference } from '@/functions/src/core/records';
import { COMPLEXES_BY_NAME } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

export const saveComplexSettings = defineOperation(saveComplexSettingsContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, ...settings }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [complex, namesakes] = await Promise.all([
        getRecord(dependencies, COMPLEXES, complexId, transaction),
        readLookup(
          dependencies,
          COMPLEXES_BY_NAME,
          [getComplexNameKey(settings.name)],
          transaction,
        ),
      ]);
      // Complexes that already share a name can still change their other settings.
      if (namesakes.length > 0 && !namesakes.some(({ id }) => id === complexId))
        throw new AppError('complexNameTaken', 'Another complex has this name.');

      transaction.update(getReference(dependencies, COMPLEXES, complexId), settings);
      updateLookups(transaction, dependencies, COMPLEXES, {
        before: complex,
        after: { ...complex, ...settings },
      });
      return null;
    }),
});
