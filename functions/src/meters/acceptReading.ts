import { AppError } from '@/domain/errors';
import { acceptReadingContract } from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';

import { recordMeterActivity } from './readings';

export const acceptReading = defineOperation(acceptReadingContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, readingId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const reading = await getComplexRecord(
        dependencies,
        READINGS,
        { id: readingId, complexId },
        transaction,
      );
      if (!reading.needsReview)
        throw new AppError(
          'readingAlreadyReviewed',
          `Reading ${readingId} does not need a review.`,
        );
      transaction.update(getReference(dependencies, READINGS, readingId), { needsReview: false });
      recordMeterActivity(
        transaction,
        dependencies,
        caller.user,
        'meters.activity.accepted',
        reading,
        { to: reading.valueThousandths },
      );
      return null;
    }),
});
