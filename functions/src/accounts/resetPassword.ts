import { SECOND_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getRecord, getReference } from '@/functions/src/core/records';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';

import { claimAuthEmail } from './contacts';
import { setPassword } from './credentials';
import { sendSecurityNotice } from './sendSecurityNotice';

/** Also signs the account out on every phone, and stops its pushes there. */
export async function resetPassword(
  dependencies: ServerDependencies,
  userId: string,
  password: string,
): Promise<void> {
  const { auth } = dependencies;
  const user = await getRecord(dependencies, USERS, userId);
  if (user.email) await claimAuthEmail(dependencies, userId, user.email);
  await setPassword(dependencies, userId, password);
  await auth.revokeRefreshTokens(userId);

  // A revoked session's ID token stays valid for an hour, so the rules and the router compare its auth_time.
  const { tokensValidAfterTime = '' } = await auth.getUser(userId);
  const batch = dependencies.firestore.batch();
  batch.update(getReference(dependencies, USERS, userId), {
    sessionsValidAfter: Date.parse(tokensValidAfterTime) / SECOND_MS,
  });
  const pushTokens = await getCollection(dependencies, PUSH_TOKENS)
    .where('userId', '==', userId)
    .get();
  pushTokens.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  await sendSecurityNotice(dependencies, user, 'passwordChanged');
}
