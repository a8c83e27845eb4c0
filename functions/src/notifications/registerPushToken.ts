import { registerPushTokenContract } from '@/domain/operations/notifications';
import { DAY_MS } from '@/domain/time';
import { allowAnyUser } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';

/** Stores one document under the token's own id, so a repeated call changes nothing. */
export const registerPushToken = defineOperation(registerPushTokenContract, {
  access: allowAnyUser,
  rateLimit: { maximumCount: 100, windowMs: DAY_MS },
  async handle({ pushGateway }, { user, rateLimitCheck }, deviceToken) {
    await rateLimitCheck;
    await pushGateway.registerToken({ ...deviceToken, userId: user.id });
    return null;
  },
});
