import { DAY_MS } from '@/domain/time';
import { listContacts, type User } from '@/domain/user';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { getTranslate } from '@/functions/src/core/translators';
import { sendToContact } from '@/functions/src/messaging/sendToContact';

/** The operator pays for each SMS, and a user can change the password any number of times. */
const NOTICE_LIMIT = { maximumCount: 10, windowMs: DAY_MS };

/** Tells the user's contacts of a change that has already happened, so a failure is only logged. */
export async function sendSecurityNotice(
  dependencies: ServerDependencies,
  user: User,
  change: 'passwordChanged' | 'contactChanged',
): Promise<void> {
  const logNoticeFailure = (error: unknown): void => logFailure('The security notice', error);
  try {
    await consumeRateLimit(dependencies, `securityNotice_${user.id}`, NOTICE_LIMIT);
  } catch (error) {
    return logNoticeFailure(error);
  }

  const t = getTranslate(user.language);
  const message = {
    title: t(`accounts.messages.${change}.title`),
    body: t(`accounts.messages.${change}.body`),
  };
  await Promise.all(
    listContacts(user).map((contact) =>
      sendToContact(dependencies, contact, message).catch(logNoticeFailure),
    ),
  );
}
