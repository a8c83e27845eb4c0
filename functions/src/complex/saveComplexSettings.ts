import { COMPLEXES } from '@/domain/complex';
import { saveComplexSettingsContract } from '@/domain/operations/complex';
import { requireStaff } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

export const saveComplexSettings = defineOperation(saveComplexSettingsContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, ...settings }) =>
    commitBatch(dependencies, caller, (batch) => {
      batch.update(getReference(dependencies, COMPLEXES, complexId), settings);
      return null;
    }),
});
