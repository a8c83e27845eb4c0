import { createExcerpt } from '@/domain/excerpt';
import { createRequestContract } from '@/domain/operations/requests';
import { DAY_MS } from '@/domain/time';
import { requireMember } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { readUploads } from '@/functions/src/photos/attachments';

import { prepareRequest, writeNewRequest } from './newRequest';
import { notifyAssignee } from './notify';

export const createRequest = defineOperation(createRequestContract, {
  access: requireMember,
  rateLimit: { maximumCount: 50, windowMs: DAY_MS },
  handle: (dependencies, caller, { photoUrls, ...content }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user, membership } = caller;
      const [request, photos] = await Promise.all([
        prepareRequest(transaction, dependencies, {
          ...content,
          complexId: membership.complexId,
          address: { building: membership.building, number: membership.number },
          userId: user.id,
          contactName: user.name,
          contactPhone: user.phone,
        }),
        readUploads(transaction, dependencies, caller, photoUrls),
      ]);
      writeNewRequest(transaction, dependencies, user, request, photos);
      notifyAssignee(
        transaction,
        dependencies,
        request,
        request.isEmergency ? 'requests.notifications.emergency' : 'requests.notifications.created',
        { excerpt: createExcerpt(request.description) },
      );
      return { requestId: request.id, number: request.number };
    }),
});
