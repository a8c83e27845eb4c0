import { isEmail } from '@/domain/contact';
import { AppError } from '@/domain/errors';
import {
  type SessionGrant,
  type VerifyCodeInput,
  verifyCodeSchema,
} from '@/domain/operations/accounts';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { validateInput } from '@/functions/src/core/validateInput';

import { consumeCode } from './codes';
import { findContactOwnerId } from './contacts';
import { createAccount } from './createAccount';
import { resetPassword } from './resetPassword';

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
