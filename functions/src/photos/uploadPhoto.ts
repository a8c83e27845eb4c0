import { uploadPhotoContract } from '@/domain/operations/photos';
import { getPhotoUrl, PHOTOS } from '@/domain/photo';
import { DAY_MS } from '@/domain/time';
import { assertAccess } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

/** As long as the stored result of the upload, which a retried draft may still refer to. */
const UNATTACHED_PHOTO_RETENTION_MS = 90 * DAY_MS;

export const uploadPhoto = defineOperation(uploadPhotoContract, {
  access(_dependencies, user) {
    assertAccess(
      user.approvedComplexIds.length > 0 || user.role === 'staff' || user.role === 'partner',
      'an approved member, staff or a partner',
    );
    return {};
  },
  rateLimit: { maximumCount: 200, windowMs: DAY_MS },
  handle: (dependencies, caller, input) =>
    commitBatch(dependencies, caller, (batch) => {
      const reference = getReference(dependencies, PHOTOS);
      batch.create(reference, {
        ...input,
        id: reference.id,
        userId: caller.user.id,
        parentCollection: null,
        parentId: null,
        deleteAt: new Date(dependencies.clock.getTime() + UNATTACHED_PHOTO_RETENTION_MS),
      });
      return { photoUrl: getPhotoUrl(reference.id) };
    }),
});
