import { AppError } from '@/domain/errors';
import { type RequestCodeInput, requestCodeSchema } from '@/domain/operations/accounts';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { getReference } from '@/functions/src/core/records';
import { authenticateUser, type Identity } from '@/functions/src/core/router';
import { getTranslate } from '@/functions/src/core/translators';
import { validateInput } from '@/functions/src/core/validateInput';
import { sendToContact } from '@/functions/src/messaging/sendToContact';

import { issueCode } from './codes';
import { findContactOwnerId } from './contacts';
import { assertCurrentPassword, isPasswordCorrect } from './credentials';
import { computeKeyedHash } from './hashes';

const HOURLY_CONTACT_LIMIT = { maximumCount: 5, windowMs: HOUR_MS };
const DAILY_CONTACT_LIMIT = { maximumCount: 10, windowMs: DAY_MS };
/** High enough for a residents' meeting where everyone registers on one Wi-Fi network. */
const HOURLY_ADDRESS_LIMIT = { maximumCount: 200, windowMs: HOUR_MS };

interface Client {
  identity: Identity | null;
  address: string;
}

/**
 * A registration or reset code is sent whether or not the contact has an account, so neither the
 * reply nor its timing reveals one. Only the holder of the code learns it, from `verifyCode`.
 */
export async function requestCode(
  dependencies: ServerDependencies,
  client: Client,
  rawInput: unknown,
): Promise<null> {
  const input = validateInput(requestCodeSchema, rawInput);
  const { purpose, contact, language } = input;
  await consumeRateLimit(
    dependencies,
    computeKeyedHash(dependencies, 'address', client.address),
    HOURLY_ADDRESS_LIMIT,
  );
  const userId = await resolveUserId(dependencies, client, input);
  // Counted by purpose, so that a stranger's registration requests cannot block the owner's sign-in.
  await consumeRateLimit(
    dependencies,
    computeKeyedHash(dependencies, 'hour', purpose, contact),
    HOURLY_CONTACT_LIMIT,
  );
  await consumeRateLimit(
    dependencies,
    computeKeyedHash(dependencies, 'day', purpose, contact),
    DAILY_CONTACT_LIMIT,
  );

  const code = await issueCode(dependencies, input, userId);
  const t = getTranslate(language);
  try {
    await sendToContact(dependencies, contact, {
      title: t('accounts.messages.code.title'),
      body: t(`accounts.messages.code.${purpose}`, { code }),
      code,
    });
  } catch (error) {
    logFailure(`The delivery of a ${purpose} code`, error);
    throw new AppError('codeNotSent', (error as Error).message);
  }
  return null;
}

async function resolveUserId(
  dependencies: ServerDependencies,
  { identity }: Client,
  { purpose, contact, password = '' }: RequestCodeInput,
): Promise<string | null> {
  switch (purpose) {
    case 'register':
      return getReference(dependencies, USERS).id;
    case 'resetPassword':
      return findContactOwnerId(dependencies, contact);
    case 'signIn': {
      const userId = await findContactOwnerId(dependencies, contact);
      if (await isPasswordCorrect(dependencies, contact, userId, password)) return userId;
      throw new AppError('invalidCredentials', 'The login or the password does not match.');
    }
    case 'changeContact': {
      const user = await authenticateUser(dependencies, identity);
      await assertCurrentPassword(dependencies, user, password);
      return user.id;
    }
  }
}
