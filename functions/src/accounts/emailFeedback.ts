import { hasReason } from '@/domain/errors';
import { FEEDBACK } from '@/domain/feedback';
import { DAY_MS } from '@/domain/time';
import { listContacts, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { findRecord, getReference } from '@/functions/src/core/records';
import { sendToContact } from '@/functions/src/messaging/sendToContact';

/** Counts retries too. Feedback past the limit is stored but not e-mailed. */
const EMAIL_LIMIT = { maximumCount: 30, windowMs: DAY_MS };

/** Throws when SMTP fails, so that the trigger is retried. */
export async function emailFeedback(
  dependencies: ServerDependencies,
  feedbackId: string,
): Promise<void> {
  const feedback = await findRecord(dependencies, FEEDBACK, feedbackId);
  const user = feedback && (await findRecord(dependencies, USERS, feedback.userId));
  if (!user || feedback.emailedAt) return;
  try {
    await consumeRateLimit(dependencies, `feedback_${user.id}`, EMAIL_LIMIT);
  } catch (error) {
    if (hasReason(error, 'rateLimited')) return;
    throw error;
  }
  const details = [
    `From: ${[user.name, ...listContacts(user)].join(', ')}`,
    `App version: ${feedback.appVersion}`,
    `Device: ${feedback.device}`,
  ];
  await sendToContact(dependencies, dependencies.feedbackEmail, {
    title: 'Kalitka feedback',
    body: [feedback.text, '', ...details].join('\n'),
  });
  await getReference(dependencies, FEEDBACK, feedbackId).update({
    emailedAt: dependencies.clock.getTime(),
  });
}
