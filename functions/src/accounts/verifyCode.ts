import { isEmail } from '@/domain/contact';
import { AppError } from '@/domain/errors';
import {
  type SessionGrant,
  type VerifyCodeInput,
  verifyCodeSchema,
} from '@/domain/operations/accounts';
import { SECOND_MS } from '@/domain/time';
import { type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getRecord, getReference } from '@/functions/src/core/records';
import { validateInput } from '@/functions/src/core/validateInput';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';

import { consumeCode } from './codes';
import { claimAuthEmail, findContactOwnerId, sendSecurityNotice } from './contacts';
import { createAccount } from './createAccount';
import { setPassword } from './credentials';

export async function verifyCode(
  dependencies: ServerDependencies,
  rawInput: unknown,
): Promise<SessionGrant> {
  const input = validateInput(verifyCodeSchema, rawInput);
  const userId = await consumeCode(dependencies, input);
  const ownerId = await findContactOwnerId(dependencies, input.contact);

  if (input.purpose === 'register' && userId && !ownerId) {
    await createAccount(dependencies, buildNewUser(dependencies, userId, input), input.password);
  } else if (!userId || ownerId !== userId) {
    throw input.purpose === 'register'
      ? new AppError('contactTaken', 'The contact already belongs to an account.')
      : new AppError('accountNotFound', 'The contact belongs to no account.');
  }
  if (input.purpose === 'resetPassword') await resetPassword(dependencies, userId, input.password);
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}

function buildNewUser(
  { clock }: ServerDependencies,
  id: string,
  { contact, name, language }: VerifyCodeInput & { purpose: 'register' },
): User {
  return {
    id,
    name,
    language,
    email: isEmail(contact) ? contact : null,
    phone: isEmail(contact) ? null : contact,
    role: 'resident',
    roleComplexIds: [],
    partnerId: null,
    residentComplexIds: [],
    approvedComplexIds: [],
    mutedNotificationKinds: [],
    inboxReadAt: 0,
    sessionsValidAfter: 0,
    createdAt: clock.getTime(),
  };
}

/** Also signs the account out on every phone, and stops its pushes there. */
async function resetPassword(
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
