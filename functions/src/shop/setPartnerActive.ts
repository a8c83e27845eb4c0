import { setPartnerActiveContract } from '@/domain/operations/shop';
import { PARTNERS } from '@/domain/partner';
import { requireStaff } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';

export const setPartnerActive = defineOperation(setPartnerActiveContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, partnerId, active }) =>
    commitBatch(dependencies, caller, async (batch) => {
      const { id } = await getComplexRecord(dependencies, PARTNERS, { id: partnerId, complexId });
      batch.update(getReference(dependencies, PARTNERS, id), { active });
      return null;
    }),
});
