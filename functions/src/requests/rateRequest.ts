import { AppError } from '@/domain/errors';
import { rateRequestContract } from '@/domain/operations/requests';
import { canRateRequest, REQUESTS } from '@/domain/request';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord, getReference } from '@/functions/src/core/records';

import { requireAuthor } from './access';

export const rateRequest = defineOperation(rateRequestContract, {
  access: requireAuthor,
  handle: (dependencies, caller, { requestId, rating }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const request = await getRecord(dependencies, REQUESTS, requestId, transaction);
      if (!canRateRequest(request)) {
        throw new AppError(
          'requestNotRatable',
          `Request ${requestId} has status ${request.status} and rating ${request.rating}.`,
        );
      }
      transaction.update(getReference(dependencies, REQUESTS, requestId), {
        rating,
        updatedAt: dependencies.clock.getTime(),
      });
      return null;
    }),
});
