import { saveCatalogItemContract } from '@/domain/operations/shop';
import { CATALOG_ITEMS, getItemImage } from '@/domain/partner';
import { assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { replacePhoto } from '@/functions/src/photos/attachments';

import { requireCatalogOwner } from './access';

export const saveCatalogItem = defineOperation(saveCatalogItemContract, {
  access: requireCatalogOwner,
  handle: (dependencies, caller, { itemId, imageUrl, ...content }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId, partnerId } = content;
      const previousItem = itemId
        ? await getComplexRecord(
            dependencies,
            CATALOG_ITEMS,
            { id: itemId, complexId },
            transaction,
          )
        : null;
      assertAccess(
        !previousItem || previousItem.partnerId === partnerId,
        `the seller of item ${itemId}`,
      );
      const reference = getReference(dependencies, CATALOG_ITEMS, previousItem?.id);
      const image = await replacePhoto(transaction, dependencies, caller, {
        parent: reference,
        currentPhoto: previousItem && getItemImage(previousItem),
        nextUrl: imageUrl,
      });
      transaction.set(reference, {
        ...content,
        id: reference.id,
        imageUrl: image?.url ?? null,
        thumbnail: image?.thumbnail ?? null,
      });
      return { itemId: reference.id };
    }),
});
