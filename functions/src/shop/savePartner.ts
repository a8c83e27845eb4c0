import { savePartnerContract } from '@/domain/operations/shop';
import { getPartnerLogo, PARTNERS } from '@/domain/partner';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { replacePhoto } from '@/functions/src/photos/attachments';

import { requireOperatorOrStaff } from './access';

export const savePartner = defineOperation(savePartnerContract, {
  access: requireOperatorOrStaff,
  handle: (dependencies, caller, { partnerId, logoUrl, ...content }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId } = content;
      const previousPartner = partnerId
        ? await getComplexRecord(dependencies, PARTNERS, { id: partnerId, complexId }, transaction)
        : null;
      const reference = getReference(dependencies, PARTNERS, previousPartner?.id);
      const logo = await replacePhoto(transaction, dependencies, caller, {
        parent: reference,
        currentPhoto: previousPartner && getPartnerLogo(previousPartner),
        nextUrl: logoUrl,
      });
      transaction.set(reference, {
        ...content,
        id: reference.id,
        logoUrl: logo?.url ?? null,
        thumbnail: logo?.thumbnail ?? null,
        active: previousPartner?.active ?? true,
        createdAt: previousPartner?.createdAt ?? dependencies.clock.getTime(),
      });
      return { partnerId: reference.id };
    }),
});
